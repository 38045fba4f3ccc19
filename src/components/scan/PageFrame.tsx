import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/src/theme/colors";
import { maxWidths, radii, spacing } from "@/src/theme/metrics";

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

/** Four corners that show where to hold the page. */
export function PageFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.area}>
      <View style={styles.frame}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: spacing.section,
    paddingTop: spacing.screen,
    paddingBottom: spacing.small,
    pointerEvents: "box-none",
  },
  frame: {
    flex: 1,
    justifyContent: "center",
    width: "100%",
    maxWidth: maxWidths.narrow,
    pointerEvents: "box-none",
  },
  corner: {
    position: "absolute",
    width: 56,
    height: 56,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: radii.sheet,
    borderColor: colors.onDark,
    pointerEvents: "none",
  },
});
