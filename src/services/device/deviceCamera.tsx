import { Camera, CameraView } from "expo-camera";
import { createRef, type ReactNode } from "react";
import { type LayoutChangeEvent, Linking, Platform, StyleSheet } from "react-native";

import type { CameraFrame, CameraPreviewProps, CameraService } from "@/src/services/appServices";

/** Both default to the sensor's full resolution, which is slow. iOS accepts only named presets. */
const PICTURE_SIZE = Platform.select({ ios: "1920x1080", android: "2560x1920" });

export function createDeviceCamera(): CameraService {
  const cameraViewRef = createRef<CameraView>();
  let previewAspectRatio = 1;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    previewAspectRatio = layout.width / layout.height;
  }

  function Preview({ isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
    return (
      <CameraView
        ref={cameraViewRef}
        style={StyleSheet.absoluteFill}
        facing="back"
        pictureSize={PICTURE_SIZE}
        animateShutter={false}
        enableTorch={isTorchOn}
        onLayout={handleLayout}
        onCameraReady={onReady}
        onMountError={onError}
      />
    );
  }

  async function captureFrame(): Promise<CameraFrame> {
    // With exactly these options, neither platform writes the picture to a file.
    const picture = await cameraViewRef.current?.takePictureAsync({
      pictureRef: true,
      shutterSound: false,
    });
    if (!picture) throw new Error("captureFrame was called while Preview is not mounted");
    return { picture, previewAspectRatio, release: () => picture.release() };
  }

  return {
    getPermission: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,
    openSystemSettings: () => Linking.openSettings(),
    Preview,
    captureFrame,
  };
}
