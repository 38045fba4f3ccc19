import countBy from "lodash/countBy";

import { buildWords } from "@/dev/testing/practiceRecords";
import { createSeededRandom } from "@/dev/testing/seededRandom";
import { createMemoryState, listMemoryOutcomes, reduceMemoryState } from "@/src/domain/memory";

/** The cards are not shuffled, so the pairs are 0 and 1, 2 and 3, and 4 and 5. */
function flipCards(cardIndexes) {
  return cardIndexes.reduce(
    (state, cardIndex) => reduceMemoryState(state, { type: "flip", cardIndex }),
    createMemoryState(buildWords(3), () => 0),
  );
}

function listOutcomes(state) {
  return listMemoryOutcomes(state).map(({ word, outcome }) => `${word.id} ${outcome}`);
}

test.each([
  [20, 6],
  [4, 4],
])("%i words give %i pairs of a picture and a text", (wordCount, pairCount) => {
  const { cards } = createMemoryState(buildWords(wordCount), createSeededRandom());

  expect(countBy(cards, "face")).toEqual({ picture: pairCount, text: pairCount });
});

test("a card does not match itself", () => {
  expect(flipCards([0, 0])).toMatchObject({ faceUpIndexes: [0], matchedWords: [] });
});

test("a matched pair cannot be matched again", () => {
  expect(listOutcomes(flipCards([0, 1, 0, 1]))).toEqual(["word-1 correct"]);
});

test("a third card hides the two mismatched cards", () => {
  expect(flipCards([0, 2, 4]).faceUpIndexes).toEqual([4]);
});

test.each([
  [[0, 2], []],
  [[0], [0]],
])("hideMismatch turns face-up cards %j into %j", (cardIndexes, expectedIndexes) => {
  const state = reduceMemoryState(flipCards(cardIndexes), { type: "hideMismatch" });

  expect(state.faceUpIndexes).toEqual(expectedIndexes);
});

test("a mismatch before the partner card was seen is no miss", () => {
  expect(listOutcomes(flipCards([0, 2, 1, 0]))).toEqual(["word-1 correct"]);
});

test("a mismatch after the partner card was seen is a miss of the first card's word only", () => {
  expect(listOutcomes(flipCards([0, 2, 1, 3, 0, 1, 2, 3]))).toEqual([
    "word-1 wrong",
    "word-2 correct",
  ]);
});
