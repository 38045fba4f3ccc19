import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function CardDivider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: "0 1px 3px rgba(35, 33, 58, 0.08)",
  },
  divider: { height: 1, marginHorizontal: spacing.card, backgroundColor: colors.progressTrack },
});
