import sumBy from "lodash/sumBy";

import type { VolumeContent } from "@/src/data/contentSchemas";

import type { BuildResult } from "./buildContent";

const RECORD_LABELS = [
  ["modules", "modules"],
  ["words", "words"],
  ["videos", "videos"],
  ["audioExercises", "listening exercises"],
  ["quizQuestions", "quiz questions"],
] as const;

function formatCounts(contents: VolumeContent[]): string {
  return RECORD_LABELS.map(
    ([kind, label]) => `${label} ${sumBy(contents, (content) => content[kind].length)}`,
  ).join(", ");
}

/** Returns one line of record counts per volume, and one for the course. */
export function formatTotals({ manifest, contents }: BuildResult): string {
  const volumeLines = manifest.volumes.map(
    ({ code }, index) => `${code}: ${formatCounts([contents[index]])}`,
  );
  return [...volumeLines, `Total: ${formatCounts(contents)}`].join("\n");
}
