import { findDropIndex, insertTile, isSentenceCorrect } from "@/src/domain/sentence";

test.each([
  [["Ich", "übe."], " Ich  übe. ", true],
  [["Ich", "u\u0308be."], "Ich übe.", true],
  [["übe.", "Ich"], "Ich übe.", false],
  [["ich", "übe."], "Ich übe.", false],
  [["Ich"], "Ich übe.", false],
])("isSentenceCorrect(%j, %j) is %s", (tokens, answer, expected) => {
  expect(isSentenceCorrect(tokens, answer)).toBe(expected);
});

test.each([
  ["appends a new tile by default", 3, undefined, [0, 1, 2, 3]],
  ["inserts a new tile", 3, 1, [0, 3, 1, 2]],
  ["moves a tile towards the end", 0, 1, [1, 0, 2]],
  ["moves a tile to the start", 2, 0, [2, 0, 1]],
])("insertTile %s", (_, tileIndex, insertionIndex, expectedIndexes) => {
  expect(insertTile([0, 1, 2], tileIndex, insertionIndex)).toEqual(expectedIndexes);
});

describe("findDropIndex", () => {
  const TWO_ROWS_OF_TWO_TILES = [100, 160].flatMap((y) =>
    [0, 110].map((x) => ({ x, y, width: 100, height: 50 })),
  );

  test.each([
    ["before the first tile", 20, 120, 0],
    ["above the first row", 105, 40, 1],
    ["after the first row", 250, 120, 2],
    ["within the second row", 105, 180, 3],
    ["in the row gap, nearer to the first row", 20, 152, 0],
    ["in the row gap, nearer to the second row", 250, 158, 4],
    ["below the last row", 20, 220, 4],
  ])("locates a drop %s", (_, x, y, expectedIndex) => {
    expect(findDropIndex(TWO_ROWS_OF_TWO_TILES, { x, y })).toBe(expectedIndex);
  });

  test("returns 0 for an empty sentence", () => {
    expect(findDropIndex([], { x: 50, y: 50 })).toBe(0);
  });
});
