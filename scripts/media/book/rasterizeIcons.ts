import type { Page } from "@playwright/test";

/** About 400 dpi at the printed size. */
const ICON_SIZE_PIXELS = 128;

/**
 * Replaces the speaker and video icons with bitmaps. Chromium embeds a bitmap once per PDF but
 * an SVG once per use, and a volume uses each icon dozens of times.
 */
export async function rasterizeIcons(browserPage: Page): Promise<void> {
  await browserPage.evaluate(async (size) => {
    for (const image of document.querySelectorAll<HTMLImageElement>(
      ".dialogue-line img, .video-marker img",
    )) {
      const canvas = Object.assign(document.createElement("canvas"), { width: size, height: size });
      canvas.getContext("2d")?.drawImage(image, 0, 0, size, size);
      image.src = canvas.toDataURL();
      await image.decode();
    }
  }, ICON_SIZE_PIXELS);
}
