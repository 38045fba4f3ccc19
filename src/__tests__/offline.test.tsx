import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { pressControls, pressItem } from "@/dev/testing/practiceActions";
import { recordRequests } from "@/dev/testing/requestRecorder";
import { downloadVolume, openSettings } from "@/dev/testing/settingsActions";
import { launchApp } from "@/dev/testing/testApp";
import { stripHashes } from "@/dev/testing/testDownloads";
import { findControl, findPlayingPlayer, openPage, pressControl } from "@/dev/testing/userActions";

function listPictureUris() {
  return screen.UNSAFE_getAllByType(Image).flatMap(({ props }) => props.source.uri ?? []);
}

function waitForManifestRequests({ requests }, requestCount) {
  return waitFor(() =>
    expect(requests.filter(({ path }) => path === "/manifest.json")).toHaveLength(requestCount),
  );
}

/** Waits for the first download's manifest request and for that of the check on launch. */
async function launchAndFinishCheck() {
  const app = await launchApp();
  await waitForManifestRequests(app.server, 2);
  return app;
}

test("acceptance 10: a word card and a video of a downloaded volume play in airplane mode", async () => {
  const app = await launchApp();
  await openSettings();
  await downloadVolume("A1.1");
  await app.server.stop();
  app.setConnection("offline");
  await app.relaunch();
  await openPage(4);

  await pressControls([/^Words, /, "Open card: der Rucksack"]);
  await findPlayingPlayer(/^file:.*backpack\.\w+\.m4a$/);
  expect(new Set(listPictureUris().map((uri) => new URL(uri).protocol))).toEqual(
    new Set(["file:"]),
  );

  await pressControls(["Back", "Back", /^Video, /]);
  await findPlayingPlayer(/^file:.*video-1\.\w+\.mp4$/);
  expect(await screen.findByText("Hallo, Jonas!")).toBeOnTheScreen();
});

test("acceptance 12: a relaunch shows the content of a newer manifest version", async () => {
  const app = await launchAndFinishCheck();
  const { words, pages } = app.course.volumes[0].content;
  words.push({ ...words[0], id: "pen", lemma: "Füller" });
  pages[3].wordIds.push("pen");
  app.publishVersion(2);

  await app.relaunch();
  await openPage(4);
  await pressItem("Words");

  expect(await findControl("Open card: der Füller")).toBeOnTheScreen();
});

test("a launch with a cached catalog shows the tabs while the manifest request is pending", async () => {
  const app = await launchAndFinishCheck();
  app.server.setFault({ type: "slow", delayMs: 600_000 });

  const { httpRequests } = await recordRequests(async () => {
    await app.relaunch();
    await waitForManifestRequests(app.server, 3);
  });

  const manifestRequests = httpRequests.filter(({ url }) => url.endsWith("/manifest.json"));
  expect(manifestRequests).toMatchObject([{ isPending: true }]);
});

test("a video requested from its offline screen downloads alone when the network returns", async () => {
  const app = await launchApp();
  app.setConnection("offline");
  await openPage(4);
  await pressItem("Video");
  await screen.findByText("Download when online");
  await pressControl("Download · 2 kB");
  await screen.findByText("Starts when you’re online");

  app.setConnection("unmetered");

  await findControl("Delete download of ein, eine, ein");
  expect(stripHashes(app.disk.files.keys())).toEqual(["video-1.mp4", "video-1.vtt"]);
});
