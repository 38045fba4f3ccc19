import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import type { ModuleSource, QuestionSource, Speaker, VolumeSource } from "./sourceSchemas";

/** Returns the listening exercises of `volume` in page order. Track 1 is at index 0. */
export function listTrackIds({ modules }: VolumeSource): string[] {
  const pages = modules.flatMap((module) => module.pages);
  return uniq(sortBy(pages, "number").flatMap((page) => page.audioExercises));
}

export function listQuestions({ selfChecks }: ModuleSource): QuestionSource[] {
  return selfChecks.flatMap(({ questions }) => questions);
}

export function listSpeakers(cast: Speaker[], { guests }: ModuleSource): Speaker[] {
  return [...cast, ...guests];
}

export function indexSpeakers(cast: Speaker[], module: ModuleSource): Record<string, Speaker> {
  return keyBy(listSpeakers(cast, module), "id");
}
