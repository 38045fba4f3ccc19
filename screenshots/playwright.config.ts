import { defineConfig } from "@playwright/test";

import testConfig from "@/playwright.config";

export default defineConfig(testConfig, {
  testDir: ".",
  outputDir: "../artifacts/capture-results",
  globalSetup: ["../e2e/support/globalSetup.ts", "./clearCaptures.ts"],
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: "capture", testMatch: "capture.ts" },
    { name: "compose", testMatch: "compose.ts", dependencies: ["capture"] },
  ],
});
