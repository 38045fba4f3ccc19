import range from "lodash/range";

import { listPracticeUnits } from "@/src/domain/reviewBlocks";

function listReviews(moduleCount) {
  const modules = range(1, moduleCount + 1).map((number) => ({
    id: `m${number}`,
    volumeId: "a1-1",
    number,
    wordIds: [`word-${number}`],
  }));
  return listPracticeUnits(modules).filter(({ type }) => type === "review");
}

test.each([
  [2, []],
  [3, ["a1-1-review-1-3"]],
  [5, ["a1-1-review-1-3"]],
  [6, ["a1-1-review-1-3", "a1-1-review-4-6"]],
])("%i modules have the reviews %j", (moduleCount, expectedIds) => {
  expect(listReviews(moduleCount).map(({ id }) => id)).toEqual(expectedIds);
});

test("a review has the words of its own three modules", () => {
  expect(listReviews(7)[1].wordIds).toEqual(["word-4", "word-5", "word-6"]);
});
