import { useObservable } from "./useObservable";
import { useRuntime } from "./useRuntime";

export function useIsOffline(): boolean {
  const { networkMonitor } = useRuntime();
  return useObservable(networkMonitor.connection, (connection) => connection === "offline");
}
