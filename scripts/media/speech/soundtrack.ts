import { writeFileSync } from "node:fs";
import path from "node:path";

import type { RenderContext } from "@/scripts/media/renderJob";

import { PICO_SAMPLE_RATE } from "./picoEngine";
import { assertValidLevel, normalizeLevel, trimSilence } from "./samples";
import type { SynthesizeSpeech } from "./synthesizer";
import type { Utterance } from "./utterance";

export type SoundtrackSettings = {
  leadInSec: number;
  /** The silence after each utterance. */
  pauseSec: number;
  bitrate: string;
  expectedDuration?: { minSec: number; maxSec: number };
};

export type SoundtrackScript = { utterances: Utterance[]; settings: SoundtrackSettings };

/** `endSec` includes the pause, so it is the next clip's `startSec`. */
type Clip = Utterance & { samples: Int16Array; startSec: number; endSec: number };

export type Soundtrack = { clips: Clip[]; durationSec: number; settings: SoundtrackSettings };

/** Synthesizes the script's utterances and places them one after the other. */
export async function createSoundtrack(
  { utterances, settings }: SoundtrackScript,
  synthesizeSpeech: SynthesizeSpeech,
  reportWarning: RenderContext["reportWarning"],
): Promise<Soundtrack> {
  const clips: Clip[] = [];
  let startSec = settings.leadInSec;
  for (const utterance of utterances) {
    const rawSamples = await synthesizeSpeech(utterance.markup);
    assertValidLevel(rawSamples, utterance.text);
    const samples = normalizeLevel(trimSilence(rawSamples));
    const endSec = startSec + samples.length / utterance.sampleRate + settings.pauseSec;
    clips.push({ ...utterance, samples, startSec, endSec });
    startSec = endSec;
  }
  const soundtrack = { clips, durationSec: startSec, settings };
  [...findDigitWarnings(utterances), ...findDurationWarnings(soundtrack)].forEach((message) =>
    reportWarning(message),
  );
  return soundtrack;
}

/** Pico does not inflect numbers: it reads "am 3. Mai" as "am dritte Mai". */
function findDigitWarnings(utterances: Utterance[]): string[] {
  return utterances
    .filter(({ text }) => /\d/.test(text))
    .map(({ text }) => `spoken text contains digits; spell them out in "${text}"`);
}

function findDurationWarnings({ durationSec, settings }: Soundtrack): string[] {
  if (!settings.expectedDuration) return [];
  const { minSec, maxSec } = settings.expectedDuration;
  if (durationSec >= minSec && durationSec <= maxSec) return [];
  return [`duration is ${durationSec.toFixed(1)} s, expected ${minSec} to ${maxSec} s`];
}

/** Writes the clips to `scratchDirectory` and returns the ffmpeg arguments that join them as AAC. */
export function prepareAudioArguments(
  { clips, settings }: Soundtrack,
  scratchDirectory: string,
): { inputArguments: string[]; outputArguments: string[] } {
  const inputArguments = clips.flatMap(({ samples, sampleRate }, index) => {
    const clipPath = path.join(scratchDirectory, `clip-${index}.pcm`);
    writeFileSync(clipPath, samples);
    return ["-f", "s16le", "-ar", String(sampleRate), "-i", clipPath];
  });
  const clipFilter = `aresample=${PICO_SAMPLE_RATE},apad=pad_dur=${settings.pauseSec}`;
  const labels = clips.map((_, index) => `[clip${index}]`);
  const filterGraph = [
    ...labels.map((label, index) => `[${index}:a]${clipFilter}${label}`),
    `${labels.join("")}concat=n=${clips.length}:v=0:a=1,adelay=${settings.leadInSec * 1000}`,
  ].join(";");
  const outputArguments = ["-filter_complex", filterGraph, "-c:a", "aac", "-b:a", settings.bitrate];
  return { inputArguments, outputArguments };
}
