import axios from "axios";

import type { TextBox } from "@/src/domain/pageMatching";
import type { AppServices } from "@/src/services/appServices";
import { createDeviceCamera } from "@/src/services/device/deviceCamera";

/** The real expo-camera in a browser, with the fake server's Tesseract as its recognizer. */
export function createWebcam(serverUrl: string): Pick<AppServices, "camera" | "textRecognizer"> {
  const camera = createDeviceCamera();
  return {
    camera: {
      ...camera,
      // In a browser the picture is a data URL, which needs no release.
      captureFrame: async () => ({ ...(await camera.captureFrame()), release: () => {} }),
      openSystemSettings: async () => alert("Allow the camera in the browser's site settings."),
    },
    textRecognizer: {
      recognizeText: async ({ picture }) => {
        if (!("uri" in picture)) throw new Error("frame.picture has no uri");
        const response = await axios.post<TextBox[]>(`${serverUrl}/dev/recognize`, {
          image: picture.uri,
        });
        return response.data;
      },
    },
  };
}
