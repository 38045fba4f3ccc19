import { createLabelPattern } from "@/e2e/support/AppDriver";
import { formatWord } from "@/src/domain/words";

import { expireTimeouts, failStorageWrites, removeLessonPage, delayResponses } from "./faults";
import type { ScreenFlow } from "./screenFlow";

export const bookFlow: ScreenFlow = {
  name: "book",
  states: [
    {
      name: "contents",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.launchAtContents();
        await app.pressButtons(createLabelPattern(app.lesson.module.title));
      },
      expectedText: /, Page \d+, /,
    },
    {
      name: "page-hub",
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons(new RegExp(`, Page ${app.lesson.page.number}, `)),
      expectedText: "Practise this module",
    },
    {
      name: "words",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.pressButtons(/^Words,/);
        await app.pressByRole("checkbox", `Favourite: ${formatWord(app.lesson.words[0])}`);
      },
      expectedText: "Practise these words",
    },
    {
      name: "word-card",
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons(`Open card: ${formatWord(app.lesson.words[0])}`),
      expectedText: /^1 of \d+$/,
    },
    {
      name: "word-card-sound-error",
      enterState: async (app) => {
        delayResponses(app, /word-audio/);
        await app.pressButtons("Next", "Translation");
        await expireTimeouts(app);
      },
      expectedText: "No sound. Tap to retry.",
    },
    {
      name: "words-sound-error",
      enterState: async (app) => {
        await app.pressButtons("Back", createLabelPattern(formatWord(app.lesson.words[1])));
        await expireTimeouts(app);
      },
      expectedText: "No sound. Tap to retry.",
    },
    {
      name: "page-hub-empty-tile",
      enterState: async (app) => {
        const { volume } = app.lesson;
        const page = volume.pages.find(
          ({ videoIds, wordIds }) => videoIds.length === 0 && wordIds.length > 0,
        );
        await app.pressButtons("Back", "Back");
        await app.selectTab("Scan");
        await app.openPageHub(volume, page?.number);
      },
      expectedText: "None on this page",
    },
    {
      name: "tab",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.pressButtons("Back");
        await app.selectTab("Book");
        await app.pressButtons("Back");
      },
      expectedText: "Last opened",
    },
    {
      name: "removed-by-update",
      enterState: async (app) => {
        await app.selectTab("Scan");
        await app.openPageHub();
        await removeLessonPage(app);
      },
      expectedText: "This isn’t here any more",
    },
    {
      name: "save-error-toast",
      enterState: async (app) => {
        await failStorageWrites(app);
        await app.pressButtons("Back");
        await app.openPageHub();
        await app.pressButtons(/^Words,/);
        await app.pressByRole("checkbox", `Favourite: ${formatWord(app.lesson.words[1])}`);
      },
      expectedText: /^That couldn’t be saved/,
    },
  ],
};
