import { useState } from "react";

import { useTimeout } from "@/src/hooks/useTimeout";

const HINT_DELAY_MS = 8_000;
const PAUSE_DELAY_MS = 60_000;

export type ScanPhase = "scanning" | "hint" | "paused";

type ScanTimeouts = { phase: ScanPhase; resumeScanning(): void };

/** Moves from scanning to the hint to a pause. A change of either parameter starts again. */
export function useScanTimeouts(isVisible: boolean, activityKey: string): ScanTimeouts {
  const resetKey = `${isVisible}:${activityKey}`;
  const [phase, setPhase] = useState<ScanPhase>("scanning");
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setPhase("scanning");
  }

  const isRunning = isVisible && phase !== "paused";
  useTimeout(() => setPhase("hint"), isRunning ? HINT_DELAY_MS : null, resetKey);
  useTimeout(() => setPhase("paused"), isRunning ? PAUSE_DELAY_MS : null, resetKey);

  return { phase, resumeScanning: () => setPhase("scanning") };
}
