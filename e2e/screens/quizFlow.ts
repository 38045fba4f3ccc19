import { type AppDriver, pressControl } from "@/e2e/support/AppDriver";
import {
  advanceToQuestion,
  answerQuestion,
  getUnusedTile,
  listRemainingQuestions,
  answerQuestionsCorrectly,
  startQuiz,
} from "@/e2e/support/quiz";
import { type AnswerOutcome, FEEDBACK_TEXTS, leaveGame } from "@/e2e/support/rounds";

import type { ScreenFlow } from "./screenFlow";

async function answerCurrentQuestion(app: AppDriver, outcome: AnswerOutcome) {
  const [question] = await listRemainingQuestions(app);
  await answerQuestion(app, question, outcome);
}

export const quizFlow: ScreenFlow = {
  name: "quiz",
  states: [
    {
      name: "intro",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.launchAtGameGrid();
        await app.pressButtons(/^Quiz/);
      },
      expectedText: "You haven’t tried this one yet",
    },
    {
      name: "choice",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.pressButtons("Start");
        await advanceToQuestion(app, "choice");
      },
      expectedText: "Choose the answer",
    },
    {
      name: "choice-correct",
      isCapturedAtEverySize: true,
      enterState: (app) => answerCurrentQuestion(app, "correct"),
      expectedText: FEEDBACK_TEXTS.correct,
    },
    {
      name: "sentence-empty",
      enterState: async (app) => {
        await app.pressButtons("Continue");
        await advanceToQuestion(app, "build");
      },
      expectedText: "Tap the words, or drag them here",
    },
    {
      name: "sentence-wrong",
      isCapturedAtEverySize: true,
      enterState: (app) => answerCurrentQuestion(app, "wrong"),
      expectedText: FEEDBACK_TEXTS.wrong,
    },
    {
      name: "choice-wrong",
      enterState: async (app) => {
        await app.pressButtons("Continue");
        await answerQuestion(app, await advanceToQuestion(app, "choice"), "wrong");
      },
      expectedText: FEEDBACK_TEXTS.wrong,
    },
    {
      name: "sentence-correct",
      enterState: async (app) => {
        await app.pressButtons("Continue");
        await answerQuestion(app, await advanceToQuestion(app, "build"), "correct");
      },
      expectedText: FEEDBACK_TEXTS.correct,
    },
    {
      name: "summary",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.pressButtons("Continue");
        await answerQuestionsCorrectly(app, await listRemainingQuestions(app));
      },
      expectedText: "Have another look",
    },
    {
      name: "intro-hard",
      enterState: async (app) => {
        await app.pressButtons("Play again");
        await app.pressByRole("radio", "Hard");
      },
      expectedText: /^Ears only/,
    },
    {
      name: "hard",
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons("Start"),
      expectedText: "Tap to hear it again",
    },
    {
      name: "sentence",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await leaveGame(app);
        await startQuiz(app, "Normal");
        const { tokens } = await advanceToQuestion(app, "build");
        for (const token of tokens.slice(0, 2)) await pressControl(getUnusedTile(app, token));
      },
      expectedText: "Build the answer",
    },
  ],
};
