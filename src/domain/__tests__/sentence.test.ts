import { insertTile, isSentenceCorrect } from "@/src/domain/sentence";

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
