import type { ReactElement } from "react";

import { MarkedText } from "@/scripts/media/templates/MarkedText";
import type { WordSource } from "@/scripts/sources/sourceSchemas";

export function Headword({ word: { article, lemma } }: { word: WordSource }): ReactElement {
  return (
    <strong>
      {article !== "none" && <MarkedText text={`{${article}:${article}} `} />}
      {lemma}
    </strong>
  );
}

export function formatPlural({ plural, isPluralOnly }: WordSource): string {
  if (isPluralOnly) return "nur Plural";
  return plural ? `die ${plural}` : "";
}
