import { useSyncExternalStore } from "react";

import type { MediaLibrary } from "@/src/services/downloads/mediaLibrary";

import { useRuntime } from "./useRuntime";

/** Re-renders only when a download or a deletion changes the result of `select`. */
export function useMediaLibrary<Selection extends string | number | boolean>(
  select: (mediaLibrary: MediaLibrary) => Selection,
): Selection {
  const { downloadQueue, mediaLibrary } = useRuntime();
  return useSyncExternalStore(downloadQueue.subscribe, () => select(mediaLibrary));
}
