import { type RandomSource, shuffleItems } from "./random";

function normalizeSentence(sentence: string): string {
  return sentence.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** Compares text, not tile identity, so identical tiles are interchangeable. */
export function isSentenceCorrect(tokens: string[], answer: string): boolean {
  return normalizeSentence(tokens.join(" ")) === normalizeSentence(answer);
}

/** Shuffles `tokens` into an order other than `answer`, unless all tokens are identical. */
export function shuffleTokens(tokens: string[], answer: string, random: RandomSource): string[] {
  const shuffledTokens = shuffleItems(tokens, random);
  if (!isSentenceCorrect(shuffledTokens, answer)) return shuffledTokens;
  const [firstToken, ...otherTokens] = shuffledTokens;
  return [...otherTokens, firstToken];
}

export function removeTile(sentenceTileIndexes: number[], tileIndex: number): number[] {
  return sentenceTileIndexes.filter((index) => index !== tileIndex);
}

/** Inserts `tileIndex` at `insertionIndex` among the other tiles, by default at the end. */
export function insertTile(
  sentenceTileIndexes: number[],
  tileIndex: number,
  insertionIndex: number = sentenceTileIndexes.length,
): number[] {
  const otherIndexes = removeTile(sentenceTileIndexes, tileIndex);
  return [
    ...otherIndexes.slice(0, insertionIndex),
    tileIndex,
    ...otherIndexes.slice(insertionIndex),
  ];
}
