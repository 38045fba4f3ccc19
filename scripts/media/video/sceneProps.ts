import type { Scene } from "@/scripts/sources/sceneSchemas";
import type { Speaker } from "@/scripts/sources/sourceSchemas";

export type SceneProps<Layout extends Scene["layout"] = Scene["layout"]> = {
  scene: Extract<Scene, { layout: Layout }>;
  /** The step that is being narrated. */
  stepIndex: number;
  speakersById: Record<string, Speaker>;
};

/** An `upcoming` item is hidden but keeps its space, so the layout is the same in every step. */
export function getItemState(
  itemIndex: number,
  stepIndex: number,
): "shown" | "current" | "upcoming" {
  if (itemIndex === stepIndex) return "current";
  return itemIndex < stepIndex ? "shown" : "upcoming";
}
