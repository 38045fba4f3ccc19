import type { Word } from "@/src/data/contentSchemas";

import { type RandomSource, removeRandomItem } from "./random";
import { getTranslation } from "./words";

/** Two words' pictures have different names but the same content hash if the files are equal. */
function getPictureHash({ imageUrl }: Word): string {
  return imageUrl.split(".")[1];
}

/** A picture's label is its translation, so a screen reader would name both pictures alike. */
function hasSameTranslation(first: Word, second: Word): boolean {
  const translation = getTranslation(first);
  return translation !== undefined && translation === getTranslation(second);
}

function isConfusablePair(first: Word, second: Word): boolean {
  return (
    first.lemma.toLowerCase() === second.lemma.toLowerCase() ||
    getPictureHash(first) === getPictureHash(second) ||
    hasSameTranslation(first, second)
  );
}

/**
 * Adds random `candidates` to `words` until there are `count`, skipping each candidate that shares
 * its lemma, picture or translation with a word already there.
 */
export function addDistinctWords(
  words: Word[],
  candidates: Word[],
  count: number,
  random: RandomSource,
): Word[] {
  if (words.length >= count) return words;
  const distinctWords = [...words];
  const remainingCandidates = [...candidates];
  while (distinctWords.length < count && remainingCandidates.length > 0) {
    const candidate = removeRandomItem(remainingCandidates, random);
    if (!distinctWords.some((word) => isConfusablePair(word, candidate))) {
      distinctWords.push(candidate);
    }
  }
  return distinctWords;
}
