import { arrangeBlocks } from "@/scripts/media/book/arrangeBlocks";
import { checkPageFits } from "@/scripts/media/book/fitPages";
import { paginateItems } from "@/scripts/media/book/paginateItems";

const BOX = { type: "box", rows: [["ich", "_bin_"]] };
const DIALOGUE = { type: "dialogue", instruction: "Lies.", lines: [{ text: "Hallo!" }] };
const PICTURES = { type: "pictures", instruction: "Schau.", items: [] };

function createFit(pageNumber, fields) {
  return { pageNumber, isLesson: true, unusedHeightMm: 0, excessWidthMm: 0, ...fields };
}

test("puts a narrow box beside the preceding task", () => {
  expect(arrangeBlocks([DIALOGUE, BOX, DIALOGUE])).toEqual([[DIALOGUE, BOX], [DIALOGUE]]);
});

test("puts a narrow box beside the next task if the preceding task needs the full width", () => {
  expect(arrangeBlocks([PICTURES, BOX, DIALOGUE])).toEqual([[PICTURES], [BOX, DIALOGUE]]);
});

test("gives a wide table its own row", () => {
  const wideBox = { type: "box", rows: [["Am Montag", "spiele", "ich", "mit Jonas Fußball."]] };

  expect(arrangeBlocks([DIALOGUE, wideBox])).toEqual([[DIALOGUE], [wideBox]]);
});

test("balances the items across pages", () => {
  expect(paginateItems([1, 2, 3, 4, 5, 6], 5, () => 1)).toEqual([
    [1, 2, 3],
    [4, 5, 6],
  ]);
});

test("names every overflowing page with its excess", () => {
  const fits = [
    createFit(4, { unusedHeightMm: -6.2 }),
    createFit(5),
    createFit(6, { excessWidthMm: 3 }),
  ];

  expect(() => checkPageFits(fits, jest.fn())).toThrow(
    "page 4 overflows by 7 mm\npage 6 overflows horizontally by 3 mm",
  );
});

test("warns about an underfilled lesson page although another page overflows", () => {
  const reportWarning = jest.fn();
  const fits = [
    createFit(2, { unusedHeightMm: 90, isLesson: false }),
    createFit(4, { unusedHeightMm: -1 }),
    createFit(5, { unusedHeightMm: 40 }),
  ];

  expect(() => checkPageFits(fits, reportWarning)).toThrow("page 4");
  expect(reportWarning.mock.calls).toEqual([
    ["page 5 has 40 mm of unused height, expected at most 20 mm"],
  ]);
});
