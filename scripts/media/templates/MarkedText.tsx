import type { ReactElement, ReactNode } from "react";

import { parseMarkedText, type Segment } from "@/scripts/sources/markedText";

type Props = { text: string };

/** Stands for an empty table cell in a source, where a text cannot be empty. */
export const EMPTY_CELL = "–";

/** Draws the marks of `text` with the classes `highlight`, `article` and `gap`. */
export function MarkedText({ text }: Props): ReactElement[] {
  return parseMarkedText(text).map((segment, index) => (
    <MarkedSegment key={index} segment={segment} />
  ));
}

function MarkedSegment({ segment }: { segment: Segment }): ReactNode {
  switch (segment.type) {
    case "plain":
      return segment.text;
    case "highlight":
      return <span className="highlight">{segment.text}</span>;
    case "article":
      return (
        <span className="article" style={{ color: `var(--${segment.article}-main)` }}>
          {segment.text}
        </span>
      );
    case "gap":
      // Only the width depends on the solution, so the solution is not in a PDF's text.
      return (
        <span className="gap" style={{ width: `calc(1.5em + ${segment.text.length} * 0.7em)` }} />
      );
  }
}
