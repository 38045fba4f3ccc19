import type {
  CourseSource,
  ModuleSource,
  Speaker,
  VolumeSource,
} from "@/scripts/sources/sourceSchemas";
import { indexSpeakers } from "@/scripts/sources/sourceSelectors";

import type { ApplyLexicon } from "./speech/lexicon";
import type { SynthesizeSpeech } from "./speech/synthesizer";

export type VolumeContext = {
  course: CourseSource;
  volume: VolumeSource;
  applyLexicon: ApplyLexicon;
  synthesizeSpeech: SynthesizeSpeech;
};

/** `speakersById` holds the cast and the module's guests. */
export type ModuleContext = VolumeContext & {
  module: ModuleSource;
  speakersById: Record<string, Speaker>;
};

export function createModuleContext(context: VolumeContext, module: ModuleSource): ModuleContext {
  const speakersById = indexSpeakers(context.course.cast, module);
  return { ...context, module, speakersById };
}
