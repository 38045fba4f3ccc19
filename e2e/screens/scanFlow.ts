import assert from "node:assert";

import type { AppDriver } from "@/e2e/support/AppDriver";
import type { Page } from "@/src/data/contentSchemas";
import { hasDigitalContent } from "@/src/domain/pages";

import { type ScreenFlow, waitForRendering } from "./screenFlow";

/** Holds the desk's page under the camera, and makes the recognizer read `bookPages` from it. */
async function holdPages(app: AppDriver, bookPages: Page[]) {
  const width = 1 / bookPages.length;
  const textBoxes = bookPages.map(({ textFingerprint }, index) => ({
    text: textFingerprint.join(" "),
    x: index * width,
    y: 0,
    width,
    height: 1,
  }));
  await app.page.route("**/text-boxes", (route) => route.fulfill({ json: textBoxes }));
  await app.pressButtons(`Hold ${app.lesson.volume.code} page ${app.lesson.page.number}`);
}

function findFacingPages(pages: Page[]) {
  const leftIndex = pages.findIndex(
    ({ number }, index) =>
      number % 2 === 0 && pages.slice(index, index + 2).every(hasDigitalContent),
  );
  return pages.slice(leftIndex, leftIndex + 2);
}

function findPageWithoutContent(pages: Page[]) {
  const page = pages.find(
    (candidate) => !hasDigitalContent(candidate) && candidate.textFingerprint.length > 0,
  );
  assert(page, "pages has no fingerprinted page without digital content");
  return page;
}

export const scanFlow: ScreenFlow = {
  name: "scan",
  states: [
    {
      name: "scanning",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.launchApp({ permission: "granted" });
        await app.getByRole("switch", "Torch").waitFor();
        await waitForRendering(app.page);
        // Restarts the hint's timer, because the first render of the desk's pages can outlast it.
        await app.pressButtons("Type page number", "Close");
      },
      expectedText: "Point at a page of your book",
    },
    {
      name: "volume-sheet",
      enterState: (app) => app.pressButtons(/^Book to scan/),
      expectedText: "Which book?",
    },
    {
      name: "hint",
      enterState: async (app) => {
        const { title, code } = app.lesson.volume;
        await app.pressByRole("radio", `${title}, ${code}`);
        await app.getByRole("button", `Book to scan: ${code}`).waitFor();
        await app.pressByRole("switch", "Torch");
        await app.page.clock.fastForward("00:10");
      },
      expectedText: "Hold the whole page flat, good light",
    },
    {
      name: "paused",
      enterState: (app) => app.page.clock.fastForward("01:00"),
      expectedText: "The camera is taking a break",
    },
    {
      name: "two-pages",
      enterState: async (app) => {
        await app.pressButtons("Keep scanning");
        await holdPages(app, findFacingPages(app.lesson.volume.pages));
      },
      expectedText: /^Open page \d+$/,
    },
    {
      name: "no-content",
      enterState: async (app) => {
        await app.pressButtons("Put the page away");
        await holdPages(app, [findPageWithoutContent(app.lesson.volume.pages)]);
      },
      expectedText: "This page has no digital content",
    },
    {
      name: "page-entry",
      isCapturedAtEverySize: true,
      enterState: (app) => app.pressButtons("Type page number", "2", "1"),
      expectedText: "Page number: 21",
    },
    {
      name: "page-entry-out-of-range",
      enterState: (app) => app.pressButtons("9", "Open"),
      expectedText: /has pages 1 to/,
    },
    {
      name: "page-entry-no-content",
      isCapturedAtEverySize: true,
      enterState: (app) => {
        const { number } = findPageWithoutContent(app.lesson.volume.pages);
        return app.pressButtons(...String(number), "Open");
      },
      expectedText: /^Open page \d+$/,
    },
  ],
};
