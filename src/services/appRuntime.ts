import { MutationCache, QueryClient } from "@tanstack/react-query";
import noop from "lodash/noop";

import { type ContentApi, createContentApi } from "@/src/data/contentApi";
import type { AnalyticsEvent } from "@/src/data/eventSchema";
import { createObservable, type WritableObservable } from "@/src/utils/observable";

import type { AppServices } from "./appServices";
import { createDownloadQueue, type DownloadQueue } from "./downloads/downloadQueue";
import { createMediaLibrary, type MediaLibrary } from "./downloads/mediaLibrary";
import { createFrameScanner, type FrameScanner } from "./frameScanner";
import { type ClipPlayer, createClipPlayer } from "./playback/clipPlayer";
import { settingsQuery } from "./queries";

/** The injected services and the long-lived objects that the app builds on them. */
export type AppRuntime = AppServices & {
  queryClient: QueryClient;
  contentApi: ContentApi;
  mediaLibrary: MediaLibrary;
  downloadQueue: DownloadQueue;
  clipPlayer: ClipPlayer;
  frameScanner: FrameScanner;
  /** Set when a mutation fails, unless its `meta` has `isErrorToastSuppressed`. */
  hasSaveError: WritableObservable<boolean>;
  trackEvent(event: AnalyticsEvent["event"]): void;
};

function createQueryClient(onSaveError: () => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (_error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorToastSuppressed) onSaveError();
      },
    }),
    defaultOptions: {
      // Stored data changes only through mutations, and a request must fail offline, not pause.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        gcTime: Infinity,
        structuralSharing: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const { camera, textRecognizer, fileStore, networkMonitor } = services;
  const hasSaveError = createObservable(false);
  const queryClient = createQueryClient(() => hasSaveError.setValue(true));
  const contentApi = createContentApi(services.contentBaseUrl);
  const mediaLibrary = createMediaLibrary(fileStore, contentApi);

  /** A failed event is dropped. It is never queued or retried. */
  function trackEvent(event: AnalyticsEvent["event"]): void {
    const settings = queryClient.getQueryData(settingsQuery.queryKey);
    if (!settings?.analyticsOn) return;
    contentApi.postEvent({ installId: settings.installId, event }).catch(noop);
  }

  const downloadQueue = createDownloadQueue({
    mediaLibrary,
    fileStore,
    networkMonitor,
    onComplete: ({ type }) => {
      if (type === "volume") trackEvent("volume_downloaded");
    },
  });

  return {
    ...services,
    queryClient,
    contentApi,
    mediaLibrary,
    downloadQueue,
    clipPlayer: createClipPlayer(mediaLibrary),
    frameScanner: createFrameScanner(camera, textRecognizer),
    hasSaveError,
    trackEvent,
  };
}
