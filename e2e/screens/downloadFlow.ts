import { expect } from "@playwright/test";
import escapeRegExp from "lodash/escapeRegExp";

import type { AppDriver } from "@/e2e/support/AppDriver";

import { expireTimeouts, resetServer, delayResponses } from "./faults";
import type { ScreenFlow } from "./screenFlow";

/** Starts the waiting download and holds it at the volume's last video. */
async function startPartialDownload(app: AppDriver) {
  const { url } = app.lesson.volume.videos.at(-1)!;
  delayResponses(app, new RegExp(escapeRegExp(url)));
  await app.pressButtons("Allow mobile data");
  await expect.poll(() => app.server.requests.some(({ path }) => path.endsWith(url))).toBe(true);
}

async function exhaustDownloadRetries(app: AppDriver) {
  await app.server.stop();
  await expect(async () => {
    await expireTimeouts(app);
    expect(await app.getByRole("button", /^Retry download/).count()).toBe(1);
  }).toPass({ intervals: [100] });
}

export const downloadFlow: ScreenFlow = {
  name: "download",
  states: [
    {
      name: "waiting-for-connection",
      enterState: async (app) => {
        await app.launchAtContents({ connection: "offline" });
        await app.pressButtons(`Download ${app.lesson.volume.code}`);
      },
      expectedText: "Starts when you’re online",
    },
    {
      name: "no-space",
      enterState: (app) => app.launchAtContents({ diskMegabytes: "1" }),
      expectedText: /^Not enough space/,
    },
    {
      name: "waiting-for-wifi",
      enterState: (app) => app.launchAtContents({ connection: "metered" }),
      expectedText: "Waiting for Wi-Fi",
    },
    {
      name: "running",
      enterState: startPartialDownload,
      expectedText: /B of .+B$/,
    },
    {
      name: "failed",
      enterState: exhaustDownloadRetries,
      expectedText: "The download didn’t finish",
    },
    {
      name: "complete",
      enterState: async (app) => {
        await resetServer(app);
        await app.pressButtons(/^Retry download/);
      },
      expectedText: /^Downloaded · /,
    },
    {
      name: "delete-dialog",
      enterState: (app) => app.pressButtons(/^Delete download of/),
      expectedText: "Delete this download?",
    },
    {
      name: "volume-badge",
      enterState: (app) => app.pressButtons("Cancel", "Back"),
      expectedText: /, Downloaded$/,
    },
    {
      name: "settings",
      enterState: (app) => app.openSettings(),
      expectedText: /^Downloaded · /,
    },
    {
      name: "delete-all-dialog",
      enterState: (app) => app.pressButtons(/^Delete downloaded media/),
      expectedText: "Delete all downloaded media?",
    },
  ],
};
