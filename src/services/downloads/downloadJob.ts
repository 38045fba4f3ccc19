import debounce from "lodash/debounce";
import sum from "lodash/sum";
import type PQueue from "p-queue";
import pRetry from "p-retry";

import type { FileStore } from "@/src/services/appServices";

import type { MediaLibrary } from "./mediaLibrary";

const RETRY_COUNT = 3;

/** Stays free, so that results can still be saved after a download. */
const RESERVED_BYTES = 10_000_000;

export type DownloadTiming = { firstRetryDelayMs: number; stallTimeoutMs: number };

export type DownloadFailure = { state: "failed" } | { state: "noSpace"; shortfallBytes: number };

export type DownloadJob = {
  /** Resolves to null on success. It never rejects. */
  failure: Promise<DownloadFailure | null>;
  /** The bytes of the files that are being transferred. */
  getPartialBytes(): number;
  abort(): void;
};

type Options = {
  urls: string[];
  priority: number;
  transferQueue: PQueue;
  mediaLibrary: MediaLibrary;
  fileStore: FileStore;
  timing: DownloadTiming;
  onProgress(): void;
};

/** Downloads the missing files of `urls`. The first file that exhausts its retries ends the job. */
export function startDownloadJob(options: Options): DownloadJob {
  const { urls, priority, transferQueue, mediaLibrary, fileStore, timing, onProgress } = options;
  const receivedBytesByTransfer = new Map<AbortController, number>();
  // A flag, not a signal: p-queue and p-retry call `throwIfAborted`, which React Native lacks.
  let isAborted = false;

  function abort(): void {
    isAborted = true;
    for (const controller of receivedBytesByTransfer.keys()) controller.abort();
  }

  function getShortfallBytes(): number {
    const missingUrls = urls.filter((url) => !mediaLibrary.hasFile(url));
    const missingBytes = sum(missingUrls.map(mediaLibrary.getExpectedSize));
    return missingBytes + RESERVED_BYTES - fileStore.getFreeBytes();
  }

  async function transferFile(url: string): Promise<void> {
    if (isAborted || mediaLibrary.hasFile(url)) return;
    const controller = new AbortController();
    const restartStallTimer = debounce(() => controller.abort(), timing.stallTimeoutMs);

    function handleProgress(receivedBytes: number): void {
      if (!receivedBytesByTransfer.has(controller)) return;
      receivedBytesByTransfer.set(controller, receivedBytes);
      restartStallTimer();
      onProgress();
    }

    receivedBytesByTransfer.set(controller, 0);
    restartStallTimer();
    try {
      await mediaLibrary.downloadFile(url, {
        signal: controller.signal,
        onProgress: handleProgress,
      });
    } finally {
      restartStallTimer.cancel();
      receivedBytesByTransfer.delete(controller);
      onProgress();
    }
  }

  function transferWithRetries(url: string): Promise<void> {
    return pRetry(() => transferFile(url), {
      retries: RETRY_COUNT,
      minTimeout: timing.firstRetryDelayMs,
      shouldRetry: () => !isAborted && getShortfallBytes() <= 0,
    });
  }

  // A full disk has no error code, so the free space classifies a failure.
  function classifyFailure(): DownloadFailure {
    const shortfallBytes = getShortfallBytes();
    return shortfallBytes > 0 ? { state: "noSpace", shortfallBytes } : { state: "failed" };
  }

  async function transferFiles(): Promise<DownloadFailure | null> {
    if (getShortfallBytes() > 0) return classifyFailure();
    try {
      const transfers = urls.map((url) => () => transferWithRetries(url));
      await transferQueue.addAll(transfers, { priority });
      return null;
    } catch {
      abort();
      return classifyFailure();
    }
  }

  return {
    failure: transferFiles(),
    getPartialBytes: () => sum([...receivedBytesByTransfer.values()]),
    abort,
  };
}
