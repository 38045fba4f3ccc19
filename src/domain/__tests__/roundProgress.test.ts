import { getOptionState } from "@/src/domain/optionState";
import {
  getStreakLength,
  initialRoundProgress,
  reduceRoundProgress,
} from "@/src/domain/roundProgress";

const WRONG = { type: "answer", roundIndex: 0, isCorrect: false };
const CORRECT = { type: "answer", roundIndex: 0, isCorrect: true };
const ADVANCE = { type: "advance", roundIndex: 0 };
const SKIP = { type: "skip", roundIndex: 0 };

test.each([
  ["the first answer counts", [WRONG, CORRECT], 0, ["wrong"]],
  ["a late answer does not reach the next round", [WRONG, ADVANCE, CORRECT], 1, ["wrong"]],
  ["a repeated advance moves one round", [CORRECT, ADVANCE, ADVANCE], 1, ["correct"]],
  ["a repeated skip skips one round", [SKIP, SKIP], 1, ["skipped"]],
  ["an unanswered round does not advance", [ADVANCE], 0, []],
  ["an answered round cannot be skipped", [WRONG, SKIP], 0, ["wrong"]],
])("%s", (_, actions, roundIndex, outcomes) => {
  expect(actions.reduce(reduceRoundProgress, initialRoundProgress)).toEqual({
    roundIndex,
    outcomes,
  });
});

test("a wrong selection at index 0 marks itself and the answer", () => {
  expect([0, 1, 2].map((option) => getOptionState(option, 1, 0))).toEqual([
    "wrong",
    "correct",
    "unselected",
  ]);
});

test("a wrong answer restarts the streak", () => {
  const outcomes = ["correct", "wrong", "correct", "correct"];

  expect(getStreakLength({ roundIndex: 4, outcomes })).toBe(2);
});
