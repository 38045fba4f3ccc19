import assert from "node:assert";

import range from "lodash/range";

import type { Word } from "@/src/data/contentSchemas";
import { formatWord } from "@/src/domain/words";

import { type AppDriver, createLabelPattern } from "./AppDriver";
import { getPictureLabel } from "./rounds";

const PAIR_COUNT = 6;
const CARD_NUMBERS = range(1, PAIR_COUNT * 2 + 1);
/** Exceeds the time for which the app shows a mismatch. */
const CLOCK_STEP_MS = 30_000;

function getFaceDownCard(app: AppDriver, cardNumber: number) {
  return app.getByRole("button", `Card ${cardNumber}, face down`);
}

/** Returns the card's face, as its label names it. */
async function flipCard(app: AppDriver, cardNumber: number) {
  await getFaceDownCard(app, cardNumber).click();
  const card = app.getByRole("button", createLabelPattern(`Card ${cardNumber}`));
  return (await card.getAttribute("aria-label"))?.replace(/^Card \d+, /, "");
}

/** Keeps a mismatch face up however slow the machine is. Requires `page.clock.install()`. */
async function pauseClock(app: AppDriver) {
  await getFaceDownCard(app, 1).click({ trial: true });
  await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + CLOCK_STEP_MS);
}

/** Matches `pairCount` pairs of the lesson's module, and never misses a card that it has seen. */
export async function matchPairs(app: AppDriver, pairCount = PAIR_COUNT) {
  const unseenNumbers = [...CARD_NUMBERS];
  const seenNumbersByWord = new Map<Word, number[]>();
  let matchCount = 0;

  async function flipUnseenCard() {
    const cardNumber = unseenNumbers.shift()!;
    const face = await flipCard(app, cardNumber);
    const word = app.lesson.moduleWords.find(
      (candidate) => formatWord(candidate) === face || getPictureLabel(candidate) === face,
    );
    assert(word, `Card face "${face}" matches no word of "${app.lesson.module.id}"`);
    const seenNumbers = seenNumbersByWord.get(word) ?? [];
    seenNumbersByWord.set(word, [...seenNumbers, cardNumber]);
    return { word, partnerNumber: seenNumbers.at(0) };
  }

  /** Returns the matched word, or undefined after a mismatch. */
  async function playTurn() {
    for (const [word, cardNumbers] of seenNumbersByWord) {
      if (cardNumbers.length < 2) continue;
      for (const cardNumber of cardNumbers) await flipCard(app, cardNumber);
      return word;
    }
    const { word, partnerNumber } = await flipUnseenCard();
    if (!partnerNumber) return (await flipUnseenCard()).word === word ? word : undefined;
    await flipCard(app, partnerNumber);
    return word;
  }

  await pauseClock(app);
  while (matchCount < pairCount) {
    const matchedWord = await playTurn();
    if (matchedWord) {
      seenNumbersByWord.delete(matchedWord);
      matchCount += 1;
    } else {
      await app.page.clock.fastForward(CLOCK_STEP_MS);
    }
  }
  await app.page.clock.resume();
}

/** Searches a new board for the text card of `word` and leaves it face up. */
export async function revealTextCard(app: AppDriver, word: Word) {
  await pauseClock(app);
  let cardNumber = 1;
  while ((await flipCard(app, cardNumber)) !== formatWord(word)) cardNumber += 1;
  const card = app.getByRole("button", createLabelPattern(`Card ${cardNumber}`));
  const isMismatch = cardNumber % 2 === 0 && (await card.isEnabled());
  await app.page.clock.resume();
  if (isMismatch) await flipCard(app, cardNumber);
}
