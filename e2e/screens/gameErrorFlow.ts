import { startQuiz } from "@/e2e/support/quiz";
import { leaveGame, startGame } from "@/e2e/support/rounds";

import { expireTimeouts, resetServer, delayResponses } from "./faults";
import type { ScreenFlow } from "./screenFlow";

export const gameErrorFlow: ScreenFlow = {
  name: "game-media",
  states: [
    {
      name: "offline",
      enterState: async (app) => {
        await app.launchAtLesson({ connection: "offline" });
        await app.pressButtons("Practise this module");
      },
      expectedText: "Needs internet",
    },
    {
      name: "pictures-loading",
      enterState: async (app) => {
        await app.launchAtGameGrid();
        delayResponses(app, /word-picture/);
        await startGame(app, "memory");
      },
      expectedText: "Loading",
    },
    {
      name: "pictures-error",
      enterState: expireTimeouts,
      expectedText: "The pictures didn’t load",
    },
    {
      name: "all-skipped",
      enterState: (app) => app.pressButtons("Skip"),
      expectedText: "Nothing would load",
    },
    {
      name: "sound-error",
      enterState: async (app) => {
        await resetServer(app);
        delayResponses(app, /-audio-/);
        await app.pressButtons("Back");
        await startGame(app, "listen");
        await app.pressButtons("Listen");
        await expireTimeouts(app);
      },
      expectedText: "The sound didn’t load",
    },
    {
      name: "hard-quiz-sound-error",
      enterState: async (app) => {
        await leaveGame(app);
        await startQuiz(app, "Hard");
        await app.pressButtons("Listen");
        await expireTimeouts(app);
      },
      expectedText: "Normal mode",
    },
  ],
};
