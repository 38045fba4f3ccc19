import type { ReactElement } from "react";

import { MarkedText } from "@/scripts/media/templates/MarkedText";
import { Picture } from "@/scripts/media/templates/Picture";

import type { SceneProps } from "./sceneProps";

export const MASCOT_PICTURES = {
  reading: "own:fips",
  celebrating: "own:fips-celebrating",
  listening: "own:fips-listening",
  puzzled: "own:fips-puzzled",
};

/** The space after a sentence, which may end inside a mark. The dot in "3. Mai" ends none. */
const SENTENCE_GAP_PATTERN = /(?<=(?:[!?]|\D\.)[_}]?) (?!–)/g;

export function MascotScene({ scene, stepIndex }: SceneProps<"mascot">): ReactElement {
  const { text, picture } = scene.steps[stepIndex];
  return (
    <div className="mascot-scene">
      <Picture className="mascot" picture={MASCOT_PICTURES[scene.pose]} />
      <div className="panel bubble current">
        <div className="fit">
          {picture && <Picture picture={picture} />}
          <p className="text">
            <MarkedText text={text.replace(SENTENCE_GAP_PATTERN, "\n")} />
          </p>
        </div>
      </div>
    </div>
  );
}
