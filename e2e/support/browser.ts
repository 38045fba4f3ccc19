import type { LaunchOptions } from "@playwright/test";

import { findChromiumPath } from "@/scripts/chromium";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function createLaunchOptions(additionalArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      // A phone app needs no user gesture to start playback.
      "--autoplay-policy=no-user-gesture-required",
      // The headless shell otherwise rounds glyph widths, which a phone does not.
      "--font-render-hinting=none",
      ...additionalArguments,
    ],
  };
}
