import { waitFor } from "@testing-library/react-native";

import { startFakeClock, waitUntil } from "@/dev/testing/fakeClock";
import { device, readStoredJson } from "@/dev/testing/fakeDevice";
import {
  LARGE_VOLUME,
  OTHER_SMALL_VOLUME,
  SMALL_VOLUME,
  startDownloads,
  VIDEO,
} from "@/dev/testing/testDownloads";

const RESERVED_BYTES = 10_000_000;
const CLIP_ERROR = { type: "status", statusCode: 500, pathPattern: /m4a$/ };

function countClipAttempts(downloads) {
  return downloads.listAttempts().filter((fileName) => fileName === "alarm.m4a").length;
}

describe("a server fault", () => {
  async function expectVideoFailure(downloads) {
    await downloads.waitForStatus(VIDEO, { state: "failed", receivedBytes: 0 });
    expect(downloads.listFileNames()).toEqual([]);
    expect(readStoredJson("downloadRequests")).toEqual([VIDEO]);
    expect(downloads.onComplete).not.toHaveBeenCalled();
  }

  test.each([
    { type: "status", statusCode: 500 },
    { type: "status", statusCode: 404 },
    { type: "captivePortal" },
    { type: "truncate" },
  ])("%j fails the download, keeps the request and leaves no file", async (fault) => {
    const downloads = await startDownloads();
    downloads.server.setFault(fault);

    await downloads.queue.addRequest(VIDEO);

    await expectVideoFailure(downloads);
  });

  test.each([{ type: "slow", delayMs: 60_000 }, { type: "stall" }])(
    "%j fails the download at stallTimeoutMs",
    async (fault) => {
      const timing = { firstRetryDelayMs: 1, stallTimeoutMs: 60 };
      const downloads = await startDownloads({ timing });
      downloads.server.setFault(fault);

      await downloads.queue.addRequest(VIDEO);

      await expectVideoFailure(downloads);
    },
  );

  test("that stalls each file once is followed by a successful retry after stallTimeoutMs", async () => {
    const { server, queue, waitForStatus } = await startDownloads();
    server.setFault({ type: "stall", requestCount: 4 });
    startFakeClock();
    await queue.addRequest(SMALL_VOLUME);
    await waitUntil(() => queue.getStatus(SMALL_VOLUME).receivedBytes === 4_000);

    await jest.advanceTimersByTimeAsync(60_000);

    await waitForStatus(SMALL_VOLUME, { state: "complete" });
  });

  test("that refuses the connection fails the download", async () => {
    const downloads = await startDownloads();
    await downloads.server.stop();

    await downloads.queue.addRequest(VIDEO);

    await expectVideoFailure(downloads);
  });
});

describe("retries", () => {
  test("end after exactly three", async () => {
    const downloads = await startDownloads();
    downloads.server.setFault(CLIP_ERROR);

    await downloads.queue.addRequest(SMALL_VOLUME);

    await downloads.waitForStatus(SMALL_VOLUME, { state: "failed" });
    expect(countClipAttempts(downloads)).toBe(4);
  });

  test("are available again when a failed request is repeated", async () => {
    const downloads = await startDownloads();
    downloads.server.setFault({ ...CLIP_ERROR, requestCount: 7 });
    await downloads.queue.addRequest(SMALL_VOLUME);
    await downloads.waitForStatus(SMALL_VOLUME, { state: "failed" });

    await downloads.completeDownload(SMALL_VOLUME);

    expect(countClipAttempts(downloads)).toBe(8);
  });

  test("back off by 1, 2 and 4 seconds by default", async () => {
    const { fileStore, queue } = await startDownloads({});
    const attemptTimesMs = [];
    fileStore.downloadFile.mockImplementation(async ({ url }) => {
      if (url.endsWith(".mp4")) attemptTimesMs.push(Date.now());
      throw new Error("Connection reset");
    });
    startFakeClock({ now: 0 });

    await queue.addRequest(VIDEO);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(attemptTimesMs).toEqual([0, 1_000, 3_000, 7_000]);
  });
});

test("a transfer is aborted 20 seconds after its last progress, not after its start", async () => {
  const { fileStore, queue } = await startDownloads({});
  fileStore.downloadFile.mockReturnValue(new Promise(() => {}));
  startFakeClock();
  await queue.addRequest(VIDEO);
  await jest.advanceTimersByTimeAsync(15_000);
  const [{ signal, onProgress }] = fileStore.downloadFile.mock.calls[0];

  onProgress(100);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(signal.aborted).toBe(true);
});

describe("low disk space", () => {
  test("reports the shortfall before any transfer", async () => {
    const downloads = await startDownloads();
    downloads.disk.capacityBytes = RESERVED_BYTES + 7_999;

    await downloads.queue.addRequest(SMALL_VOLUME);

    await downloads.waitForStatus(SMALL_VOLUME, { state: "noSpace", shortfallBytes: 1 });
    expect(downloads.listAttempts()).toEqual([]);
  });

  test("stops the second of two volumes that fit only one at a time", async () => {
    const { disk, queue, waitForStatus } = await startDownloads();
    disk.capacityBytes = RESERVED_BYTES + queue.getStatus(LARGE_VOLUME).totalBytes;

    await Promise.all([queue.addRequest(SMALL_VOLUME), queue.addRequest(LARGE_VOLUME)]);

    await waitForStatus(SMALL_VOLUME, { state: "complete" });
    await waitForStatus(LARGE_VOLUME, { state: "noSpace" });
  });

  test("is not reported for a network error while partial files occupy the disk", async () => {
    const downloads = await startDownloads();
    downloads.disk.capacityBytes = RESERVED_BYTES + 8_000;
    downloads.server.setFault({ type: "stall" });
    downloads.fileStore.downloadFile.mockImplementationOnce(async () => {
      await downloads.waitForStatus(SMALL_VOLUME, { receivedBytes: 3_000 });
      throw new Error("Connection reset");
    });

    await downloads.queue.addRequest(SMALL_VOLUME);

    await downloads.waitForStatus(SMALL_VOLUME, { state: "downloading", receivedBytes: 4_000 });
  });

  test("during a download stops it without a retry and leaves no partial file", async () => {
    const downloads = await startDownloads();
    await downloads.completeDownload(OTHER_SMALL_VOLUME);
    downloads.fileStore.downloadFile.mockClear();
    await downloads.queue.addRequest(VIDEO);

    downloads.disk.capacityBytes = 8_050;

    await downloads.waitForStatus(VIDEO, { state: "noSpace", receivedBytes: 0 });
    expect(downloads.listAttempts()).toEqual(["video-1.mp4", "video-1.vtt"]);
    expect(downloads.fileStore.getFreeBytes()).toBe(50);
    expect(downloads.queue.getStatus(OTHER_SMALL_VOLUME).state).toBe("complete");
  });

  test("does not prevent deleting all media, including a killed process's partial files", async () => {
    const killed = await startDownloads();
    await killed.completeDownload(OTHER_SMALL_VOLUME);
    await killed.stallSmallVolume();
    device.storage.set("downloadRequests", "{corrupt");
    device.failingWritePattern = /./;
    const restarted = await killed.killAndRestart();
    await waitFor(() => expect(restarted.mediaLibrary.getUsedBytes()).toBe(12_000));

    await expect(restarted.queue.removeAllRequests()).rejects.toThrow("No space left");

    expect(restarted.listFileNames()).toEqual([]);
  });
});
