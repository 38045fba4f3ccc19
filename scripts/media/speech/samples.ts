import { CommandError } from "@/scripts/command/CommandError";

import { PICO_SAMPLE_RATE } from "./picoEngine";

const FULL_SCALE = 32_767;
const SILENCE_AMPLITUDE = 70;
const MIN_PEAK_AMPLITUDE = 1000;
/** Keeps the soft start and end of sounds such as "h" and "f". */
const MARGIN_SAMPLE_COUNT = 0.025 * PICO_SAMPLE_RATE;
/** About -19 LUFS for speech. */
const TARGET_RMS = 0.14 * FULL_SCALE;
/** Leaves headroom for the AAC encoder's overshoot. */
const MAX_PEAK_AMPLITUDE = 0.7 * FULL_SCALE;

function isAudible(sample: number): boolean {
  return Math.abs(sample) > SILENCE_AMPLITUDE;
}

function measurePeak(samples: Int16Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Throws if `samples`, the speech for `text`, are silent or clipped. */
export function assertValidLevel(samples: Int16Array, text: string): void {
  const peak = measurePeak(samples);
  if (peak < MIN_PEAK_AMPLITUDE) throw new CommandError([`speech for "${text}" is silent`]);
  if (peak >= FULL_SCALE) throw new CommandError([`speech for "${text}" is clipped`]);
}

export function trimSilence(samples: Int16Array): Int16Array {
  const startIndex = Math.max(0, samples.findIndex(isAudible) - MARGIN_SAMPLE_COUNT);
  return samples.subarray(startIndex, samples.findLastIndex(isAudible) + 1 + MARGIN_SAMPLE_COUNT);
}

/** Scales by RMS, because ffmpeg's `loudnorm` cannot measure a clip as short as one word. */
export function normalizeLevel(samples: Int16Array): Int16Array {
  const audibleSamples = samples.filter(isAudible);
  const energy = audibleSamples.reduce((sum, sample) => sum + sample ** 2, 0);
  const rms = Math.sqrt(energy / audibleSamples.length);
  const gain = Math.min(TARGET_RMS / rms, MAX_PEAK_AMPLITUDE / measurePeak(samples));
  return samples.map((sample) => Math.round(sample * gain));
}
