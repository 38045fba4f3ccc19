import { buildWords } from "@/dev/testing/practiceRecords";
import { createGameResult } from "@/src/domain/gameResult";

function finishGame(outcomes, { isRetry = false } = {}) {
  const wordOutcomes = buildWords(outcomes.length).map((word, index) => ({
    word,
    outcome: outcomes[index],
  }));
  const finishedGame = { game: "listen", scope: { type: "page", id: "p4" }, isRetry, wordOutcomes };
  return createGameResult(finishedGame, "result-1", new Date("2026-03-10T08:00:00Z"));
}

test("records the score and the words of a complete game", () => {
  expect(finishGame(["correct", "wrong"])).toEqual({
    id: "result-1",
    playedAt: "2026-03-10T08:00:00.000Z",
    game: "listen",
    scopeType: "page",
    scopeId: "p4",
    correct: 1,
    total: 2,
    wordIds: ["word-1", "word-2"],
    missedWordIds: ["word-2"],
    isPartial: false,
  });
});

test("a skipped round is no miss, but makes the result partial", () => {
  expect(finishGame(["skipped", "correct"])).toMatchObject({
    total: 1,
    wordIds: ["word-2"],
    missedWordIds: [],
    isPartial: true,
  });
});

test("a retry of mistakes is partial", () => {
  expect(finishGame(["correct"], { isRetry: true }).isPartial).toBe(true);
});

test("a game without an answered round has no result", () => {
  expect(finishGame(["skipped", "skipped"])).toBeNull();
});
