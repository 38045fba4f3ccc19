import { type ReactElement, use } from "react";

import { BookContext } from "@/scripts/media/book/BookContext";
import { MarkedText } from "@/scripts/media/templates/MarkedText";
import { Picture } from "@/scripts/media/templates/Picture";
import type { BlockOf } from "@/scripts/sources/blockSchemas";

export function DialogueTask({ lines }: BlockOf<"dialogue">): ReactElement {
  const { speakersById } = use(BookContext);
  return (
    <div className="dialogue">
      {lines.map(({ speaker, text }, index) => (
        <div className="dialogue-line" key={index}>
          <Picture picture={speakersById[speaker].picture} />
          <p>
            <strong>{speakersById[speaker].name}:</strong> <MarkedText text={text} />
          </p>
        </div>
      ))}
    </div>
  );
}

export function TextTask({ style, title, paragraphs }: BlockOf<"text">): ReactElement {
  return (
    <div className={`reading reading-${style}`}>
      {title && <h3>{title}</h3>}
      {paragraphs.map((paragraph, index) => (
        <p key={index}>
          <MarkedText text={paragraph} />
        </p>
      ))}
    </div>
  );
}
