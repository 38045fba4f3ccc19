import type { Page } from "@playwright/test";
import dropRightWhile from "lodash/dropRightWhile";

import { SCREEN_FLOWS } from "@/e2e/screens/allFlows";
import { type ScreenState, visitStates, waitForRendering } from "@/e2e/screens/screenFlow";
import { test } from "@/e2e/support/fixtures";

import {
  type Display,
  formatSize,
  getCapturePath,
  PHONE,
  rotateToLandscape,
  SMALL_PHONE,
  TABLET,
} from "./displays";

/** The returned function keeps one CDP session, because an override lasts as long as its session. */
async function createDisplayEmulator(page: Page): Promise<(display: Display) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async ({ viewport, insets }) => {
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize(viewport);
    // react-native-safe-area-context detects new insets through the end of a CSS transition.
    await page.waitForFunction(() => document.getAnimations().length === 0);
    await waitForRendering(page);
  };
}

for (const display of [PHONE, SMALL_PHONE, TABLET]) {
  const isCaptured = (state: ScreenState): boolean =>
    display === PHONE || state.isCapturedAtEverySize === true;

  for (const flow of SCREEN_FLOWS.filter(({ states }) => states.some(isCaptured))) {
    test(`${flow.name} at ${formatSize(display)}`, async ({ app, page }) => {
      const emulateDisplay = await createDisplayEmulator(page);
      await emulateDisplay(display);

      const states = dropRightWhile(flow.states, (state) => !isCaptured(state));
      await visitStates(app, states, async (state) => {
        if (!isCaptured(state)) return;
        const path = getCapturePath(display, `${flow.name}-${state.name}`);
        if (state.isLandscape) await emulateDisplay(rotateToLandscape(display));
        await page.screenshot({ path, animations: "disabled" });
        if (state.isLandscape) await emulateDisplay(display);
      });
    });
  }
}
