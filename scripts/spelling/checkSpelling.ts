import { existsSync } from "node:fs";
import path from "node:path";

import type { CSpellUserSettings } from "cspell-lib";

import { readTextLines } from "@/scripts/sources/sourceFiles";
import type { Speaker, VolumeSource } from "@/scripts/sources/sourceSchemas";

import { listGermanTexts } from "./listGermanTexts";

const ACCEPTED_WORDS_FILE_NAME = "spelling.txt";
/** Matches "-st" in "die Endung -st", and nothing in "T-Shirt". */
const LONE_ENDING_PATTERN = /(?<![\p{L}\p{N}])[-–]\p{L}+/gu;

const GERMAN_SETTINGS: CSpellUserSettings = {
  language: "de",
  dictionaries: ["de-de"],
  caseSensitive: true,
  minWordLength: 3,
  ignoreRegExpList: [LONE_ENDING_PATTERN],
  maxNumberOfProblems: Infinity,
  maxDuplicateProblems: Infinity,
};

function listSpeakerNames(volume: VolumeSource, cast: Speaker[]): string[] {
  const speakers = [...cast, ...volume.modules.flatMap((module) => module.guests)];
  const names = speakers.flatMap(({ name }) => name.split(" "));
  const genitives = names.map((name) => `${name}s`);
  return [...names, ...genitives];
}

/** Accepts the dictionary's words, the speakers' names and the lines of the volume's spelling.txt. */
export async function checkSpelling(volume: VolumeSource, cast: Speaker[]): Promise<string[]> {
  // cspell-lib has no entry point for `require`, to which tsx compiles a static import.
  const { readSettings, validateText } = await import("cspell-lib");
  const wordsPath = path.join(volume.directory, ACCEPTED_WORDS_FILE_NAME);
  const acceptedWords = existsSync(wordsPath) ? readTextLines(wordsPath) : [];
  const { dictionaryDefinitions } = await readSettings(require.resolve("@cspell/dict-de-de"));
  const settings = {
    ...GERMAN_SETTINGS,
    // The dictionary's `repMap` accepts "Strasse" and "Maedchen", which a coursebook must not print.
    dictionaryDefinitions: dictionaryDefinitions?.map((definition) => ({
      ...definition,
      repMap: [],
    })),
    words: [...acceptedWords, ...listSpeakerNames(volume, cast)],
  };

  // Source texts contain no line break, so a line's index identifies its text.
  const texts = listGermanTexts(volume);
  const document = texts.map(({ text }) => text).join("\n");
  const issues = await validateText(document, settings);
  return issues.map(({ text, offset }) => {
    const { location } = texts[document.slice(0, offset).split("\n").length - 1];
    return `${location}: unknown word "${text}"; correct it or add it to ${wordsPath}`;
  });
}
