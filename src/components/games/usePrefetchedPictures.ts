import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import pTimeout from "p-timeout";

import { PICTURE_CACHE_POLICY } from "@/src/components/ui/Picture";
import { useRuntime } from "@/src/hooks/useRuntime";
import type { MediaLibrary } from "@/src/services/downloads/mediaLibrary";

const PREFETCH_TIMEOUT_MS = 10_000;

type PrefetchedPictures = { status: "loading" | "ready" | "failed"; retryPrefetch(): void };

async function prefetchPictures(urls: string[], mediaLibrary: MediaLibrary): Promise<true> {
  // Android's prefetch accepts only network URLs, and a local file needs none.
  const remoteUris = urls.filter((url) => !mediaLibrary.hasFile(url)).map(mediaLibrary.resolveUri);
  if (remoteUris.length === 0) return true;
  const prefetch = Image.prefetch(remoteUris, PICTURE_CACHE_POLICY);
  if (await pTimeout(prefetch, { milliseconds: PREFETCH_TIMEOUT_MS })) return true;
  throw new Error(`Image.prefetch failed for one of ${remoteUris.join(", ")}`);
}

/** Loads the pictures at `urls` into the image cache. */
export function usePrefetchedPictures(urls: string[]): PrefetchedPictures {
  const { mediaLibrary } = useRuntime();
  const { status, refetch } = useQuery({
    queryKey: ["pictures", urls],
    queryFn: () => prefetchPictures(urls, mediaLibrary),
    gcTime: 0,
  });
  const statusNames = { pending: "loading", success: "ready", error: "failed" } as const;
  return { status: statusNames[status], retryPrefetch: () => refetch() };
}
