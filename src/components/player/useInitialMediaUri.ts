import { useState } from "react";

import { useRuntime } from "@/src/hooks/useRuntime";

/** Resolves `url` once, so that a download that finishes does not restart the player. */
export function useInitialMediaUri(url: string): string {
  const { mediaLibrary } = useRuntime();
  const [uri] = useState(() => mediaLibrary.resolveUri(url));
  return uri;
}
