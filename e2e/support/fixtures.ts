import path from "node:path";

import fastifyStatic from "@fastify/static";
import { expect, test as baseTest } from "@playwright/test";
import fastify from "fastify";

import { type FakeServer, startFakeServer } from "@/dev/server/fakeServer";
import { createPageRoutes } from "@/dev/server/pageRoutes";
import { registerRecognitionRoutes } from "@/dev/server/recognitionRoutes";

import { AppDriver } from "./AppDriver";
import { type Course, readCourse } from "./course";
import { PUBLISHED_DIRECTORY, SOURCE_DIRECTORY, WEB_EXPORT_DIRECTORY } from "./directories";
import { trackPlayedMedia } from "./media";

type TestFixtures = { contentDirectory: string; server: FakeServer; app: AppDriver };
type WorkerFixtures = { course: Course; webAppUrl: string };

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

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  course: [({}, provide) => provide(readCourse()), { scope: "worker" }],

  webAppUrl: [
    async ({}, provide) => {
      const server = fastify({ forceCloseConnections: true });
      server.register(fastifyStatic, { root: path.resolve(WEB_EXPORT_DIRECTORY) });
      await provide(await server.listen({ port: 0, host: "127.0.0.1" }));
      await server.close();
    },
    { scope: "worker" },
  ],

  baseURL: ({ webAppUrl }, provide) => provide(webAppUrl),

  contentDirectory: PUBLISHED_DIRECTORY,

  server: async ({ contentDirectory }, provide) => {
    const plugins = [pageRoutes, registerRecognitionRoutes];
    const server = await startFakeServer({ contentDirectory, plugins });
    await provide(server);
    await server.stop();
  },

  app: async ({ server, page, course }, provide) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => {
      if (!INTERRUPTED_PLAY_PATTERN.test(error.message)) pageErrors.push(error);
    });
    await page.addInitScript(seedRandom);
    await trackPlayedMedia(page);

    await provide(new AppDriver(page, server, course));

    expect(pageErrors, "uncaught page errors").toEqual([]);
  },
});
