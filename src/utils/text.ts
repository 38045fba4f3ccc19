import formatDuration from "format-duration";
import compact from "lodash/compact";
import prettyBytes from "pretty-bytes";

import type { Score } from "@/src/domain/scoring";

export const BYTES_PER_MEGABYTE = 1_000_000;

type OptionalText = string | false | undefined;

/** Joins the parts of a visible line, as in "A1.1 · Module 2". */
export function joinDetails(parts: OptionalText[]): string {
  return compact(parts).join(" · ");
}

/** Joins the parts of a screen reader's label. */
export function joinLabels(parts: OptionalText[]): string {
  return compact(parts).join(", ");
}

export function formatSeconds(seconds: number): string {
  return formatDuration(seconds * 1000);
}

export function formatScore(score: Score | undefined): string {
  return score ? `${score.correct}/${score.total}` : "–";
}

export function formatBytes(byteCount: number, locale: string): string {
  const maximumFractionDigits = byteCount < BYTES_PER_MEGABYTE ? 0 : 1;
  return prettyBytes(byteCount, { locale, maximumFractionDigits });
}
