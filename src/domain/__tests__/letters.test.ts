import { createSeededRandom } from "@/dev/testing/seededRandom";
import {
  countRemainingAttempts,
  createLetterPuzzle,
  createLettersState,
  getCursorIndex,
  isWordSpelled,
  selectTile,
} from "@/src/domain/letters";

function selectTiles(text, tiles, tileIndexes) {
  return tileIndexes.reduce(
    selectTile,
    createLettersState({ characters: [...text], tiles: [...tiles] }),
  );
}

test("a decomposed Füße has one tile each for F, ü, ß and e, and two decoys", () => {
  const { tiles } = createLetterPuzzle("Fu\u0308ße", createSeededRandom());

  expect(tiles).toEqual(expect.arrayContaining(["F", "ü", "ß", "e"]));
  expect(tiles).toHaveLength(6);
});

test("identical tiles are interchangeable", () => {
  expect(isWordSpelled(selectTiles("See", "See", [0, 2, 1]))).toBe(true);
});

test("spaces and punctuation are prefilled", () => {
  expect(isWordSpelled(selectTiles("Na, du?", "Nadu", [0, 1, 2, 3]))).toBe(true);
});

test("a letter in the wrong case does not advance the cursor", () => {
  expect(getCursorIndex(selectTiles("Ente", "Ente", [3]))).toBe(0);
});

test("a double tap uses a tile once and costs no try", () => {
  expect(selectTiles("See", "See", [0, 1, 1])).toMatchObject({
    usedTileIndexes: [0, 1],
    wrongTileIndexes: [],
  });
});

test.each([
  [2, 1],
  [3, 0],
  [4, 0],
])("after %i wrong taps the remaining try count is %i", (tapCount, expectedCount) => {
  expect(countRemainingAttempts(selectTiles("Ei", "Eix", Array(tapCount).fill(2)))).toBe(
    expectedCount,
  );
});

test("a tap after the last letter costs no try", () => {
  expect(countRemainingAttempts(selectTiles("Ei", "Eix", [0, 1, 2]))).toBe(3);
});
