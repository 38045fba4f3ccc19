import type { ReactElement } from "react";

import { MarkedText } from "@/scripts/media/templates/MarkedText";
import { Picture } from "@/scripts/media/templates/Picture";
import { parseMarkedText } from "@/scripts/sources/markedText";

import { getItemState, type SceneProps } from "./sceneProps";

export function SentencesScene({ scene, stepIndex }: SceneProps<"sentences">): ReactElement {
  return (
    <div className="stage fit sentences">
      {scene.steps.map(({ tiles, picture }, index) => (
        <div key={index} className={`sentence ${getItemState(index, stepIndex)}`}>
          {picture && <Picture picture={picture} />}
          <div className="tiles">
            {tiles.map((tile, tileIndex) => (
              <Tile key={tileIndex} text={tile} />
            ))}
          </div>
        </div>
      ))}
    </div>
  );
}

function Tile({ text }: { text: string }): ReactElement {
  const isFullyHighlighted = parseMarkedText(text).every(
    (segment, index) =>
      segment.type === "highlight" || (index > 0 && /^\p{P}+$/u.test(segment.text)),
  );
  return (
    <p className={isFullyHighlighted ? "panel text tile highlighted" : "panel text tile"}>
      <MarkedText text={text} />
    </p>
  );
}
