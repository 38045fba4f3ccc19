import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Dimensions } from "react-native";

import type { ScreenOrientationService } from "@/src/services/appServices";
import { isTabletSize } from "@/src/theme/metrics";

async function lockPhoneOrientation(orientationLock: OrientationLock): Promise<void> {
  if (!isTabletSize(Dimensions.get("screen"))) await lockAsync(orientationLock);
}

export function createDeviceScreenOrientation(): ScreenOrientationService {
  return {
    lockLandscape: () => lockPhoneOrientation(OrientationLock.LANDSCAPE),
    lockPortrait: () => lockPhoneOrientation(OrientationLock.PORTRAIT_UP),
  };
}
