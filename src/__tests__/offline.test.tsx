import { screen } from "@testing-library/react-native";

import { pressItem } from "@/dev/testing/practiceActions";
import { recordRequests } from "@/dev/testing/requestRecorder";
import { launchAndFinishCheck, launchApp, waitForManifestRequests } from "@/dev/testing/testApp";
import { stripHashes } from "@/dev/testing/testDownloads";
import { findControl, openPage, pressControl } from "@/dev/testing/userActions";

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
