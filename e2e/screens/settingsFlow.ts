import { createLabelPattern } from "@/e2e/support/AppDriver";
import de from "@/src/i18n/de.json";

import { resetServer, delayResponses } from "./faults";
import type { ScreenFlow } from "./screenFlow";

export const settingsFlow: ScreenFlow = {
  name: "settings",
  states: [
    {
      name: "list",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.launchApp();
        await app.openSettings();
      },
      expectedText: "Download on Wi-Fi only",
    },
    {
      name: "update-checking",
      enterState: async (app) => {
        delayResponses(app, /manifest/);
        await app.pressButtons(/^Content version/);
      },
      expectedText: /^Checking/,
    },
    {
      name: "update-error",
      enterState: (app) => app.server.stop(),
      expectedText: /^Couldn’t check/,
    },
    {
      name: "update-current",
      enterState: async (app) => {
        await resetServer(app);
        await app.pressButtons(/^Content version/);
      },
      expectedText: "Your books are up to date",
    },
    {
      name: "about",
      enterState: (app) => app.pressButtons("About Buchfink"),
      expectedText: "Credits",
    },
    {
      name: "licenses",
      enterState: async (app) => {
        await app.pressButtons("Licences");
        await app.page.getByRole("button", { expanded: false }).nth(2).click();
      },
      expectedText: "Licences",
    },
    {
      name: "language-sheet",
      enterState: (app) => app.pressButtons("Back", "Back", createLabelPattern("Language")),
      expectedText: "Deutsch",
    },
    {
      name: "german",
      enterState: (app) => app.pressByRole("radio", "Deutsch"),
      expectedText: de.settings.wifiOnly,
    },
    {
      name: "german-progress",
      enterState: (app) => app.pressButtons(de.common.back),
      expectedText: de.progress.emptyTitle,
    },
    {
      name: "german-scan",
      enterState: (app) => app.selectTab(de.tabs.scan),
      expectedText: de.scan.typePageNumber,
    },
    {
      name: "german-page-entry",
      enterState: (app) =>
        app.pressButtons(de.scan.typePageNumber, ...String(app.lesson.page.number)),
      expectedText: de.page.entryTitle,
    },
    {
      name: "german-page-hub",
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons(de.page.open),
      expectedText: de.page.practiceModule,
    },
    {
      name: "german-game-grid",
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons(de.page.practiceModule),
      expectedText: de.games.names.letters,
    },
  ],
};
