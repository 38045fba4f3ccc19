import times from "lodash/times";

import { createSeededRandom } from "@/dev/testing/seededRandom";
import { createQuiz, createQuizResult } from "@/src/domain/quiz";

const CHOICE_QUESTION = { type: "choice", options: ["ja", "nein", "doch"], correctIndex: 1 };

/** Returns the sorted distinct values that `getValue` has over 100 shuffles of `question`. */
function collectValues(question, getValue) {
  const questions = createQuiz(
    times(100, () => question),
    createSeededRandom(),
  );
  return [...new Set(questions.map(getValue))].sort();
}

test("keeps the order of the questions", () => {
  const questions = [..."abcde"].map((id) => ({ ...CHOICE_QUESTION, id }));

  expect(createQuiz(questions, createSeededRandom()).map(({ id }) => id)).toEqual([..."abcde"]);
});

test("moves the correct option to every position, including the last", () => {
  expect(collectValues(CHOICE_QUESTION, ({ correctIndex }) => correctIndex)).toEqual([0, 1, 2]);
});

test("correctIndex follows the correct option", () => {
  expect(
    collectValues(CHOICE_QUESTION, ({ options, correctIndex }) => options[correctIndex]),
  ).toEqual(["nein"]);
});

test("offers a repeated option once", () => {
  const question = { type: "choice", options: ["ja", "nein", "ja"], correctIndex: 2 };

  expect(collectValues(question, ({ options }) => options.join(" "))).toEqual([
    "ja nein",
    "nein ja",
  ]);
});

test("tiles never start in the correct order, also with identical tiles", () => {
  const question = { type: "build", tokens: ["sehr", "sehr", "gut"], answer: "sehr sehr gut" };

  expect(collectValues(question, ({ tokens }) => tokens.join(" "))).toEqual([
    "gut sehr sehr",
    "sehr gut sehr",
  ]);
});

test("a quiz result counts the correct answers", () => {
  const questions = times(3, () => CHOICE_QUESTION);
  const outcomes = ["correct", "wrong", "correct"];

  const result = createQuizResult(
    { moduleId: "m1", mode: "hard", questions, outcomes },
    "id",
    new Date(0),
  );

  expect(result).toEqual({
    id: "id",
    playedAt: "1970-01-01T00:00:00.000Z",
    moduleId: "m1",
    mode: "hard",
    correct: 2,
    total: 3,
  });
});
