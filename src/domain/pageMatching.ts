import type { Page } from "@/src/data/contentSchemas";

import { tokenizeText } from "./tokenize";

/** One recognized piece of text. Bounds are 0..1 with the origin at the top left. */
export type TextBox = { text: string; x: number; y: number; width: number; height: number };

const MIN_MATCH_SCORE = 0.6;
const MIN_IN_FRAME_SCORE = 0.3;
const MIN_SCORE_MARGIN = 0.15;
/** In floating point, `0.95 - 0.8` is less than 0.15. */
const SCORE_TOLERANCE = 1e-9;
const CORNER_FRACTION = 0.2;

export function tokenizeFrame(textBoxes: TextBox[]): Set<string> {
  return new Set(tokenizeText(textBoxes.map((textBox) => textBox.text).join(" ")));
}

/** Returns the share of the fingerprint of `page` that is in `frameTokens`. */
export function scorePage({ textFingerprint }: Page, frameTokens: Set<string>): number {
  if (textFingerprint.length === 0) return 0;
  // In `node --jitless`, a built-in callback is about three times as fast as a loop.
  const foundTokens = textFingerprint.filter(frameTokens.has, frameTokens);
  return foundTokens.length / textFingerprint.length;
}

function isSpread(sortedPages: Page[]): boolean {
  if (sortedPages.length !== 2) return false;
  const [left, right] = sortedPages;
  return (
    left.volumeId === right.volumeId && left.number % 2 === 0 && right.number === left.number + 1
  );
}

function isNearEdge(position: number, start: number, end: number): boolean {
  return Math.min(position - start, end - position) <= (end - start) * CORNER_FRACTION;
}

/** Corners are relative to the bounds of all text, because a page rarely fills the frame. */
function selectCornerBoxes(textBoxes: TextBox[]): TextBox[] {
  const left = Math.min(...textBoxes.map(({ x }) => x));
  const right = Math.max(...textBoxes.map(({ x, width }) => x + width));
  const top = Math.min(...textBoxes.map(({ y }) => y));
  const bottom = Math.max(...textBoxes.map(({ y, height }) => y + height));
  return textBoxes.filter(
    ({ x, y, width, height }) =>
      isNearEdge(x + width / 2, left, right) && isNearEdge(y + height / 2, top, bottom),
  );
}

/** Returns what `textBoxes` shows of `pages`: no page, one page, or a left and a right page. */
export function matchPages(textBoxes: TextBox[], pages: Page[]): Page[] {
  const frameTokens = tokenizeFrame(textBoxes);
  const scores = pages.map((page) => scorePage(page, frameTokens));
  const bestScore = Math.max(...scores);
  if (bestScore < MIN_MATCH_SCORE) return [];

  const marginScore = bestScore - MIN_SCORE_MARGIN + SCORE_TOLERANCE;
  const pagesInMargin = pages.filter((_, index) => scores[index] > marginScore);
  if (pagesInMargin.length === 1) return pagesInMargin;

  const candidates = pagesInMargin
    .filter((page) => scorePage(page, frameTokens) >= MIN_MATCH_SCORE)
    .sort((first, second) => first.number - second.number);
  if (pagesInMargin.length === 2 && isSpread(candidates)) return candidates;

  const cornerTokens = tokenizeFrame(selectCornerBoxes(textBoxes));
  const numberedPages = candidates.filter((page) => cornerTokens.has(String(page.number)));
  return numberedPages.length === 1 ? numberedPages : [];
}

/** The threshold is lower than that of a match, so one blurred frame does not count as a removal. */
export function isPageInFrame(textBoxes: TextBox[], page: Page): boolean {
  return scorePage(page, tokenizeFrame(textBoxes)) >= MIN_IN_FRAME_SCORE;
}
