import type { Voice } from "@/scripts/sources/fieldSchemas";

import type { ApplyLexicon } from "./lexicon";
import { PICO_SAMPLE_RATE } from "./picoEngine";

/** At its default level of 100, Pico clips most words. */
const VOLUME_LEVEL = 35;

/**
 * Pico has one German speaker. Playing her samples `formantRatio` times as fast imitates a shorter
 * or longer vocal tract. `pitch` is her pitch before that shift and `speechRate` her speed after
 * it, both in percent.
 */
const VOICE_PRESETS: Record<Voice, { formantRatio: number; pitch: number; speechRate: number }> = {
  elderlyMan: { formantRatio: 0.81, pitch: 73, speechRate: 80 },
  man: { formantRatio: 0.85, pitch: 80, speechRate: 85 },
  teenBoy: { formantRatio: 0.91, pitch: 88, speechRate: 88 },
  elderlyWoman: { formantRatio: 0.98, pitch: 91, speechRate: 79 },
  narrator: { formantRatio: 1, pitch: 100, speechRate: 85 },
  woman: { formantRatio: 1.03, pitch: 110, speechRate: 86 },
  boy: { formantRatio: 1.15, pitch: 110, speechRate: 87 },
  teenGirl: { formantRatio: 1.07, pitch: 134, speechRate: 85 },
  girl: { formantRatio: 1.18, pitch: 142, speechRate: 87 },
};

/** Rewrites what Pico would misread, in this order. */
const TEXT_REPLACEMENTS: [RegExp, string][] = [
  // Pico's markup has no escape sequence. These are the words that it reads for a lone bracket.
  [/</g, " kleiner als "],
  [/>/g, " größer als "],
  [/["„“”«»]/g, ""],
  [/ ?\/ ?| [–-] /g, ", "],
  // A spelled word, such as M-I-L-A.
  [/(?<=(?<!\p{L})\p{L})-(?=\p{L}(?!\p{L}))/gu, ", "],
  // A gap in a question.
  [/…|\.{3}|_{2,}/g, ' <break time="700ms"/> '],
];

export type Utterance = { text: string; markup: string; sampleRate: number };

export function createUtterance(text: string, voice: Voice, applyLexicon: ApplyLexicon): Utterance {
  const { formantRatio, pitch, speechRate } = VOICE_PRESETS[voice];
  const speakableText = TEXT_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  const speed = Math.round(speechRate / formantRatio);
  const markup =
    `<volume level="${VOLUME_LEVEL}"><pitch level="${pitch}"><speed level="${speed}">` +
    `${applyLexicon(speakableText)}</speed></pitch></volume>`;
  return { text, markup, sampleRate: Math.round(PICO_SAMPLE_RATE * formantRatio) };
}
