import PQueue from "p-queue";

import type { DownloadRequest } from "@/src/storage/recordSchemas";

import {
  type DownloadFailure,
  type DownloadJob,
  type JobDependencies,
  startDownloadJob,
} from "./downloadJob";
import { getRequestKey } from "./downloadRequests";

const CONCURRENT_TRANSFER_COUNT = 4;

/** Runs at most one job per request and remembers which requests have failed. */
type JobRunner = {
  /** Does nothing if `request` is running or has failed, or if no file of `urls` is missing. */
  startJob(request: DownloadRequest, urls: string[]): void;
  abortJobsExcept(requests: DownloadRequest[]): void;
  getPartialBytes(request: DownloadRequest): number;
  getFailure(request: DownloadRequest): DownloadFailure | undefined;
  clearFailure(request: DownloadRequest): void;
  clearAllFailures(): void;
};

type Options = JobDependencies & {
  onComplete(request: DownloadRequest): void;
  /** Called when a job has completed, failed or been aborted, and writes no more files. */
  onSettled(): void;
};

export function createJobRunner({ onComplete, onSettled, ...dependencies }: Options): JobRunner {
  const transferQueue = new PQueue({ concurrency: CONCURRENT_TRANSFER_COUNT });
  const jobsByKey = new Map<string, DownloadJob>();
  const failuresByKey = new Map<string, DownloadFailure>();

  async function runJob(request: DownloadRequest, urls: string[]): Promise<void> {
    const key = getRequestKey(request);
    // A single track does not wait for a whole volume.
    const priority = request.type === "volume" ? 0 : 1;
    const job = startDownloadJob({ ...dependencies, urls, priority, transferQueue });
    jobsByKey.set(key, job);
    const failure = await job.failure;
    const isAborted = jobsByKey.get(key) !== job;
    if (!isAborted) {
      jobsByKey.delete(key);
      if (failure) failuresByKey.set(key, failure);
      else onComplete(request);
    }
    onSettled();
  }

  return {
    startJob: (request, urls) => {
      const key = getRequestKey(request);
      if (jobsByKey.has(key) || failuresByKey.has(key)) return;
      if (!urls.every(dependencies.mediaLibrary.hasFile)) void runJob(request, urls);
    },
    abortJobsExcept: (requests) => {
      const retainedKeys = requests.map(getRequestKey);
      for (const [key, job] of jobsByKey) {
        if (retainedKeys.includes(key)) continue;
        job.abort();
        jobsByKey.delete(key);
      }
    },
    getPartialBytes: (request) => jobsByKey.get(getRequestKey(request))?.getPartialBytes() ?? 0,
    getFailure: (request) => failuresByKey.get(getRequestKey(request)),
    clearFailure: (request) => failuresByKey.delete(getRequestKey(request)),
    clearAllFailures: () => failuresByKey.clear(),
  };
}
