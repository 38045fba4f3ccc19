import { waitFor } from "@testing-library/react-native";

import { createFakeDisk, createFakeFileStore } from "@/dev/fakes/fakeFileStore";
import { createFakeNetworkMonitor } from "@/dev/fakes/fakeNetworkMonitor";
import { loadCachedCatalog, updateCatalog } from "@/src/data/catalogUpdate";
import { createContentApi } from "@/src/data/contentApi";
import { createDownloadQueue } from "@/src/services/downloads/downloadQueue";
import { createMediaLibrary } from "@/src/services/downloads/mediaLibrary";

import { startFixtureServer } from "./fixtureServer";

/** 48 files. */
export const LARGE_VOLUME = { type: "volume", id: "a1-1" };
/** Four files of 2,000 bytes each, so all of them are in flight at once. */
export const SMALL_VOLUME = { type: "volume", id: "a1-2" };
export const OTHER_SMALL_VOLUME = { type: "volume", id: "a2-1" };
/** A video of `LARGE_VOLUME` and its subtitles. */
export const VIDEO = { type: "video", id: "video-1" };

const FAST_RETRY_TIMING = { firstRetryDelayMs: 1, stallTimeoutMs: 60_000 };

const stopCallbacks = [];

function stopQueues() {
  for (const stop of stopCallbacks.splice(0)) stop();
}

afterEach(stopQueues);

/** Returns the sorted base names of `paths` without their content hashes. */
export function stripHashes(paths) {
  return [...paths].map((path) => path.replace(/^.*\/|\.[a-f0-9]{8}/g, "")).sort();
}

async function startProcess(fixture, disk, queueOptions) {
  const contentApi = createContentApi(fixture.server.url);
  const fileStore = createFakeFileStore(disk);
  const downloadFile = jest.spyOn(fileStore, "downloadFile");
  const networkMonitor = createFakeNetworkMonitor();
  const mediaLibrary = createMediaLibrary(fileStore, contentApi);
  const dependencies = { mediaLibrary, fileStore, networkMonitor, onComplete: jest.fn() };
  const queue = createDownloadQueue({ ...dependencies, ...queueOptions });

  function activateCatalog(catalog) {
    stopQueues();
    stopCallbacks.push(queue.start({ catalog, isWifiOnly: true }));
  }

  function waitForStatus(request, expectedStatus) {
    return waitFor(() => expect(queue.getStatus(request)).toMatchObject(expectedStatus), {
      interval: 5,
    });
  }

  await mediaLibrary.loadFiles();
  activateCatalog((await loadCachedCatalog()) ?? (await updateCatalog(contentApi, null)));

  return {
    ...fixture,
    ...dependencies,
    disk,
    queue,
    waitForStatus,
    setConnection: networkMonitor.connection.setValue,
    listFileNames: () => stripHashes(disk.files.keys()),
    /** Lists one file name per attempt, including attempts that never reach the server. */
    listAttempts: () => stripHashes(downloadFile.mock.calls.map(([{ url }]) => url)),
    completeDownload: async (request) => {
      await queue.addRequest(request);
      await waitForStatus(request, { state: "complete" });
    },
    /** Leaves each file of `SMALL_VOLUME` half transferred. Later requests succeed. */
    stallSmallVolume: async () => {
      fixture.server.setFault({ type: "stall", requestCount: 4 });
      await queue.addRequest(SMALL_VOLUME);
      await waitForStatus(SMALL_VOLUME, { state: "downloading", receivedBytes: 4_000 });
    },
    updateContent: async () => {
      activateCatalog(await updateCatalog(contentApi, await loadCachedCatalog()));
    },
    /** Starts a new process on a copy of the disk, which the old process cannot clean up. */
    killAndRestart: () =>
      startProcess(fixture, { ...disk, files: new Map(disk.files) }, queueOptions),
  };
}

/** Runs the real download queue, without any UI, against the fixture server and a fake disk. */
export async function startDownloads(queueOptions = { timing: FAST_RETRY_TIMING }) {
  return startProcess(await startFixtureServer(), createFakeDisk(), queueOptions);
}
