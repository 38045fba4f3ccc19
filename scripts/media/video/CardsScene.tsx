import type { ReactElement } from "react";

import { MarkedText } from "@/scripts/media/templates/MarkedText";
import { Picture } from "@/scripts/media/templates/Picture";
import { parseMarkedText } from "@/scripts/sources/markedText";

import { getItemState, type SceneProps } from "./sceneProps";

/** The space in a text such as "{die:eine} Schere", where every card breaks its line. */
const ARTICLE_GAP_PATTERN = /(?<=^\{\w+:\p{L}+\}) (?=\p{Lu}\S*$)/u;

export function CardsScene({ scene, stepIndex }: SceneProps<"cards">): ReactElement {
  return (
    <div className="stage fit cards" data-count={scene.steps.length}>
      {scene.steps.map(({ text, picture }, index) => (
        <div key={index} className={`panel card ${getItemState(index, stepIndex)}`}>
          <div className="card-picture" style={{ background: getTintColor(text) }}>
            <Picture picture={picture} />
          </div>
          <p className="text">
            <MarkedText text={text.replace(ARTICLE_GAP_PATTERN, "\n")} />
          </p>
        </div>
      ))}
    </div>
  );
}

/** A card takes the color of the first article in `text`, like a word card in the app. */
function getTintColor(text: string): string {
  const segment = parseMarkedText(text).find((candidate) => candidate.type === "article");
  return segment ? `var(--${segment.article}-light)` : "var(--background)";
}
