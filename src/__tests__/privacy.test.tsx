import { screen, waitFor } from "@testing-library/react-native";
import uniq from "lodash/uniq";

import { device, readStoredJson } from "@/dev/testing/fakeDevice";
import { createFixtureCourse } from "@/dev/testing/fixtureCourse";
import { answerRound, pressControls, pressItem } from "@/dev/testing/practiceActions";
import { recordRequests } from "@/dev/testing/requestRecorder";
import { downloadVolume, openSettings } from "@/dev/testing/settingsActions";
import { installApp, launchApp } from "@/dev/testing/testApp";
import {
  findControl,
  findPlayingPlayer,
  openPage,
  openTab,
  pressControl,
} from "@/dev/testing/userActions";

const STATISTICS_SWITCH = /^Anonymous usage statistics/;

/** Module 1 has one word and one question, so a game and a quiz take one round each. */
function createShortCourse() {
  const course = createFixtureCourse();
  const [module] = course.volumes[0].content.modules;
  Object.assign(module, { wordIds: ["backpack"], quizQuestionIds: ["question-1"] });
  return course;
}

/** Starts on Scan and ends on Settings. */
async function visitEveryFeature(app) {
  app.holdPages("a1-1-p4");
  await pressItem("Video");
  app.holdPages();
  await findPlayingPlayer(/video-1/);
  await pressControls(["Back", "Back"]);

  await openPage(5);
  await pressItem("Listening exercise");
  await findPlayingPlayer(/track-3/);
  await pressControls(["Back", /^Words, /, "Open card: schreiben"]);
  await findPlayingPlayer(/write/);
  await pressControls(["Back", "Back", "Practise this module", /^der die das, /]);
  await answerRound("der");
  await screen.findByText("1 of 1 correct");
  await pressControls(["Back", /^Quiz · /, "Start"]);
  await answerRound("Ich heiße Mila.");
  await screen.findByText("1 of 1 correct");
  await pressControls(["Back", "Back", "Back"]);

  await openTab("Book");
  await openSettings();
  await pressControls(["About Buchfink", "Back"]);
  await downloadVolume("A1.2");
}

function listEventNames(server) {
  return server.events.map(({ event }) => event);
}

test("every request goes to the content server, and an event has only installId and event", async () => {
  const app = await installApp(createShortCourse());

  const { httpRequests, imageUrls, usedGlobalNames } = await recordRequests(async () => {
    await app.launch();
    await visitEveryFeature(app);
    await waitFor(() => expect(listEventNames(app.server)).toContain("volume_downloaded"));
  });

  const listOrigins = (urls) => uniq(urls.map((url) => new URL(url).origin));
  expect(listOrigins(httpRequests.map(({ url }) => url))).toEqual([app.server.url]);
  expect(listOrigins(imageUrls)).toEqual([app.server.url]);
  expect(usedGlobalNames).toEqual([]);
  const { installId } = readStoredJson("settings");
  expect(httpRequests.filter(({ body }) => body).map(({ body }) => JSON.parse(body))).toEqual([
    { installId, event: "app_opened" },
    { installId, event: "page_scanned" },
    { installId, event: "video_played" },
    { installId, event: "page_entered" },
    { installId, event: "audio_played" },
    { installId, event: "game_finished" },
    { installId, event: "quiz_finished" },
    { installId, event: "volume_downloaded" },
  ]);
  const urlsAndHeaders = JSON.stringify(httpRequests.map(({ url, headers }) => [url, headers]));
  expect(urlsAndHeaders).not.toContain(installId);
});

test("no event is sent once statistics are off, also after a relaunch", async () => {
  const app = await launchApp(createShortCourse());
  await waitFor(() => expect(listEventNames(app.server)).toEqual(["app_opened"]));
  await openSettings();

  const { httpRequests } = await recordRequests(async () => {
    await pressControl(STATISTICS_SWITCH, "switch");
    await pressControl("Back");
    await openTab("Scan");
    await visitEveryFeature(app);
    await app.relaunch();
    await openSettings();
  });

  expect(uniq(httpRequests.map(({ method }) => method))).toEqual(["GET"]);
  expect(await findControl(STATISTICS_SWITCH, "switch")).not.toBeChecked();
});

test("statistics switched off on a full disk stop at once and are stored by the next write", async () => {
  const { server } = await launchApp();
  await openSettings();
  device.failingWritePattern = /settings/;
  await pressControl(STATISTICS_SWITCH, "switch");
  await screen.findByText(/^That couldn’t be saved/);
  await downloadVolume("A1.2");

  device.failingWritePattern = null;
  await pressControl("Download on Wi-Fi only", "switch");

  await waitFor(() => expect(readStoredJson("settings").wifiOnly).toBe(false));
  expect(readStoredJson("settings").analyticsOn).toBe(false);
  expect(listEventNames(server)).toEqual(["app_opened"]);
});
