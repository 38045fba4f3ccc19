import type { ReactElement } from "react";

import { MarkedText } from "@/scripts/media/templates/MarkedText";
import { Picture } from "@/scripts/media/templates/Picture";

import { getItemState, type SceneProps } from "./sceneProps";

type Side = "left" | "right";

export function DialogueScene({
  scene,
  stepIndex,
  speakersById,
}: SceneProps<"dialogue">): ReactElement {
  const sides = assignSides(scene.steps.map((step) => step.speaker));
  return (
    <div className="stage fit dialogue" data-count={scene.steps.length}>
      {scene.steps.map(({ speaker, say, text }, index) => (
        <div key={index} className={`turn ${sides.get(speaker)}`}>
          <Picture picture={speakersById[speaker].picture} />
          <div className={`panel bubble ${getItemState(index, stepIndex)}`}>
            <p className="text">{text ? <MarkedText text={text} /> : say}</p>
          </div>
        </div>
      ))}
    </div>
  );
}

/** A speaker keeps one side, opposite to whoever spoke before their first turn. */
function assignSides(speakerIds: string[]): Map<string, Side> {
  const sides = new Map<string, Side>();
  speakerIds.forEach((speakerId, index) => {
    if (sides.has(speakerId)) return;
    sides.set(speakerId, sides.get(speakerIds[index - 1]) === "left" ? "right" : "left");
  });
  return sides;
}
