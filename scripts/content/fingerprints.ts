import sortBy from "lodash/sortBy";

import { tokenizeText } from "@/src/domain/tokenize";

export const MIN_FINGERPRINT_TOKEN_COUNT = 8;
const MAX_FINGERPRINT_TOKEN_COUNT = 20;
const MIN_TOKEN_LENGTH = 4;

function isCandidateToken(token: string): boolean {
  return token.length >= MIN_TOKEN_LENGTH && /\p{L}/u.test(token);
}

/** The keys are in order of first occurrence. */
function countTokens(tokens: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const token of tokens) counts.set(token, (counts.get(token) ?? 0) + 1);
  return counts;
}

/**
 * Returns each page's most distinctive tokens by TF-IDF, with ties in reading order. `pageTexts`
 * must hold every page of every volume; otherwise a contents page would open a lesson.
 */
export function selectFingerprints(pageTexts: string[]): string[][] {
  const countsByPage = pageTexts.map((text) =>
    countTokens(tokenizeText(text).filter(isCandidateToken)),
  );
  const documentFrequencies = countTokens(countsByPage.flatMap((counts) => [...counts.keys()]));
  const getWeight = (token: string, count: number): number =>
    (1 + Math.log(count)) * Math.log(pageTexts.length / (documentFrequencies.get(token) ?? 1));

  return countsByPage.map((counts) => {
    if (counts.size < MIN_FINGERPRINT_TOKEN_COUNT) return [];
    return sortBy([...counts], ([token, count]) => -getWeight(token, count))
      .slice(0, MAX_FINGERPRINT_TOKEN_COUNT)
      .map(([token]) => token);
  });
}
