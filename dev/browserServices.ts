import { z } from "zod";

import type { AppServices } from "@/src/services/appServices";
import { BYTES_PER_MEGABYTE } from "@/src/utils/text";

import { createBrowserFileStore } from "./fakes/browserFileStore";
import { createDeskCamera } from "./fakes/deskCamera";
import { createFakeCameraState } from "./fakes/fakeCamera";
import { createFakeDisk } from "./fakes/fakeFileStore";
import { createFakeNetworkMonitor } from "./fakes/fakeNetworkMonitor";
import { createWebcam } from "./fakes/webcam";
import { CONTENT_SERVER_PORT } from "./ports";

const urlParametersSchema = z.object({
  server: z.url().optional(),
  camera: z.enum(["desk", "device", "broken"]).default("desk"),
  permission: z.enum(["granted", "denied", "undetermined"]).default("granted"),
  connection: z.enum(["unmetered", "metered", "offline"]).default("unmetered"),
  diskMegabytes: z.coerce.number().default(2_000),
});

export function createBrowserServices(pageUrl: URL): AppServices {
  const parameters = urlParametersSchema.parse(Object.fromEntries(pageUrl.searchParams));
  const serverUrl = parameters.server ?? `http://${pageUrl.hostname}:${CONTENT_SERVER_PORT}`;
  const cameraState = {
    ...createFakeCameraState(),
    permission: parameters.permission,
    isBroken: parameters.camera === "broken",
  };
  const disk = {
    ...createFakeDisk(),
    capacityBytes: parameters.diskMegabytes * BYTES_PER_MEGABYTE,
  };

  return {
    contentBaseUrl: serverUrl,
    ...(parameters.camera === "device"
      ? createWebcam(serverUrl)
      : createDeskCamera(serverUrl, cameraState)),
    fileStore: createBrowserFileStore(disk),
    networkMonitor: createFakeNetworkMonitor(parameters.connection),
    // A browser window cannot be rotated.
    screenOrientation: { lockLandscape: async () => {}, lockPortrait: async () => {} },
    // react-native-web implements neither call.
    screenReader: { announceMessage: () => {}, moveFocus: () => {} },
  };
}
