import { writeFile } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";

import { renderPageImage } from "@/dev/server/renderPageImage";
import { getBookPath } from "@/scripts/sources/mediaPaths";
import { formatWord } from "@/src/domain/words";

import { createLaunchOptions } from "./support/browser";
import { SOURCE_DIRECTORY } from "./support/directories";
import { test } from "./support/fixtures";

// One JPEG is a valid MJPEG stream. Chromium opens the file when the page requests the camera.
const CAMERA_STREAM_PATH = path.resolve("artifacts/camera.mjpeg");

test.use({
  permissions: ["camera"],
  launchOptions: createLaunchOptions([
    "--use-fake-ui-for-media-stream",
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${CAMERA_STREAM_PATH}`,
  ]),
});

test("a page image passes through the camera and Tesseract to that page's Words", async ({
  app,
}) => {
  const { volume, page, words } = app.lesson;
  const pdfPath = getBookPath(path.join(SOURCE_DIRECTORY, volume.id));
  const image = await renderPageImage({ pdfPath, pageNumber: page.number, heightPx: 1440 });
  await writeFile(CAMERA_STREAM_PATH, image);

  await app.launchApp({ camera: "device" });
  await app.pressButtons(/^Words,/);

  await expect(app.getByRole("heading", `Words · Page ${page.number}`)).toBeVisible();
  await expect(app.getByRole("button", /^Open card: /)).toHaveCount(words.length);
  for (const word of words) {
    await expect(app.getByRole("button", `Open card: ${formatWord(word)}`)).toBeVisible();
  }
});
