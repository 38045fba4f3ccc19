import { expect } from "@playwright/test";

import { formatWord } from "@/src/domain/words";

import { readCues } from "./support/course";
import { test } from "./support/fixtures";
import { expectPlayback, setPosition } from "./support/media";

/** The fake file store's URI scheme, which excludes the browser's HTTP cache as the source. */
const LOCAL_FILE_SCHEME = "blob:";

test("a downloaded volume plays a word card and a video with the server stopped", async ({
  app,
  page,
  server,
}) => {
  const { volume, words, video } = app.lesson;
  await app.launchAtContents();
  await app.pressButtons(`Download ${volume.code}`);
  await expect(app.getByText(/^Downloaded · /)).toBeVisible();

  await server.stop();
  await expect(fetch(`${server.url}/manifest.json`)).rejects.toThrow();
  await app.launchAtLesson({ connection: "offline" });

  await app.pressButtons(/^Words,/, `Open card: ${formatWord(words[0])}`);
  await expectPlayback(page, LOCAL_FILE_SCHEME);
  await expect(page.locator("img:visible")).not.toHaveJSProperty("naturalWidth", 0);

  await app.pressButtons("Back", "Back", /^Video,/);
  const videoUri = String(await page.locator("video[src]").getAttribute("src"));
  expect(videoUri).toContain(LOCAL_FILE_SCHEME);
  await expectPlayback(page, videoUri);

  const [, cue] = readCues(video);
  await app.pressButtons("Pause");
  await setPosition(page, cue.startSec);
  await expect(app.getByText(cue.text)).toBeVisible();
});
