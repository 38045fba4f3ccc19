import { waitFor } from "@testing-library/react-native";

import { startFakeClock } from "@/dev/testing/fakeClock";
import { device } from "@/dev/testing/fakeDevice";
import { startFixtureServer } from "@/dev/testing/fixtureServer";
import { createAppRuntime } from "@/src/services/appRuntime";
import { settingsQuery } from "@/src/services/queries";

test("a failed event is neither stored nor retried", async () => {
  const { server } = await startFixtureServer();
  const { queryClient, trackEvent } = createAppRuntime({ contentBaseUrl: server.url });
  await queryClient.ensureQueryData(settingsQuery);
  startFakeClock({ advanceTimers: true });
  server.setFault({ type: "status", statusCode: 500, requestCount: 1 });
  trackEvent("page_scanned");
  await waitFor(() => expect(server.requests).toHaveLength(1));

  await jest.advanceTimersByTimeAsync(24 * 60 * 60 * 1000);
  jest.useRealTimers();
  trackEvent("page_entered");

  await waitFor(() => expect(server.requests.at(-1).statusCode).toBe(204));
  expect(server.requests).toHaveLength(2);
  expect(server.events.map(({ event }) => event)).toEqual(["page_entered"]);
  expect([...device.storage.keys()]).toEqual(["schemaVersion", "settings"]);
});
