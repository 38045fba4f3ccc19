import type { Browser, Page } from "@playwright/test";
import once from "lodash/once";

import { findChromiumPath } from "@/scripts/chromium";

/** Without these, glyph positions and color fringes depend on the machine's font settings. */
const CHROMIUM_ARGUMENTS = ["--font-render-hinting=none", "--disable-lcd-text"];

export type LazyBrowser = { getPage: () => Promise<Page>; close: () => Promise<void> };

/** Launches Chromium on the first `getPage` call, so a run with nothing to draw does not need it. */
export function createLazyBrowser(): LazyBrowser {
  let browser: Browser | undefined;
  return {
    getPage: once(async () => {
      const executablePath = findChromiumPath();
      const { chromium } = await import("@playwright/test");
      browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGUMENTS });
      return browser.newPage();
    }),
    close: async () => browser?.close(),
  };
}
