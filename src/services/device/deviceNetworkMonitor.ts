import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import type { Connection, NetworkMonitor } from "@/src/services/appServices";
import { createObservable } from "@/src/utils/observable";

const UNMETERED_TYPES = ["wifi", "ethernet", "vpn"];

function classifyConnection({ isConnected, type, details }: NetInfoState): Connection {
  // `isConnected` is null while the state is unknown.
  if (isConnected === false) return "offline";
  const isUnmetered = UNMETERED_TYPES.includes(type) && !details?.isConnectionExpensive;
  return isUnmetered ? "unmetered" : "metered";
}

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google host on iOS. This must precede every other NetInfo call.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const connection = createObservable<Connection>("metered");
  NetInfo.addEventListener((state) => connection.setValue(classifyConnection(state)));

  return {
    connection,
    refreshConnection: async () => connection.setValue(classifyConnection(await NetInfo.refresh())),
  };
}
