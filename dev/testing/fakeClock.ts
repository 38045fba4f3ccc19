/** The fake server and p-queue schedule their work through these functions, so they stay real. */
export function startFakeClock(options = {}) {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"], ...options });
}
