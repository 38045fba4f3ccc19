import type { Connection, NetworkMonitor } from "@/src/services/appServices";
import { createObservable, type WritableObservable } from "@/src/utils/observable";

type FakeNetworkMonitor = NetworkMonitor & { connection: WritableObservable<Connection> };

export function createFakeNetworkMonitor(
  initialConnection: Connection = "unmetered",
): FakeNetworkMonitor {
  return { connection: createObservable(initialConnection), refreshConnection: async () => {} };
}
