import type { ReactNode } from "react";
import { View } from "react-native";

import { screenStyles } from "./screenStyles";

/** Holds the actions that stay visible under the scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={screenStyles.footer}>{children}</View>;
}
