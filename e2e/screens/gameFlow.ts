import kebabCase from "lodash/kebabCase";

import { matchLabel } from "@/e2e/support/AppDriver";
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
      isMain: true,
      enterState: async (app) => {
        await leaveGame(app);
        await startGame(app, game);
      },
      expectedText: /^Picture: /,
    },
    {
      name: `${kebabCase(game)}-correct`,
      isMain: true,
      enterState: (app) => answerRound(app, game, "correct"),
      expectedText: FEEDBACK_TEXTS.correct,
    },
    {
      name: `${kebabCase(game)}-wrong`,
      isMain: true,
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
      isMain: true,
      enterState: async (app) => {
        await app.launchApp();
        await app.selectTab("Practise");
        await app.pressButtons(matchLabel(app.lesson.volume.code));
      },
      expectedText: /^Module 1 · /,
    },
    {
      name: "grid",
      isMain: true,
      enterState: (app) => app.pressButtons(matchLabel(app.lesson.module.title)),
      expectedText: /^Quiz · /,
    },
    {
      name: "memory",
      enterState: (app) => startGame(app, "memory"),
      expectedText: "Card 1, face down",
    },
    {
      name: "memory-pairs",
      isMain: true,
      enterState: (app) => matchPairs(app, 3),
      expectedText: "Round 4 of 6",
    },
    ...ROUND_GAMES.flatMap(listRoundStates),
    {
      name: "leave-dialog",
      isMain: true,
      enterState: (app) => app.pressButtons("Close"),
      expectedText: "Leaving already?",
    },
  ],
};
