import { waitFor } from "@testing-library/react-native";

import { readStoredJson } from "@/dev/testing/fakeDevice";
import { createMediaUrl } from "@/dev/testing/fixtureCourse";
import { LARGE_VOLUME, SMALL_VOLUME, startDownloads, VIDEO } from "@/dev/testing/testDownloads";

test("resolves a URL to the server before its download and to the local file after it", async () => {
  const { mediaLibrary, server, completeDownload } = await startDownloads();
  const url = createMediaUrl("video-1", "mp4");
  expect(mediaLibrary.resolveUri(url)).toBe(`${server.url}/${url}`);

  await completeDownload(VIDEO);

  expect(mediaLibrary.resolveUri(url)).toBe(`file:///${url}`);
});

test.each([
  [VIDEO, ["video-1.mp4", "video-1.vtt"]],
  [{ type: "audioExercise", id: "track-2" }, ["track-2.m4a", "track-2.vtt"]],
  [SMALL_VOLUME, ["a1-2-m1.webp", "a1-2.webp", "alarm.m4a", "alarm.webp"]],
])("downloads exactly the files of %j", async (request, expectedFileNames) => {
  const downloads = await startDownloads();

  await downloads.completeDownload(request);

  expect(downloads.listFileNames()).toEqual(expectedFileNames);
  expect(downloads.onComplete.mock.calls).toEqual([[request]]);
});

test("a repeated request transfers each file once", async () => {
  const downloads = await startDownloads();

  await Promise.all([downloads.completeDownload(VIDEO), downloads.completeDownload(VIDEO)]);

  expect(downloads.listAttempts()).toEqual(["video-1.mp4", "video-1.vtt"]);
  expect(readStoredJson("downloadRequests")).toEqual([VIDEO]);
});

describe("removing a request", () => {
  test("keeps the files that another request covers", async () => {
    const downloads = await startDownloads();
    await downloads.completeDownload(VIDEO);
    await downloads.completeDownload(LARGE_VOLUME);

    await downloads.queue.removeRequest(LARGE_VOLUME);

    expect(downloads.listFileNames()).toEqual(["video-1.mp4", "video-1.vtt"]);
  });

  test.each(["removeRequest", "removeAllRequests"])(
    "%s aborts the files in flight and deletes them",
    async (methodName) => {
      const downloads = await startDownloads();
      await downloads.stallSmallVolume();

      await downloads.queue[methodName](SMALL_VOLUME);

      await waitFor(() => expect(downloads.listFileNames()).toEqual([]));
      await downloads.waitForStatus(SMALL_VOLUME, { state: "idle", receivedBytes: 0 });
      expect(readStoredJson("downloadRequests")).toEqual([]);
      expect(downloads.listAttempts()).toHaveLength(4);
      expect(downloads.onComplete).not.toHaveBeenCalled();
    },
  );

  test("deletes a file whose move ends after the other transfers were aborted", async () => {
    const { fileStore, queue, server, listFileNames } = await startDownloads();
    const { moveFile } = fileStore;
    const pendingMove = new Promise((resolvePendingMove) => {
      fileStore.moveFile = (...fileNames) =>
        new Promise((resolve) => resolvePendingMove(() => moveFile(...fileNames).then(resolve)));
    });
    server.setFault({ type: "stall", pathPattern: /mp4$/ });
    await queue.addRequest(VIDEO);
    const finishMove = await pendingMove;
    await queue.removeRequest(VIDEO);
    await waitFor(() => expect(listFileNames()).toHaveLength(1));

    await finishMove();

    await waitFor(() => expect(listFileNames()).toEqual([]));
  });

  test("does not discard the same request made again during the deletion", async () => {
    const { queue, completeDownload, waitForStatus } = await startDownloads();
    await completeDownload(SMALL_VOLUME);

    await Promise.all([queue.removeRequest(SMALL_VOLUME), queue.addRequest(SMALL_VOLUME)]);

    expect(readStoredJson("downloadRequests")).toEqual([SMALL_VOLUME]);
    await waitForStatus(SMALL_VOLUME, { state: "complete" });
  });
});

describe("a connection change", () => {
  test.each([
    ["metered", "waitingForWifi"],
    ["offline", "waitingForConnection"],
  ])("to %s pauses a download until Wi-Fi returns", async (connection, expectedState) => {
    const downloads = await startDownloads();
    await downloads.stallSmallVolume();

    downloads.setConnection(connection);
    await waitFor(() => expect(downloads.listFileNames()).toEqual([]));
    expect(downloads.queue.getStatus(SMALL_VOLUME).state).toBe(expectedState);
    expect(downloads.listAttempts()).toHaveLength(4);

    downloads.setConnection("unmetered");
    await downloads.waitForStatus(SMALL_VOLUME, { state: "complete" });
  });

  test("uses none of the three retries", async () => {
    const { server, queue, setConnection, waitForStatus, listAttempts } = await startDownloads();
    server.setFault({ type: "stall", pathPattern: /m4a$/ });
    await queue.addRequest(SMALL_VOLUME);
    for (let pauseCount = 0; pauseCount < 5; pauseCount += 1) {
      setConnection("unmetered");
      await waitForStatus(SMALL_VOLUME, { state: "downloading", receivedBytes: 7_000 });
      setConnection("metered");
    }

    server.setFault({ type: "status", statusCode: 500, pathPattern: /m4a$/, requestCount: 3 });
    setConnection("unmetered");

    await waitForStatus(SMALL_VOLUME, { state: "complete" });
    expect(listAttempts().filter((fileName) => fileName === "alarm.m4a")).toHaveLength(9);
  });

  test("that the system does not report is detected before the next file", async () => {
    const downloads = await startDownloads();
    downloads.networkMonitor.refreshConnection = async () => {
      if (downloads.mediaLibrary.getUsedBytes() > 0) downloads.setConnection("metered");
    };

    await downloads.queue.addRequest(LARGE_VOLUME);

    await downloads.waitForStatus(LARGE_VOLUME, { state: "waitingForWifi" });
    expect(downloads.listAttempts()).toHaveLength(4);
  });
});

describe("a content update of a downloaded volume", () => {
  async function publishWordChange(changes) {
    const downloads = await startDownloads();
    await downloads.completeDownload(SMALL_VOLUME);
    Object.assign(downloads.course.volumes[1].content.words[0], changes);
    downloads.publishVersion(2);
    downloads.server.requests.length = 0;
    await downloads.updateContent();
    await downloads.waitForStatus(SMALL_VOLUME, { state: "complete" });
    const transfers = downloads.server.requests.filter(({ byteCount }) => byteCount > 0);
    return { ...downloads, transferredPaths: transfers.map(({ path }) => path) };
  }

  test("that corrects one translation transfers one volume's JSON and no media", async () => {
    const downloads = await publishWordChange({ translations: { en: "alarm clock" } });

    expect(downloads.transferredPaths).toEqual(["/manifest.json", "/volumes/a1-2/content.json"]);
    expect(downloads.listAttempts()).toHaveLength(4);
  });

  test("that replaces one clip does not call onComplete again", async () => {
    const { onComplete } = await publishWordChange({ audioUrl: "media/alarm.0000aaaa.m4a" });

    expect(onComplete).toHaveBeenCalledTimes(1);
  });

  test("that replaces one clip downloads exactly that clip and deletes the old one", async () => {
    const audioUrl = "media/alarm.0000aaaa.m4a";

    const { transferredPaths, disk } = await publishWordChange({ audioUrl });

    expect(transferredPaths).toEqual([
      "/manifest.json",
      "/volumes/a1-2/content.json",
      "/media/alarm.0000aaaa.m4a",
    ]);
    const clipFileNames = [...disk.files.keys()].filter((fileName) => fileName.includes(".m4a"));
    expect(clipFileNames).toEqual(["alarm.0000aaaa.m4a"]);
  });
});
