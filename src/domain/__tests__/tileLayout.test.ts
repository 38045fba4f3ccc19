import { findDropIndex, getEvenRowLength } from "@/src/domain/tileLayout";

test.each([
  [5, 5, 5],
  [6, 5, 3],
  [13, 6, 5],
  [4, Infinity, 4],
  [4, 0, 1],
])("wraps %i tiles with at most %d in a row after %i", (tileCount, maxRowLength, expected) => {
  expect(getEvenRowLength(tileCount, maxRowLength)).toBe(expected);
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
