import { useEffect, useEffectEvent, useState } from "react";

/** Calls `onTimeout` after `delayMs`. Null cancels the timer, and a new `resetKey` restarts it. */
export function useTimeout(onTimeout: () => void, delayMs: number | null, resetKey?: string): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) return undefined;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, resetKey]);
}

/** Returns whether the component has been mounted for `delayMs`. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useTimeout(() => setHasElapsed(true), delayMs);
  return hasElapsed;
}
