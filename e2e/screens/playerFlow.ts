import { type AppDriver, createLabelPattern } from "@/e2e/support/AppDriver";
import { readCues } from "@/e2e/support/course";
import { expectPlayback, setPosition } from "@/e2e/support/media";
import type { Video } from "@/src/data/contentSchemas";
import { formatSeconds } from "@/src/utils/text";

import { expireTimeouts, resetServer, delayResponses } from "./faults";
import type { ScreenFlow } from "./screenFlow";

async function pauseAtMiddleCue(app: AppDriver, track: Video) {
  const cues = readCues(track);
  const { startSec, endSec } = cues[Math.floor(cues.length / 2)];
  const positionSec = (startSec + endSec) / 2;
  await expectPlayback(app.page, track.url);
  await app.pressButtons("Pause");
  await setPosition(app.page, positionSec);
  await app.getByText(formatSeconds(positionSec)).waitFor();
}

export const playerFlow: ScreenFlow = {
  name: "player",
  states: [
    {
      name: "video-loading",
      enterState: async (app) => {
        delayResponses(app, /\.mp4$/);
        await app.launchAtLesson();
        await app.pressButtons(/^Video,/);
      },
      expectedText: "Loading",
    },
    {
      name: "video-error",
      enterState: expireTimeouts,
      expectedText: "This won’t play right now",
    },
    {
      name: "video-subtitles-error",
      enterState: async (app) => {
        await resetServer(app);
        await app.page.route("**/*.vtt", (route) => route.abort(), { times: 1 });
        await app.launchAtLesson();
        await app.pressButtons(/^Video,/);
        await pauseAtMiddleCue(app, app.lesson.video);
      },
      expectedText: /^Subtitles didn’t load/,
    },
    {
      name: "video",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await Promise.all([
          app.page.waitForEvent("requestfinished", (request) => request.url().endsWith(".vtt")),
          app.pressButtons(/^Subtitles didn’t load/),
        ]);
      },
      expectedText: "Full screen",
    },
    {
      name: "video-full-screen",
      isCapturedAtEverySize: true,
      isLandscape: true,
      enterState: (app) => app.pressButtons("Full screen"),
      expectedText: "Leave full screen",
    },
    {
      name: "track-list",
      enterState: (app) => app.pressButtons("Leave full screen", "Back", /^Listening exercises,/),
      expectedText: /Take your pick/,
    },
    {
      name: "listening-loading",
      enterState: async (app) => {
        delayResponses(app, /exercise-audio/);
        await app.pressButtons(createLabelPattern(app.lesson.audioExercise.title));
      },
      expectedText: "Loading",
    },
    {
      name: "listening-error",
      enterState: expireTimeouts,
      expectedText: "This won’t play right now",
    },
    {
      name: "listening",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await resetServer(app);
        await app.pressButtons("Retry");
        await pauseAtMiddleCue(app, app.lesson.audioExercise);
      },
      expectedText: "Play",
    },
    {
      name: "transcript",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.pressByRole("switch", /^Slow speed/);
        await app.pressByRole("switch", "Transcript");
        await app.getByText(readCues(app.lesson.audioExercise)[0].text).first().waitFor();
      },
      expectedText: "Transcript",
    },
    {
      name: "offline",
      enterState: async (app) => {
        await app.launchAtLesson({ connection: "offline" });
        await app.pressButtons(/^Video,/);
      },
      expectedText: "Download when online",
    },
    {
      name: "offline-download-requested",
      enterState: (app) => app.pressButtons(/^Download · /),
      expectedText: "Starts when you’re online",
    },
    {
      name: "download-waiting-for-wifi",
      enterState: async (app) => {
        await app.launchAtLesson({ connection: "metered" });
        await app.pressButtons(/^Video,/);
        await pauseAtMiddleCue(app, app.lesson.video);
      },
      expectedText: "Waiting for Wi-Fi",
    },
  ],
};
