import type { Locator, Page } from "@playwright/test";

import type { Point } from "@/src/domain/tileLayout";

const DRAG_STEP_COUNT = 12;

/** Returns the vertically centered point at `widthFraction` of `target`, once it has stopped moving. */
export async function locatePoint(target: Locator, widthFraction = 0.5): Promise<Point> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width * widthFraction, y: y + height / 2 };
}

export async function dragMouse(page: Page, start: Point, end: Point) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}
