import { expect } from "@playwright/test";

import { joinLabels } from "@/src/utils/text";

import { PHONE_VIEWPORT } from "./support/browser";
import { readCues } from "./support/course";
import { test } from "./support/fixtures";
import {
  expectPlayback,
  expectPosition,
  readMediaState,
  readPositionSec,
  setPosition,
} from "./support/media";
import { dragMouse, locatePoint } from "./support/mouse";
import { playAudioExercise, playVideo } from "./support/players";

const PLAYERS = [
  { trackType: "video", playTrack: playVideo },
  { trackType: "audioExercise", playTrack: playAudioExercise },
] as const;

test.beforeEach(({ app }) => app.launchAtLesson());

for (const { trackType, playTrack } of PLAYERS) {
  test(`${trackType}: advances, pauses and resumes`, async ({ app, page }) => {
    await playTrack(app);

    await app.pressButtons("Pause");
    const { paused, currentTime } = await readMediaState(page);
    expect(paused).toBe(true);

    await app.pressButtons("Play");
    await expectPlayback(page, app.lesson[trackType].url, currentTime);
    await expect(page.getByRole("timer")).not.toHaveText("0:00");
  });

  test(`${trackType}: seeks with the skip buttons`, async ({ app, page }) => {
    await playTrack(app);
    await app.pressButtons("Pause");
    await setPosition(page, 8);
    await expect(page.getByRole("timer")).toHaveText("0:08");

    await app.pressButtons("Forward 5 seconds");
    await expectPosition(page, 13);
    await app.pressButtons("Back 5 seconds", "Back 5 seconds");
    await expectPosition(page, 3);
  });

  test(`${trackType}: continues from where the slider was dragged to`, async ({ app, page }) => {
    const { url, durationSec } = app.lesson[trackType];
    await playTrack(app);
    await app.pressButtons("Pause");

    const slider = app.getByRole("slider", "Position");
    await dragMouse(page, await locatePoint(slider, 0.1), await locatePoint(slider, 0.5));
    await expectPosition(page, durationSec / 2, 1.5);

    await app.pressButtons("Play");
    await expectPlayback(page, url, await readPositionSec(page));
  });
}

test("subtitles follow the video", async ({ app, page }) => {
  const [, secondCue, thirdCue] = readCues(app.lesson.video);
  await playVideo(app);
  await app.pressButtons("Pause");

  for (const cue of [secondCue, thirdCue]) {
    await setPosition(page, cue.startSec);
    await expect(app.getByText(cue.text)).toBeVisible();
  }
});

test("full screen fills the display and keeps playback and subtitles", async ({ app, page }) => {
  const { video } = app.lesson;
  const [, cue] = readCues(video);
  await playVideo(app);

  await app.pressButtons("Full screen");
  await expect.poll(() => page.locator("video").boundingBox()).toMatchObject(PHONE_VIEWPORT);
  await expectPlayback(page, video.url, await readPositionSec(page));

  await app.pressButtons("Show controls", "Pause");
  await setPosition(page, cue.startSec);
  await expect(app.getByText(cue.text)).toBeVisible();

  await app.pressButtons("Leave full screen");
  await expect(app.getByRole("heading", video.title)).toBeVisible();
  await expectPosition(page, cue.startSec);
});

test("the listening exercise plays at 0.75× and returns to normal speed", async ({ app, page }) => {
  await playAudioExercise(app);

  await app.pressByRole("switch", /^Slow speed/);
  await expectPlayback(page, app.lesson.audioExercise.url, await readPositionSec(page));
  expect(await readMediaState(page)).toMatchObject({ playbackRate: 0.75 });

  await app.pressByRole("switch", /^Slow speed/);
  await expect.poll(() => readMediaState(page)).toMatchObject({ playbackRate: 1 });
});

test("a transcript line seeks to its start", async ({ app, page }) => {
  const { speaker, text, startSec } = readCues(app.lesson.audioExercise).at(-1)!;
  await playAudioExercise(app);
  await app.pressButtons("Pause");

  await app.pressByRole("switch", "Transcript");
  await app
    .getByRole("button", joinLabels([speaker, text]))
    .last()
    .click();

  await expectPosition(page, startSec, 0.05);
});
