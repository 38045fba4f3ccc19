import { useEffect } from "react";

import { useRuntime } from "./useRuntime";

/** Makes the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useRuntime();
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
