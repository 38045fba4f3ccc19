import { excludeFromBackup, recognizeText } from "./modules/text-recognizer";
import { registerApp } from "./src/registerApp";
import { validateContentUrl } from "./src/services/contentUrl";
import { createDeviceCamera } from "./src/services/device/deviceCamera";
import { createDeviceFileStore } from "./src/services/device/deviceFileStore";
import { createDeviceNetworkMonitor } from "./src/services/device/deviceNetworkMonitor";
import { createDeviceScreenOrientation } from "./src/services/device/deviceScreenOrientation";
import { createDeviceScreenReader } from "./src/services/device/deviceScreenReader";

registerApp({
  contentBaseUrl: validateContentUrl(process.env.EXPO_PUBLIC_CONTENT_URL, process.env.NODE_ENV),
  camera: createDeviceCamera(),
  textRecognizer: { recognizeText },
  fileStore: createDeviceFileStore({ excludeFromBackup }),
  networkMonitor: createDeviceNetworkMonitor(),
  screenOrientation: createDeviceScreenOrientation(),
  screenReader: createDeviceScreenReader(),
});
