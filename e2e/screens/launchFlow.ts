import { failNumberFormatting, failStorageWrites, resetServer, delayResponses } from "./faults";
import type { ScreenFlow } from "./screenFlow";

export const launchFlow: ScreenFlow = {
  name: "launch",
  states: [
    {
      name: "loading",
      enterState: async (app) => {
        delayResponses(app, /content\.json/);
        await app.launchApp();
      },
      expectedText: /^Getting your books ready/,
    },
    {
      name: "offline",
      enterState: (app) => app.server.stop(),
      expectedText: "Content needs an internet connection once",
    },
    {
      name: "no-space",
      enterState: async (app) => {
        await resetServer(app);
        await failStorageWrites(app);
        await app.pressButtons("Retry");
      },
      expectedText: "Your books couldn’t be saved",
    },
    {
      name: "camera-prompt",
      enterState: (app) => app.launchApp({ permission: "undetermined" }),
      expectedText: "Start scanning",
    },
    {
      name: "camera-denied",
      enterState: (app) => app.launchApp({ permission: "denied" }),
      expectedText: "Open settings",
    },
    {
      name: "camera-failed",
      enterState: (app) => app.launchApp({ permission: "granted", camera: "broken" }),
      expectedText: "The camera isn’t working",
    },
    {
      name: "error-boundary",
      enterState: async (app) => {
        await failNumberFormatting(app);
        await app.openSettings();
      },
      expectedText: "Oops, that went wrong",
    },
  ],
};
