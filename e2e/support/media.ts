import { expect, type Page } from "@playwright/test";

declare global {
  interface Window {
    lastPlayedMedia?: HTMLMediaElement;
  }
}

const MIN_ADVANCE_SEC = 0.2;

/** expo-audio never attaches its element to the document, so no locator can reach it. */
export async function trackPlayedMedia(page: Page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.lastPlayedMedia = this;
      return play.call(this);
    };
  });
}

/** Returns the state of the media element that the app started last. */
export function readMediaState(page: Page) {
  return page.evaluate(() => {
    const { src, currentTime, paused, playbackRate } = window.lastPlayedMedia ?? new Audio();
    return { src, currentTime, paused, playbackRate };
  });
}

export async function readPositionSec(page: Page) {
  return (await readMediaState(page)).currentTime;
}

/** Asserts that media whose source contains `urlPart` plays beyond `startSec`. */
export async function expectPlayback(page: Page, urlPart: string, startSec = 0) {
  await expect.poll(async () => (await readMediaState(page)).src).toContain(urlPart);
  await expect.poll(() => readPositionSec(page)).toBeGreaterThan(startSec + MIN_ADVANCE_SEC);
}

export async function expectPosition(page: Page, expectedSec: number, toleranceSec = 0.5) {
  await expect
    .poll(async () => Math.abs((await readPositionSec(page)) - expectedSec), {
      message: `distance of currentTime from ${expectedSec} s`,
    })
    .toBeLessThan(toleranceSec);
}

/** Seeks the media element directly, for a position that no control can select exactly. */
export async function setPosition(page: Page, positionSec: number) {
  await page.evaluate(async (targetSec) => {
    const media = window.lastPlayedMedia!;
    media.currentTime = targetSec;
    await new Promise((resolve) => media.addEventListener("seeked", resolve, { once: true }));
  }, positionSec);
}
