import { defineConfig } from "@playwright/test";

import { createLaunchOptions, PHONE_VIEWPORT } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  outputDir: "artifacts/test-results",
  preserveOutput: "failures-only",
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  // Tests mostly wait for playback and for the app's input guards, so three workers fit two cores.
  workers: 3,
  forbidOnly: true,
  reporter: "list",
  // Generous, because a volume download or a Tesseract start is slow on a busy machine.
  timeout: 300_000,
  expect: { timeout: 90_000 },
  use: {
    // The global setup sets the variable, and each worker then loads this file again.
    baseURL: process.env.WEB_APP_URL,
    launchOptions: createLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 90_000,
    screenshot: "only-on-failure",
  },
});
