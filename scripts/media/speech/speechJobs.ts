import { writeFile } from "node:fs/promises";

import { encodeMp4 } from "@/scripts/media/ffmpeg";
import type { ModuleContext } from "@/scripts/media/moduleContext";
import type { RenderContext, RenderJob } from "@/scripts/media/renderJob";
import { getMediaPath } from "@/scripts/sources/mediaPaths";
import type { AudioExerciseSource } from "@/scripts/sources/sourceSchemas";
import { listQuestions } from "@/scripts/sources/sourceSelectors";
import { formatWord } from "@/src/domain/words";

import {
  createSoundtrack,
  prepareAudioArguments,
  type Soundtrack,
  type SoundtrackScript,
  type SoundtrackSettings,
} from "./soundtrack";
import { formatWebVtt } from "./subtitles";
import type { SynthesizeSpeech } from "./synthesizer";
import { createUtterance } from "./utterance";

/** A word or a prompt has no lead-in, so that it sounds as soon as it is tapped. */
const PHRASE_SETTINGS: SoundtrackSettings = { leadInSec: 0, pauseSec: 0.1, bitrate: "32k" };

const EXERCISE_SETTINGS: SoundtrackSettings = {
  leadInSec: 0.3,
  pauseSec: 0.7,
  bitrate: "24k",
  expectedDuration: { minSec: 15, maxSec: 45 },
};

export function createSpeechJobs(context: ModuleContext): RenderJob[] {
  const { volume, module } = context;
  const questions = listQuestions(module);
  return [
    ...module.words.map((word) =>
      createPhraseJob(context, getMediaPath(volume, "wordAudio", word.id), formatWord(word)),
    ),
    ...questions.map(({ id, prompt }) =>
      createPhraseJob(context, getMediaPath(volume, "questionAudio", id), prompt),
    ),
    ...module.audioExercises.map((exercise) => createExerciseJob(context, exercise)),
  ];
}

function createPhraseJob(context: ModuleContext, outputPath: string, text: string): RenderJob {
  const utterances = [createUtterance(text, "narrator", context.applyLexicon)];
  const script = { utterances, settings: PHRASE_SETTINGS };
  return {
    outputPaths: [outputPath],
    inputs: { script },
    render: async (renderContext) => {
      await renderAudio(script, context.synthesizeSpeech, renderContext);
    },
  };
}

function createExerciseJob(context: ModuleContext, { id, lines }: AudioExerciseSource): RenderJob {
  const { volume, speakersById, applyLexicon, synthesizeSpeech } = context;
  const speakerNames = lines.map(({ speaker }) => speakersById[speaker].name);
  const utterances = lines.map(({ speaker, text }) =>
    createUtterance(text, speakersById[speaker].voice, applyLexicon),
  );
  const script = { utterances, settings: EXERCISE_SETTINGS };
  return {
    outputPaths: [
      getMediaPath(volume, "exerciseAudio", id),
      getMediaPath(volume, "exerciseSubtitles", id),
    ],
    inputs: { script, speakerNames },
    render: async (renderContext) => {
      const [, subtitlePath] = renderContext.temporaryPaths;
      const { clips } = await renderAudio(script, synthesizeSpeech, renderContext);
      const cues = clips.map((clip, index) => ({ ...clip, speakerName: speakerNames[index] }));
      await writeFile(subtitlePath, formatWebVtt(cues));
    },
  };
}

async function renderAudio(
  script: SoundtrackScript,
  synthesizeSpeech: SynthesizeSpeech,
  { temporaryPaths: [audioPath], scratchDirectory, reportWarning }: RenderContext,
): Promise<Soundtrack> {
  const soundtrack = await createSoundtrack(script, synthesizeSpeech, reportWarning);
  const { inputArguments, outputArguments } = prepareAudioArguments(soundtrack, scratchDirectory);
  await encodeMp4([...inputArguments, ...outputArguments], audioPath);
  return soundtrack;
}
