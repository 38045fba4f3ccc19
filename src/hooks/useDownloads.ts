import { useMutation } from "@tanstack/react-query";
import isEqual from "lodash/isEqual";
import { useRef, useSyncExternalStore } from "react";

import type { DownloadStatus } from "@/src/services/downloads/downloadQueue";
import type { DownloadRequest } from "@/src/storage/recordSchemas";

import { useRuntime } from "./useRuntime";

export function useDownloadStatus(request: DownloadRequest): DownloadStatus {
  const { downloadQueue } = useRuntime();
  const lastStatus = useRef<DownloadStatus>(null);

  // Keeping an equal status's identity prevents a re-render for other requests' progress.
  function getStatus(): DownloadStatus {
    const status = downloadQueue.getStatus(request);
    if (!lastStatus.current || !isEqual(status, lastStatus.current)) lastStatus.current = status;
    return lastStatus.current;
  }

  return useSyncExternalStore(downloadQueue.subscribe, getStatus);
}

type DownloadActions = { startDownload(): void; removeDownload(): void };

export function useDownloadActions(request: DownloadRequest): DownloadActions {
  const { downloadQueue } = useRuntime();
  const { mutate: addRequest } = useMutation({ mutationFn: downloadQueue.addRequest });
  const { mutate: removeRequest } = useMutation({ mutationFn: downloadQueue.removeRequest });
  return {
    startDownload: () => addRequest(request),
    removeDownload: () => removeRequest(request),
  };
}
