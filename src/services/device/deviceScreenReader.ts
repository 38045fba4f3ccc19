import { AccessibilityInfo } from "react-native";

import type { ScreenReaderService } from "@/src/services/appServices";

export function createDeviceScreenReader(): ScreenReaderService {
  return {
    // Without `queue`, iOS cuts off the previous announcement.
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus"),
  };
}
