import { countStars, findBestScore } from "@/src/domain/scoring";

test.each([
  [3, 10, 0],
  [4, 10, 1],
  [4, 6, 1],
  [7, 10, 2],
  [9, 10, 2],
  [10, 10, 3],
])("%i of %i earns %i stars", (correct, total, expectedCount) => {
  expect(countStars({ correct, total })).toBe(expectedCount);
});

test("the best score has the highest ratio, not the most correct answers", () => {
  expect(
    findBestScore([
      { correct: 8, total: 10 },
      { correct: 5, total: 6 },
    ]),
  ).toEqual({ correct: 5, total: 6 });
});
