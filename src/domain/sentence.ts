import minBy from "lodash/minBy";

import { type RandomSource, shuffleItems } from "./random";

export type Point = { x: number; y: number };
export type Rectangle = Point & { width: number; height: number };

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

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns how many of `tileBounds`, which wrap over rows in reading order, precede `dropPoint`. */
export function findDropIndex(tileBounds: Rectangle[], dropPoint: Point): number {
  const nearestRow = minBy(tileBounds, (bounds) => Math.abs(getCenter(bounds).y - dropPoint.y));
  const isBelowLastRow = tileBounds.every(({ y, height }) => y + height <= dropPoint.y);
  if (!nearestRow || isBelowLastRow) return tileBounds.length;

  const dropY = getCenter(nearestRow).y;
  return tileBounds.filter((bounds) => {
    const isInEarlierRow = bounds.y + bounds.height <= dropY;
    const isInSameRow = !isInEarlierRow && bounds.y <= dropY;
    return isInEarlierRow || (isInSameRow && getCenter(bounds).x < dropPoint.x);
  }).length;
}
