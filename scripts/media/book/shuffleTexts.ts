import { createHash } from "node:crypto";

import range from "lodash/range";
import sortBy from "lodash/sortBy";

/** With fewer items, every order that moves all of them is a rotation. */
const MIN_COUNT_TO_AVOID_ROTATION = 4;

function isOrderPredictable(indexes: number[]): boolean {
  const count = indexes.length;
  if (indexes.some((sourceIndex, index) => sourceIndex === index)) return true;
  if (count < MIN_COUNT_TO_AVOID_ROTATION) return false;
  const isRotated = indexes.every(
    (sourceIndex, index) => sourceIndex === (indexes[0] + index) % count,
  );
  const isReversed = indexes.every((sourceIndex, index) => sourceIndex === count - 1 - index);
  return isRotated || isReversed;
}

/**
 * Returns `texts` with every item moved. The order depends only on `texts`, so a reprint and the
 * answer key agree with the task.
 */
export function shuffleTexts(texts: string[]): string[] {
  if (new Set(texts).size < 2) return texts;
  for (let seed = 0; ; seed += 1) {
    const indexes = sortBy(range(texts.length), (index) =>
      createHash("sha256")
        .update(JSON.stringify([seed, index, texts]))
        .digest("hex"),
    );
    const shuffledTexts = indexes.map((index) => texts[index]);
    const hasChanged = shuffledTexts.some((text, index) => text !== texts[index]);
    if (hasChanged && !isOrderPredictable(indexes)) return shuffledTexts;
  }
}
