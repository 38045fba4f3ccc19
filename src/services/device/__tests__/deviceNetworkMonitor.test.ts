import NetInfo from "@react-native-community/netinfo";

import { createDeviceNetworkMonitor } from "@/src/services/device/deviceNetworkMonitor";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

test("disables the reachability request before the first subscription", () => {
  createDeviceNetworkMonitor();

  const { calls, invocationCallOrder } = NetInfo.configure.mock;
  expect(calls.map(([options]) => options.reachabilityShouldRun())).toEqual([false]);
  expect(invocationCallOrder[0]).toBeLessThan(NetInfo.addEventListener.mock.invocationCallOrder[0]);
});

test.each([
  ["wifi", true, { isConnectionExpensive: false }, "unmetered"],
  ["ethernet", true, { isConnectionExpensive: false }, "unmetered"],
  ["vpn", true, { isConnectionExpensive: false }, "unmetered"],
  ["wifi", true, { isConnectionExpensive: true }, "metered"],
  ["cellular", true, { isConnectionExpensive: false }, "metered"],
  ["unknown", null, null, "metered"],
  ["none", false, null, "offline"],
])("classifies type %s, isConnected %s, %j as %s", (type, isConnected, details, expected) => {
  const { connection } = createDeviceNetworkMonitor();
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  // Without the reachability request, iOS always reports `isInternetReachable` as false.
  listener({ type, isConnected, details, isInternetReachable: false });

  expect(connection.getValue()).toBe(expected);
});

test("refreshConnection reads a change that has no event", async () => {
  const { connection, refreshConnection } = createDeviceNetworkMonitor();
  NetInfo.refresh.mockResolvedValueOnce({ type: "wifi", isConnected: true, details: {} });

  await refreshConnection();

  expect(connection.getValue()).toBe("unmetered");
});
