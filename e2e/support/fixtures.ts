import { expect, test as baseTest } from "@playwright/test";

import { type FakeServer, startFakeServer } from "@/dev/server/fakeServer";
import { createPageRoutes } from "@/dev/server/pageRoutes";
import { registerRecognitionRoutes } from "@/dev/server/recognitionRoutes";

import { AppDriver } from "./AppDriver";
import { readCourse } from "./course";
import { PUBLISHED_DIRECTORY, SOURCE_DIRECTORY } from "./directories";
import { trackPlayedMedia } from "./media";

type TestFixtures = { contentDirectory: string; server: FakeServer; app: AppDriver };

/** The browser rejects a pending `play()` when the app pauses or replaces the media. */
const INTERRUPTED_PLAY_PATTERN = /The play\(\) request was interrupted/;

// The servers of one worker share the routes, because they cache the rendered pages.
const pageRoutes = createPageRoutes(SOURCE_DIRECTORY);

/** Runs in the page. Replaces `Math.random` with a Park-Miller generator. */
function seedRandom() {
  const modulus = 2 ** 31 - 1;
  let state = 20_270_111;
  Math.random = () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export const test = baseTest.extend<TestFixtures>({
  contentDirectory: PUBLISHED_DIRECTORY,

  server: async ({ contentDirectory }, provide) => {
    const plugins = [pageRoutes, registerRecognitionRoutes];
    const server = await startFakeServer({ contentDirectory, plugins });
    await provide(server);
    await server.stop();
  },

  app: async ({ server, page }, provide) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => {
      if (!INTERRUPTED_PLAY_PATTERN.test(error.message)) pageErrors.push(error);
    });
    page.on("console", (message) => {
      if (message.type() === "warning") pageErrors.push(new Error(message.text()));
    });
    await page.addInitScript(seedRandom);
    await trackPlayedMedia(page);

    await provide(new AppDriver(page, server, readCourse()));

    expect(pageErrors, "uncaught errors and warnings of the page").toEqual([]);
  },
});
