import path from "node:path";

import type { ViewportSize } from "@playwright/test";

import { PHONE_VIEWPORT } from "@/e2e/support/browser";

export type Display = {
  viewport: ViewportSize;
  /** The safe-area insets in the orientation of `viewport`. */
  insets: { top?: number; bottom?: number; left?: number; right?: number };
};

export const CAPTURE_DIRECTORY = "artifacts/screenshots";

export const PHONE: Display = { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE: Display = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
export const TABLET: Display = {
  viewport: { width: 1180, height: 820 },
  insets: { top: 24, bottom: 20 },
};

/** As on iOS, the inset of the top edge then applies to both sides. */
export function rotateToLandscape(display: Display): Display {
  const {
    viewport: { width, height },
    insets: { top, bottom },
  } = display;
  if (width > height) return display;
  return { viewport: { width: height, height: width }, insets: { left: top, right: top, bottom } };
}

export function formatSize({ viewport }: Display): string {
  return `${viewport.width}x${viewport.height}`;
}

export function getCapturePath(display: Display, screenName: string): string {
  return path.join(CAPTURE_DIRECTORY, formatSize(display), `${screenName}.png`);
}
