import uniq from "lodash/uniq";
import type { ReactElement } from "react";

import { estimateMaxLength } from "@/scripts/media/book/arrangeBlocks";
import { MAX_EXTRA_LINE_COUNT } from "@/scripts/media/book/fitPages";
import { listGapSolutions } from "@/scripts/media/book/solutions";
import { MarkedText } from "@/scripts/media/templates/MarkedText";
import { Picture } from "@/scripts/media/templates/Picture";
import type { BlockOf } from "@/scripts/sources/blockSchemas";

import { Tiles, WritingLines } from "./answerFields";
import { ItemList } from "./ItemList";

const HANDWRITTEN_CHARACTER_WIDTH_MM = 3;

export function GapsTask({ items, hasWordBank }: BlockOf<"gaps">): ReactElement {
  const solutions = uniq(items.flatMap(listGapSolutions)).sort(new Intl.Collator("de").compare);
  return (
    <>
      {hasWordBank && <Tiles texts={solutions} />}
      <ItemList maxLength={estimateMaxLength(items)}>
        {items.map((item, index) => (
          <p key={index}>
            <MarkedText text={item} />
          </p>
        ))}
      </ItemList>
    </>
  );
}

export function SentencesTask({ items }: BlockOf<"sentences">): ReactElement {
  const lineWidthMm =
    Math.max(...items.map((item) => item.answer.length)) * HANDWRITTEN_CHARACTER_WIDTH_MM;
  return (
    <ItemList>
      {items.map(({ prompt }, index) => (
        <div className="sentence" key={index}>
          <p>
            <MarkedText text={prompt} />
          </p>
          <div className="writing-line" style={{ flexBasis: `${lineWidthMm}mm` }} />
        </div>
      ))}
    </ItemList>
  );
}

export function PicturesTask({ items }: BlockOf<"pictures">): ReactElement {
  return (
    <div className="pictures">
      {items.map(({ picture, caption }, index) => (
        <figure key={index}>
          <Picture picture={picture} />
          <figcaption>
            <MarkedText text={caption} />
          </figcaption>
        </figure>
      ))}
    </div>
  );
}

export function WriteTask({ example, lineCount }: BlockOf<"write">): ReactElement {
  const height = `calc((${lineCount} + var(--extra-line-count)) * var(--writing-line-height))`;
  return (
    <>
      {example && (
        <p className="example">
          Beispiel: <MarkedText text={example} />
        </p>
      )}
      <div className="writing-area" style={{ height }}>
        <WritingLines lineCount={lineCount + MAX_EXTRA_LINE_COUNT} />
      </div>
    </>
  );
}

export function SpeakTask({ bubbles }: BlockOf<"speak">): ReactElement {
  return (
    <div className="bubbles">
      {bubbles.map((bubble, index) => (
        <p className="bubble" key={index}>
          <MarkedText text={bubble} />
        </p>
      ))}
    </div>
  );
}
