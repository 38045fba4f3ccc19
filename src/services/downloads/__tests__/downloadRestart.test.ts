import { waitFor } from "@testing-library/react-native";

import { device, readStoredJson } from "@/dev/testing/fakeDevice";
import { createMediaUrl } from "@/dev/testing/fixtureCourse";
import {
  OTHER_SMALL_VOLUME,
  SMALL_VOLUME,
  startDownloads,
  VIDEO,
} from "@/dev/testing/testDownloads";

describe("a restart", () => {
  test("after a kill deletes the partial file and downloads only that file", async () => {
    const killed = await startDownloads();
    killed.server.setFault({ type: "stall", pathPattern: /m4a$/, requestCount: 1 });
    await killed.queue.addRequest(SMALL_VOLUME);
    await killed.waitForStatus(SMALL_VOLUME, { receivedBytes: 7_000 });
    await waitFor(() => expect(killed.mediaLibrary.getUsedBytes()).toBe(6_000));

    const restarted = await killed.killAndRestart();

    expect(restarted.mediaLibrary.hasFile(createMediaUrl("alarm", "m4a"))).toBe(false);
    await restarted.waitForStatus(SMALL_VOLUME, { state: "complete" });
    expect(restarted.listAttempts()).toEqual(["alarm.m4a"]);
    expect(restarted.listFileNames()).toHaveLength(4);
  });

  test("replaces a file whose size differs from mediaSizes", async () => {
    const killed = await startDownloads();
    await killed.completeDownload(VIDEO);
    const fileName = createMediaUrl("video-1", "mp4").replace("media/", "");
    killed.disk.files.set(fileName, new Uint8Array(1_999));

    const restarted = await killed.killAndRestart();

    await restarted.waitForStatus(VIDEO, { state: "complete" });
    expect(restarted.disk.files.get(fileName)).toHaveLength(2_000);
  });

  test.each(["downloadRequests", "volume:a1-2"])(
    "deletes no file if %s is corrupt",
    async (key) => {
      const killed = await startDownloads();
      await killed.completeDownload(SMALL_VOLUME);
      device.storage.set(key, "{corrupt");

      const restarted = await killed.killAndRestart();
      await new Promise(setImmediate);

      expect(restarted.listFileNames()).toHaveLength(4);
    },
  );
});

describe("after a restart with a corrupt request list", () => {
  async function restartWithCorruptList() {
    const killed = await startDownloads();
    await killed.completeDownload(SMALL_VOLUME);
    await killed.completeDownload(VIDEO);
    device.storage.set("downloadRequests", "{corrupt");
    return killed.killAndRestart();
  }

  test("addRequest keeps the downloaded volume and track", async () => {
    const downloads = await restartWithCorruptList();

    await downloads.completeDownload(OTHER_SMALL_VOLUME);

    expect(downloads.listFileNames()).toHaveLength(10);
    expect(readStoredJson("downloadRequests")).toEqual([VIDEO, SMALL_VOLUME, OTHER_SMALL_VOLUME]);
  });

  test("removeRequest deletes only the files of its request", async () => {
    const downloads = await restartWithCorruptList();

    await downloads.queue.removeRequest(SMALL_VOLUME);

    expect(downloads.listFileNames()).toEqual(["video-1.mp4", "video-1.vtt"]);
    expect(readStoredJson("downloadRequests")).toEqual([VIDEO]);
  });
});
