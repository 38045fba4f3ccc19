import type { Page } from "@playwright/test";
import range from "lodash/range";

import { assertNoErrors } from "@/scripts/command/CommandError";

export const MAX_EXTRA_LINE_COUNT = 3;
const MAX_UNUSED_HEIGHT_MM = 20;
const MM_PER_PIXEL = 25.4 / 96;
const SPACING_STEP_COUNT = 12;

/** The values of the CSS variables that stretch a page, from the tallest layout to the shortest. */
const LAYOUTS = range(SPACING_STEP_COUNT, -1).map((step) => ({
  spacing: step / SPACING_STEP_COUNT,
  extraLineCount: Math.floor((step * MAX_EXTRA_LINE_COUNT) / SPACING_STEP_COUNT),
}));

type PageFit = {
  pageNumber: number;
  isLesson: boolean;
  /** Negative if the content overflows. */
  unusedHeightMm: number;
  excessWidthMm: number;
};

/** Gives each book page in `browserPage` the tallest layout that fits, and measures the result. */
export function fitPages(browserPage: Page): Promise<PageFit[]> {
  return browserPage.locator("[data-page-number]").evaluateAll(
    (pages, { layouts, mmPerPixel }) =>
      pages.map((page) => {
        const [body, content] = page.querySelectorAll(".page-body, .page-content");
        let unusedHeightMm = 0;
        let excessWidthMm = 0;
        for (const { spacing, extraLineCount } of layouts) {
          page.style.setProperty("--spacing", String(spacing));
          page.style.setProperty("--extra-line-count", String(extraLineCount));
          unusedHeightMm = (body.clientHeight - content.clientHeight) * mmPerPixel;
          excessWidthMm = (content.scrollWidth - content.clientWidth) * mmPerPixel;
          if (unusedHeightMm >= 0 && excessWidthMm === 0) break;
        }
        page.classList.add("fitted");
        const isLesson = page.classList.contains("lesson");
        return {
          pageNumber: Number(page.dataset.pageNumber),
          isLesson,
          unusedHeightMm,
          excessWidthMm,
        };
      }),
    { layouts: LAYOUTS, mmPerPixel: MM_PER_PIXEL },
  );
}

/** Reports each underfilled lesson page, then throws one error that lists each overflowing page. */
export function checkPageFits(fits: PageFit[], reportWarning: (message: string) => void): void {
  const overflows: string[] = [];
  for (const { pageNumber, isLesson, unusedHeightMm, excessWidthMm } of fits) {
    if (isLesson && unusedHeightMm > MAX_UNUSED_HEIGHT_MM) {
      reportWarning(
        `page ${pageNumber} has ${Math.ceil(unusedHeightMm)} mm of unused height, expected at most ${MAX_UNUSED_HEIGHT_MM} mm`,
      );
    }
    if (unusedHeightMm < 0) {
      overflows.push(`page ${pageNumber} overflows by ${Math.ceil(-unusedHeightMm)} mm`);
    }
    if (excessWidthMm > 0) {
      overflows.push(`page ${pageNumber} overflows horizontally by ${Math.ceil(excessWidthMm)} mm`);
    }
  }
  assertNoErrors(overflows);
}
