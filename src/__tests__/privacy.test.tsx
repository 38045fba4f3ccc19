import { renderHook, screen, waitFor } from "@testing-library/react-native";
import once from "lodash/once";
import uniq from "lodash/uniq";

import { device, readStoredJson } from "@/dev/testing/fakeDevice";
import { createFixtureCourse } from "@/dev/testing/fixtureCourse";
import { answerRound, openGameGrid, pressControls, pressItem } from "@/dev/testing/practiceActions";
import { recordRequests } from "@/dev/testing/requestRecorder";
import { downloadVolume, openSettings } from "@/dev/testing/settingsActions";
import { installApp, launchApp } from "@/dev/testing/testApp";
import { startTestRuntime } from "@/dev/testing/testRuntime";
import {
  findControl,
  findPlayingPlayer,
  openPage,
  openTab,
  pressControl,
} from "@/dev/testing/userActions";
import { useUpdateSettings } from "@/src/hooks/useSettings";

const STATISTICS_SWITCH = /^Anonymous usage statistics/;

/** Module 1 has one word and one question, so a game and a quiz take one round each. */
function createShortCourse() {
  const course = createFixtureCourse();
  const [module] = course.volumes[0].content.modules;
  Object.assign(module, { wordIds: ["backpack"], quizQuestionIds: ["question-1"] });
  return course;
}

/** Starts on Scan and ends on Settings. */
async function triggerEveryEvent(app) {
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

/** Visits the screens that `triggerEveryEvent` omits. None sends an event. Starts on Settings. */
async function visitRemainingScreens() {
  await pressControls(["About Buchfink", "Licences", "Back", "Back", "Back"]);
  await openTab("Book");
  await pressControls([/^A1.1, Hallo!/, /^Thema 1/]);

  await openGameGrid("Thema 2");
  for (const [gameName, optionName] of [
    ["Find the picture", /^Picture: /],
    ["Find the word", /^(der|die|das) \w+$/],
    ["Listen carefully", /^Picture: /],
    ["Memory", /^Card 1, /],
    ["Letters", /^\w$/],
  ]) {
    await pressItem(gameName);
    await pressControls([optionName, "Close", "Leave"]);
  }
}

function listEventNames(server) {
  return server.events.map(({ event }) => event);
}

describe("during a visit of every screen", () => {
  // The tests share one visit, because it takes several seconds.
  const recordVisit = once(async () => {
    const app = await installApp(createShortCourse());
    const recording = await recordRequests(async () => {
      await app.launch();
      await triggerEveryEvent(app);
      await waitFor(() => expect(listEventNames(app.server)).toContain("volume_downloaded"));
      await visitRemainingScreens();
    });
    const { installId } = readStoredJson("settings");
    return { ...recording, serverUrl: app.server.url, installId };
  });

  test("every request goes to the content server", async () => {
    const { httpRequests, imageUrls, usedGlobalNames, serverUrl } = await recordVisit();

    const listOrigins = (urls) => uniq(urls.map((url) => new URL(url).origin));
    expect(listOrigins(httpRequests.map(({ url }) => url))).toEqual([serverUrl]);
    expect(listOrigins(imageUrls)).toEqual([serverUrl]);
    expect(usedGlobalNames).toEqual([]);
  });

  test("an event has only installId and event", async () => {
    const { httpRequests, installId } = await recordVisit();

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
  });

  test("no URL or header contains installId", async () => {
    const { httpRequests, installId } = await recordVisit();

    const urlsAndHeaders = JSON.stringify(httpRequests.map(({ url, headers }) => [url, headers]));
    expect(urlsAndHeaders).not.toContain(installId);
  });
});

test("no event is sent once statistics are off, also after a relaunch", async () => {
  const app = await launchApp(createShortCourse());
  await waitFor(() => expect(listEventNames(app.server)).toEqual(["app_opened"]));
  await openSettings();

  const { httpRequests } = await recordRequests(async () => {
    await pressControl(STATISTICS_SWITCH, "switch");
    await pressControl("Back");
    await openTab("Scan");
    await triggerEveryEvent(app);
    await app.relaunch();
    await openSettings();
  });

  expect(uniq(httpRequests.map(({ method }) => method))).toEqual(["GET"]);
  expect(await findControl(STATISTICS_SWITCH, "switch")).not.toBeChecked();
});

describe("statistics switched off on a full disk", () => {
  async function switchStatisticsOff() {
    const { server, runtime, wrapper } = await startTestRuntime();
    const { result } = renderHook(useUpdateSettings, { wrapper });
    device.failingWritePattern = /settings/;
    result.current({ analyticsOn: false });
    await waitFor(() => expect(runtime.hasSaveError.getValue()).toBe(true));
    return { server, runtime, updateSettings: result.current };
  }

  test("stop at once", async () => {
    const { server, runtime } = await switchStatisticsOff();

    runtime.trackEvent("page_entered");
    await runtime.contentApi.fetchManifest();

    expect(server.requests.map(({ path }) => path)).toEqual(["/manifest.json"]);
  });

  test("are stored as off by the next write", async () => {
    const { updateSettings } = await switchStatisticsOff();
    device.failingWritePattern = null;

    updateSettings({ wifiOnly: false });

    await waitFor(() =>
      expect(readStoredJson("settings")).toMatchObject({ wifiOnly: false, analyticsOn: false }),
    );
  });
});
