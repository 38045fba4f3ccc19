import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { updateCatalog } from "@/src/data/catalogUpdate";
import { catalogQuery } from "@/src/services/queries";

import { useIsAppActive } from "./useAppState";
import { useRuntime } from "./useRuntime";

const UPDATE_INTERVAL_MS = 24 * 60 * 60 * 1000;
const CLOCK_POLL_INTERVAL_MS = 60 * 1000;

/** The mutation's data is true if it activated a new catalog. */
export function useCatalogUpdate(
  onProgress?: (fraction: number) => void,
): UseMutationResult<boolean, Error, void> {
  const { contentApi, queryClient } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const activeCatalog = await queryClient.ensureQueryData(catalogQuery);
      const catalog = await updateCatalog(contentApi, activeCatalog, onProgress);
      queryClient.setQueryData(catalogQuery.queryKey, catalog);
      return catalog !== activeCatalog;
    },
    // Mutations of one scope run in series.
    scope: { id: "catalogUpdate" },
    meta: { isErrorToastSuppressed: true },
  });
}

/** Checks on mount and every 24 hours. Timers stop in the background, so it compares the clock. */
export function usePeriodicCatalogUpdate(): void {
  const { mutate: checkForUpdate } = useCatalogUpdate();
  const isAppActive = useIsAppActive();
  const lastCheckTimeMs = useRef(0);

  useEffect(() => {
    function checkIfDue(): void {
      // The difference is negative after the clock has been set back.
      const elapsedMs = Math.abs(Date.now() - lastCheckTimeMs.current);
      if (!isAppActive || elapsedMs < UPDATE_INTERVAL_MS) return;
      lastCheckTimeMs.current = Date.now();
      checkForUpdate();
    }
    checkIfDue();
    const timer = setInterval(checkIfDue, CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [checkForUpdate, isAppActive]);
}
