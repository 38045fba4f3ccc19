import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from "react";

import type { TextBox } from "@/src/domain/pageMatching";
import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
  TextRecognizer,
} from "@/src/services/appServices";

const FRAME_SIZE = { width: 1080, height: 1440 };

/** A test or the desk changes these while the app runs. */
export type FakeCameraState = {
  permission: CameraPermission["status"];
  /** The user's answer to the system's prompt. */
  promptAnswer: CameraPermission["status"];
  isBroken: boolean;
  /** The text under the camera. */
  textBoxes: TextBox[];
};

export type FakeCamera = { camera: CameraService; textRecognizer: TextRecognizer };

export function createFakeCameraState(): FakeCameraState {
  return { permission: "granted", promptAnswer: "granted", isBroken: false, textBoxes: [] };
}

/** `Scene` is what the preview shows. */
export function createFakeCamera(state: FakeCameraState, Scene: ComponentType): FakeCamera {
  function Preview({ onReady, onError }: CameraPreviewProps): ReactNode {
    const reportMount = useEffectEvent(state.isBroken ? onError : onReady);
    useEffect(() => reportMount(), []);
    return <Scene />;
  }

  async function getPermission(): Promise<CameraPermission> {
    return { status: state.permission, canAskAgain: state.permission !== "denied" };
  }

  return {
    camera: {
      getPermission,
      requestPermission: () => {
        state.permission = state.promptAnswer;
        return getPermission();
      },
      // As if the user allowed the camera there. The app notices on its return to the foreground.
      openSystemSettings: async () => {
        state.permission = "granted";
      },
      Preview,
      captureFrame: async () => ({
        picture: FRAME_SIZE,
        previewAspectRatio: FRAME_SIZE.width / FRAME_SIZE.height,
        release: () => {},
      }),
    },
    textRecognizer: { recognizeText: async () => state.textBoxes },
  };
}
