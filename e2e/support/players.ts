import { type AppDriver, createLabelPattern } from "./AppDriver";
import { expectPlayback } from "./media";

/** Starts on the lesson's Page Hub. */
export async function playVideo(app: AppDriver) {
  await app.pressButtons(/^Video,/);
  await expectPlayback(app.page, app.lesson.video.url);
}

/** Starts on the lesson's Page Hub. */
export async function playAudioExercise(app: AppDriver) {
  const { title, url } = app.lesson.audioExercise;
  await app.pressButtons(/^Listening exercises,/, createLabelPattern(title));
  await expectPlayback(app.page, url);
}
