import { existsSync } from "node:fs";
import path from "node:path";

import escapeRegExp from "lodash/escapeRegExp";
import lowerFirst from "lodash/lowerFirst";
import orderBy from "lodash/orderBy";
import upperFirst from "lodash/upperFirst";
import { z } from "zod";

import { textSchema } from "@/scripts/sources/fieldSchemas";
import { readYamlFile } from "@/scripts/sources/readYamlFile";

import { transcriptionSchema } from "./transcriptionSchema";

const WORD_START = String.raw`(?<![\p{L}\p{N}])`;
const WORD_END = String.raw`(?!['’]?[\p{L}\p{N}])`;
const SENTENCE_START = "(?<=^|[.!?:] )";

/** Returns `text` with each of its lexicon entries replaced by `<phoneme>` tags. */
export type ApplyLexicon = (text: string) => string;

export function loadLexicon(sourceDirectory: string): ApplyLexicon {
  const filePath = path.join(sourceDirectory, "lexicon.yaml");
  if (!existsSync(filePath)) return compileLexicon({});
  const { data } = readYamlFile(filePath, z.record(textSchema, transcriptionSchema));
  return compileLexicon(data);
}

/** The longest entry wins. A lowercase entry also matches capitalized at a sentence's start. */
export function compileLexicon(transcriptions: Record<string, string>): ApplyLexicon {
  const alternatives = orderBy(Object.keys(transcriptions), "length", "desc")
    .map(escapeRegExp)
    .flatMap((entry) => [entry, SENTENCE_START + upperFirst(entry)]);
  if (alternatives.length === 0) return (text) => text;

  // The match includes a compound's hyphens, because Pico reads a hyphen beside a tag as a vowel.
  const pattern = new RegExp(`-?${WORD_START}(${alternatives.join("|")})${WORD_END}-?`, "gu");
  return (text) =>
    text.replace(pattern, (match, entry: string) => {
      const tags = createPhonemeTags(transcriptions[entry] ?? transcriptions[lowerFirst(entry)]);
      return match.replace(entry, tags).replaceAll("-", " ");
    });
}

/** Pico treats the content of one tag as one word, with one primary stress. */
function createPhonemeTags(transcription: string): string {
  return transcription
    .split(" ")
    .map((word) => `<phoneme ph="${word.replaceAll('"', '\\"')}"/>`)
    .join(" ");
}
