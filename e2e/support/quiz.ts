import { expect } from "@playwright/test";

import type { QuizQuestion } from "@/src/data/contentSchemas";

import { type AppDriver, pressControl } from "./AppDriver";
import { type AnswerOutcome, FEEDBACK_TEXTS } from "./rounds";

/** Starts on the game grid. */
export async function startQuiz(app: AppDriver, modeName: "Normal" | "Hard") {
  await app.pressButtons(/^Quiz/);
  await app.pressByRole("radio", modeName);
  await app.pressButtons("Start");
}

export function getUnusedTile(app: AppDriver, token: string) {
  const unusedTiles = app.getByRole("group", "Words to use");
  return unusedTiles.getByRole("button", { name: token, exact: true }).first();
}

/** Answers the current question, and leaves the feedback open. */
export async function answerQuestion(
  app: AppDriver,
  question: QuizQuestion,
  outcome: AnswerOutcome,
) {
  if (question.type === "choice") {
    const [distractor] = question.options.filter((option) => option !== question.answer);
    await app.pressButtons(outcome === "correct" ? question.answer : distractor);
  } else {
    const tokens = outcome === "correct" ? question.tokens : question.tokens.toReversed();
    for (const token of tokens) await pressControl(getUnusedTile(app, token));
    await app.pressButtons("Check");
  }
  await expect(app.page.getByRole("alert")).toHaveText(FEEDBACK_TEXTS[outcome]);
}

export async function answerQuestionsCorrectly(app: AppDriver, questions: QuizQuestion[]) {
  for (const question of questions) {
    await answerQuestion(app, question, "correct");
    await app.pressButtons("Continue");
  }
}

/** Returns the lesson's questions from the current one to the last. */
export async function listRemainingQuestions(app: AppDriver) {
  const label = await app.getByRole("progressbar", /^Round /).getAttribute("aria-label");
  return app.lesson.questions.slice(Number(label?.split(" ")[1]) - 1);
}

/** Answers correctly until the current question is of `type`, and returns that question. */
export async function advanceToQuestion<Type extends QuizQuestion["type"]>(
  app: AppDriver,
  type: Type,
) {
  for (const question of await listRemainingQuestions(app)) {
    if (question.type === type) return question as Extract<QuizQuestion, { type: Type }>;
    await answerQuestionsCorrectly(app, [question]);
  }
  throw new Error(`"${app.lesson.module.id}" has no remaining question of type "${type}"`);
}
