import { expect, type Page, test } from "@playwright/test";

import type { AppDriver } from "@/e2e/support/AppDriver";

export type ScreenState = {
  /** Unique in its flow. Part of the screenshot's file name. */
  name: string;
  isCapturedAtEverySize?: boolean;
  isLandscape?: boolean;
  /** Leads here from the previous state of the flow. */
  enterState(app: AppDriver): Promise<unknown>;
  /** A text or an accessibility label that shows that the state is reached. */
  expectedText: string | RegExp;
};

/** States that share one fresh installation, because a launch per state would be slow. */
export type ScreenFlow = { name: string; states: ScreenState[] };

const START_TIME = "2027-01-11T15:30:00+01:00";

/** Runs in the page. Resolves once the pictures in view have loaded and the DOM stops changing. */
async function waitForStableScreen() {
  const requiredFrameCount = 3;
  function isLoading(image: HTMLImageElement) {
    const isInView = image.checkVisibility() && image.getBoundingClientRect().top < innerHeight;
    return isInView && !image.complete;
  }

  let previousHtml = "";
  let stableFrameCount = 0;
  while (stableFrameCount < requiredFrameCount) {
    await new Promise(requestAnimationFrame);
    const html = document.body.innerHTML;
    const isStable = html === previousHtml && ![...document.images].some(isLoading);
    stableFrameCount = isStable ? stableFrameCount + 1 : 0;
    previousHtml = html;
  }
}

export async function waitForRendering(page: Page) {
  await page.evaluate(waitForStableScreen);
}

/** Enters each of `states` in order and calls `inspectState` on it. */
export async function visitStates(
  app: AppDriver,
  states: ScreenState[],
  inspectState: (state: ScreenState) => Promise<void>,
) {
  const { page } = app;
  // With reduced motion, each animation of the app jumps to its end.
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.clock.install({ time: START_TIME });

  for (const state of states) {
    await test.step(state.name, async () => {
      await state.enterState(app);
      const label = page.getByLabel(state.expectedText, { exact: true }).filter({ visible: true });
      await expect(app.getByText(state.expectedText).or(label).first()).toBeVisible();
      await waitForRendering(page);
      await inspectState(state);
    });
  }
}
