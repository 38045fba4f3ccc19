import { renderHook } from "@testing-library/react-native";

import { advanceClock, startFakeClock, waitUntil } from "@/dev/testing/fakeClock";
import { startTestRuntime } from "@/dev/testing/testRuntime";
import { setAppState } from "@/dev/testing/userActions";
import { usePeriodicCatalogUpdate } from "@/src/hooks/useCatalogUpdate";

const HOUR_MS = 60 * 60 * 1000;

/** Mounts the hook against a server on which every check fails. */
async function startPeriodicUpdate() {
  const { server, runtime, wrapper } = await startTestRuntime();
  server.setFault({ type: "status", statusCode: 500 });
  startFakeClock();

  async function countChecks() {
    await advanceClock(0);
    await waitUntil(() => runtime.queryClient.isMutating() === 0);
    return server.requests.filter(({ path }) => path === "/manifest.json").length;
  }

  renderHook(usePeriodicCatalogUpdate, { wrapper });
  await countChecks();
  return { countChecks };
}

test("checks on launch and repeats a failed check only after 24 hours", async () => {
  const { countChecks } = await startPeriodicUpdate();

  await advanceClock(24 * HOUR_MS - 1);
  expect(await countChecks()).toBe(1);
  await advanceClock(1);
  expect(await countChecks()).toBe(2);
});

test.each([
  [23, 1],
  [24, 2],
  [-24, 2],
])(
  "a return to the foreground after the clock moved by %i hours makes the check count %i",
  async (hourCount, expectedCheckCount) => {
    const { countChecks } = await startPeriodicUpdate();
    setAppState("background");
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);

    setAppState("active");

    expect(await countChecks()).toBe(expectedCheckCount);
  },
);
