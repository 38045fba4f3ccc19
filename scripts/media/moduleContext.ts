import keyBy from "lodash/keyBy";

import type {
  CourseSource,
  ModuleSource,
  Speaker,
  VolumeSource,
} from "@/scripts/sources/sourceSchemas";

import type { ApplyLexicon } from "./speech/lexicon";
import type { Synthesize } from "./speech/synthesizer";

export type VolumeContext = {
  course: CourseSource;
  volume: VolumeSource;
  applyLexicon: ApplyLexicon;
  synthesize: Synthesize;
};

/** `speakersById` holds the cast and the module's guests. */
export type ModuleContext = VolumeContext & {
  module: ModuleSource;
  speakersById: Record<string, Speaker>;
};

export function createModuleContext(context: VolumeContext, module: ModuleSource): ModuleContext {
  const speakersById = keyBy([...context.course.cast, ...module.guests], "id");
  return { ...context, module, speakersById };
}
