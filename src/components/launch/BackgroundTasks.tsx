import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAppStateListener } from "@/src/hooks/useAppState";
import { useCatalog } from "@/src/hooks/useCatalog";
import { usePeriodicCatalogUpdate } from "@/src/hooks/useCatalogUpdate";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useSetting } from "@/src/hooks/useSettings";

/** Runs the work that belongs to no screen. As a leaf, its state changes re-render nothing else. */
export function BackgroundTasks(): null {
  const { clipPlayer, downloadQueue, networkMonitor, trackEvent } = useRuntime();
  const catalog = useCatalog();
  const isWifiOnly = useSetting("wifiOnly");

  usePeriodicCatalogUpdate();
  useEffect(() => trackEvent("app_opened"), [trackEvent]);
  useEffect(
    () => downloadQueue.start({ catalog, isWifiOnly }),
    [downloadQueue, catalog, isWifiOnly],
  );
  useAppStateListener((isActive) => {
    focusManager.setFocused(isActive);
    if (isActive) void networkMonitor.refreshConnection();
    // Also on return, because the system resumes a clip that it interrupted.
    if (clipPlayer.currentClip.getValue()?.status !== "failed") clipPlayer.stopClip();
  });

  return null;
}
