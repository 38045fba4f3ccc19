import kebabCase from "lodash/kebabCase";

import { createLabelPattern } from "@/e2e/support/AppDriver";
import { matchPairs } from "@/e2e/support/memory";
import {
  answerRound,
  FEEDBACK_TEXTS,
  leaveGame,
  ROUND_GAMES,
  startGame,
} from "@/e2e/support/rounds";

import type { ScreenFlow, ScreenState } from "./screenFlow";

function listRoundStates(game: (typeof ROUND_GAMES)[number]): ScreenState[] {
  return [
    {
      name: kebabCase(game),
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await leaveGame(app);
        await startGame(app, game);
      },
      expectedText: /^Picture: /,
    },
    {
      name: `${kebabCase(game)}-correct`,
      isCapturedAtEverySize: true,
      enterState: (app) => answerRound(app, game, "correct"),
      expectedText: FEEDBACK_TEXTS.correct,
    },
    {
      name: `${kebabCase(game)}-wrong`,
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.pressButtons("Continue");
        await answerRound(app, game, "wrong");
      },
      expectedText: FEEDBACK_TEXTS.wrong,
    },
  ];
}

export const gameFlow: ScreenFlow = {
  name: "game",
  states: [
    {
      name: "module-list",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.launchApp();
        await app.selectTab("Practise");
        await app.pressButtons(createLabelPattern(app.lesson.volume.code));
      },
      expectedText: /^Module 1 · /,
    },
    {
      name: "grid",
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons(createLabelPattern(app.lesson.module.title)),
      expectedText: /^Quiz · /,
    },
    {
      name: "memory",
      enterState: (app) => startGame(app, "memory"),
      expectedText: "Card 1, face down",
    },
    {
      name: "memory-pairs",
      isCapturedAtEverySize: true,
      enterState: (app) => matchPairs(app, 3),
      expectedText: "Round 4 of 6",
    },
    ...ROUND_GAMES.flatMap(listRoundStates),
    {
      name: "leave-dialog",
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons("Close"),
      expectedText: "Leaving already?",
    },
  ],
};
