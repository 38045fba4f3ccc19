import { createLabelPattern } from "@/e2e/support/AppDriver";
import { playRounds, startGame } from "@/e2e/support/rounds";

import { failStorageWrites } from "./faults";
import type { ScreenFlow } from "./screenFlow";

export const progressFlow: ScreenFlow = {
  name: "progress",
  states: [
    {
      name: "empty",
      enterState: async (app) => {
        await app.launchApp();
        await app.selectTab("Progress");
      },
      expectedText: "No stars yet",
    },
    {
      name: "summary",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.selectTab("Scan");
        await app.openPageHub();
        await app.pressButtons("Practise this module");
        await startGame(app, "findPicture");
        await playRounds(app, "findPicture", 2);
        await app
          .getByRole("checkbox", /^Favourite: /)
          .first()
          .click();
      },
      expectedText: "8 of 10 correct",
    },
    {
      name: "summary-perfect",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.pressButtons("Retry mistakes");
        await playRounds(app, "findPicture");
      },
      expectedText: "Perfekt!",
    },
    {
      name: "practise-tab",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.pressButtons("Back", "Back", "Back");
        await app.selectTab("Practise");
      },
      expectedText: "Tricky words",
    },
    {
      name: "tab",
      isCapturedAtEverySize: true,
      enterState: (app) => app.selectTab("Progress"),
      expectedText: "My favourites",
    },
    {
      name: "module",
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons(createLabelPattern(app.lesson.module.title)),
      expectedText: /^Delete attempt, /,
    },
    {
      name: "module-empty",
      enterState: async (app) => {
        await app.pressButtons("Back");
        await app
          .getByRole("button", /0 attempts/)
          .first()
          .click();
      },
      expectedText: /^Finish a game or a quiz/,
    },
    {
      name: "favourites",
      enterState: (app) => app.pressButtons("Back", createLabelPattern("My favourites")),
      expectedText: "Practise these words",
    },
    {
      name: "favourites-empty",
      enterState: (app) => app.pressByRole("checkbox", /^Favourite: /),
      expectedText: "No favourites yet",
    },
    {
      name: "difficult-words",
      enterState: (app) => app.pressButtons("Back", "Practise: Tricky words"),
      expectedText: "Memory",
    },
    {
      name: "difficult-words-empty",
      enterState: async (app) => {
        await startGame(app, "findPicture");
        await playRounds(app, "findPicture");
        await app.pressButtons("Back");
      },
      expectedText: "No tricky words left!",
    },
    {
      name: "other-attempts",
      enterState: (app) => app.pressButtons("Back", createLabelPattern("Other practice")),
      expectedText: /^Delete attempt, /,
    },
    {
      name: "reset-dialog",
      enterState: (app) => app.pressButtons("Back", "Reset progress"),
      expectedText: "Reset your progress?",
    },
    {
      name: "summary-save-error",
      enterState: async (app) => {
        await app.pressButtons("Cancel");
        await app.launchAtFavourites(app.lesson.words.slice(0, 1));
        await app.pressButtons("Practise these words");
        await failStorageWrites(app);
        await startGame(app, "letters");
        await playRounds(app, "letters", 1);
      },
      expectedText: "Save again",
    },
  ],
};
