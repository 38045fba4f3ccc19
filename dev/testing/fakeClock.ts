import { act } from "@testing-library/react-native";

/** The fake server and p-queue schedule their work through these functions, so they stay real. */
export function startFakeClock(options = {}) {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"], ...options });
}

export function advanceClock(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for real I/O. Unlike `waitFor`, it does not advance the fake clock. */
export async function waitUntil(predicate) {
  while (!predicate()) await new Promise(setImmediate);
}
