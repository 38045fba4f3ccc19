import { expect } from "@playwright/test";

import { formatWord } from "@/src/domain/words";

import { createLabelPattern } from "./support/AppDriver";
import { test } from "./support/fixtures";
import { expectPlayback } from "./support/media";
import { dragMouse, locatePoint } from "./support/mouse";

test.beforeEach(async ({ app }) => {
  await app.launchAtLesson();
  await app.pressButtons(/^Words,/);
});

test("a tap on a word plays its recording", async ({ app, page }) => {
  const [, word] = app.lesson.words;

  await app.pressButtons(createLabelPattern(formatWord(word)));

  await expectPlayback(page, word.audioUrl);
});

test("a swipe moves to the next card and back", async ({ app, page }) => {
  const { words } = app.lesson;
  const [firstHeading, secondHeading] = words.map((word) =>
    app.getByRole("heading", formatWord(word)),
  );
  await app.pressButtons(`Open card: ${formatWord(words[0])}`);

  await dragMouse(page, await locatePoint(firstHeading, 0.9), await locatePoint(firstHeading, 0.1));
  await expect(app.getByRole("heading", `2 of ${words.length}`)).toBeVisible();
  await expectPlayback(page, words[1].audioUrl);

  await dragMouse(
    page,
    await locatePoint(secondHeading, 0.1),
    await locatePoint(secondHeading, 0.9),
  );
  await expect(firstHeading).toBeVisible();
});
