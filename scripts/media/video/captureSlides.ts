import type { Page } from "@playwright/test";
import uniq from "lodash/uniq";

import type { RenderContext } from "@/scripts/media/renderJob";
import { loadDocument } from "@/scripts/media/templates/renderDocument";
import { normalizeText } from "@/scripts/sources/fieldSchemas";

const SLIDE_SIZE = { width: 1280, height: 720 };
/** 13 points on a phone that is 390 points wide. */
const MIN_LEGIBLE_FONT_SIZE = 44;

type FittedText = { text: string; fontSize: number };

/**
 * Runs in the browser. Reduces the font size of each box until its content fits. At `legibleSize`
 * a box gets the class `compact`, with which its table cells and rows of tiles may wrap.
 */
function fitBoxes(boxes: HTMLElement[], legibleSize: number): FittedText[] {
  return boxes.map((box) => {
    const elements = [box, ...box.querySelectorAll(".text, .tiles")];
    let fontSize = parseFloat(getComputedStyle(box).fontSize);
    for (; fontSize > legibleSize / 2; fontSize -= 2) {
      box.style.fontSize = `${fontSize}px`;
      box.classList.toggle("compact", fontSize <= legibleSize);
      const isTooWide = elements.some((element) => element.scrollWidth > element.clientWidth);
      if (!isTooWide && box.scrollHeight <= box.clientHeight) break;
    }
    const texts = [...box.querySelectorAll(".text")].map((element) => element.textContent);
    return { text: texts.join(" | "), fontSize };
  });
}

/** Returns a PNG image of each slide in `html`. */
export async function captureSlides(
  page: Page,
  html: string,
  reportWarning: RenderContext["reportWarning"],
): Promise<Buffer[]> {
  await page.setViewportSize(SLIDE_SIZE);
  await loadDocument(page, html);
  const fittedTexts = await page.locator(".fit").evaluateAll(fitBoxes, MIN_LEGIBLE_FONT_SIZE);
  const overflows = fittedTexts.filter(({ fontSize }) => fontSize < MIN_LEGIBLE_FONT_SIZE);
  for (const text of uniq(overflows.map((overflow) => normalizeText(overflow.text)))) {
    reportWarning(
      `slide overflows at a font size of ${MIN_LEGIBLE_FONT_SIZE} px; shorten "${text}"`,
    );
  }

  const images: Buffer[] = [];
  for (const slide of await page.locator(".slide").all()) {
    await slide.evaluate((element) => element.scrollIntoView());
    images.push(await page.screenshot());
  }
  return images;
}
