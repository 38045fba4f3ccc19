import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { startFakeClock } from "@/dev/testing/fakeClock";
import { setAppState } from "@/dev/testing/userActions";
import { usePeriodicCatalogUpdate } from "@/src/hooks/useCatalogUpdate";
import { RuntimeContext } from "@/src/hooks/useRuntime";
import { createAppRuntime } from "@/src/services/appRuntime";

const HOUR_MS = 60 * 60 * 1000;

function advanceClock(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the hook with a network on which every manifest request fails, and returns its spy. */
async function startPeriodicUpdate() {
  startFakeClock();
  const runtime = createAppRuntime({});
  const fetchManifest = jest.spyOn(runtime.contentApi, "fetchManifest");
  fetchManifest.mockRejectedValue(new Error("Network Error"));
  renderHook(usePeriodicCatalogUpdate, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={runtime.queryClient}>
        <RuntimeContext value={runtime}>{children}</RuntimeContext>
      </QueryClientProvider>
    ),
  });
  await advanceClock(0);
  return fetchManifest;
}

test("checks on launch and repeats a failed check only after 24 hours", async () => {
  const fetchManifest = await startPeriodicUpdate();

  await advanceClock(24 * HOUR_MS - 1);
  expect(fetchManifest).toHaveBeenCalledTimes(1);
  await advanceClock(1);
  expect(fetchManifest).toHaveBeenCalledTimes(2);
});

test.each([
  [23, 1],
  [24, 2],
  [-24, 2],
])(
  "a return to the foreground after the clock moved by %i hours makes the check count %i",
  async (hourCount, expectedCheckCount) => {
    const fetchManifest = await startPeriodicUpdate();
    setAppState("background");
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);

    setAppState("active");
    await advanceClock(0);

    expect(fetchManifest).toHaveBeenCalledTimes(expectedCheckCount);
  },
);
