import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import type { VolumeSource } from "./sourceSchemas";

/** Returns the listening exercises of `volume` in page order. Track 1 is at index 0. */
export function listTrackIds({ modules }: VolumeSource): string[] {
  const pages = modules.flatMap((module) => module.pages);
  return uniq(sortBy(pages, "number").flatMap((page) => page.audioExercises));
}
