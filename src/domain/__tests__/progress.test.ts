import { buildGameResult, buildQuizResult } from "@/dev/testing/practiceRecords";
import {
  computeProgress,
  findBestGameScore,
  findBestQuizScore,
  getScopeResults,
  isNewBest,
} from "@/src/domain/progress";

test("a module has its own games and quizzes, oldest first", () => {
  const progress = computeProgress([
    buildGameResult({ id: "game" }),
    buildGameResult({ scopeId: "a1-1-m2" }),
    buildQuizResult({ id: "quiz", playedAt: "2026-01-01T08:00:00.000Z" }),
  ]);

  const results = getScopeResults(progress, { type: "module", id: "a1-1-m1" });

  expect(results.map(({ id }) => id)).toEqual(["quiz", "game"]);
});

describe("best scores", () => {
  const results = [
    buildGameResult({ game: "findWord", correct: 8, total: 10 }),
    buildGameResult({ game: "findWord", correct: 2, total: 2, isPartial: true }),
    buildGameResult({ game: "letters", correct: 5, total: 10 }),
    buildQuizResult({ mode: "normal", correct: 6, total: 6 }),
    buildQuizResult({ mode: "hard", correct: 3, total: 6 }),
  ];

  test("neither a partial 2/2 nor a quiz beats a game's 8/10", () => {
    expect(findBestGameScore(results)).toMatchObject({ correct: 8, total: 10 });
  });

  test("each game has its own", () => {
    expect(findBestGameScore(results, "letters")).toMatchObject({ correct: 5, total: 10 });
  });

  test("each quiz mode has its own", () => {
    expect(findBestQuizScore(results, "hard")).toMatchObject({ correct: 3, total: 6 });
  });

  test.each([
    ["a higher game score", true, buildGameResult({ correct: 9 })],
    ["a higher quiz score", true, buildQuizResult({ mode: "hard", correct: 4, total: 6 })],
    ["an equal score", false, buildGameResult({ correct: 8 })],
    ["a partial result", false, buildGameResult({ correct: 10, isPartial: true })],
    ["a first attempt", false, buildGameResult({ game: "memory", correct: 10 })],
  ])("isNewBest for %s is %s", (_, expected, result) => {
    expect(isNewBest(computeProgress([...results, result]), result)).toBe(expected);
  });
});

test.each([
  [["correct"], []],
  [["correct", "correct", "wrong"], ["cat"]],
  [["wrong", "correct"], ["cat"]],
  [["wrong", "correct", "absent"], ["cat"]],
  [["wrong", "correct", "correct"], []],
  [["wrong", "correct", "wrong", "correct"], ["cat"]],
])("the outcomes %j leave the difficult words %j", (outcomes, expectedWordIds) => {
  const results = outcomes.map((outcome, index) =>
    buildGameResult({
      playedAt: `2026-03-1${index}T08:00:00.000Z`,
      wordIds: outcome === "absent" ? ["dog"] : ["cat"],
      missedWordIds: outcome === "wrong" ? ["cat"] : [],
    }),
  );

  expect(computeProgress(results.toReversed()).difficultWordIds).toEqual(expectedWordIds);
});
