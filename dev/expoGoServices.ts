import Constants from "expo-constants";

import type { AppServices } from "@/src/services/appServices";
import { createDeviceFileStore } from "@/src/services/device/deviceFileStore";
import { createDeviceNetworkMonitor } from "@/src/services/device/deviceNetworkMonitor";
import { createDeviceScreenOrientation } from "@/src/services/device/deviceScreenOrientation";
import { createDeviceScreenReader } from "@/src/services/device/deviceScreenReader";

import { createDeskCamera } from "./fakes/deskCamera";
import { createFakeCameraState } from "./fakes/fakeCamera";
import { CONTENT_SERVER_PORT } from "./ports";

/** Expo Go lacks our native module, so it has neither the recognizer nor the backup exclusion. */
export function createExpoGoServices(): AppServices {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const serverUrl = `http://${hostname}:${CONTENT_SERVER_PORT}`;
  return {
    contentBaseUrl: serverUrl,
    ...createDeskCamera(serverUrl, createFakeCameraState()),
    fileStore: createDeviceFileStore({ excludeFromBackup: () => {} }),
    networkMonitor: createDeviceNetworkMonitor(),
    screenOrientation: createDeviceScreenOrientation(),
    screenReader: createDeviceScreenReader(),
  };
}
