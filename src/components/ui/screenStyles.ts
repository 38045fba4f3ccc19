import { StyleSheet } from "react-native";

import { maxWidths, spacing } from "@/src/theme/metrics";

const column = {
  width: "100%",
  maxWidth: maxWidths.content,
  alignSelf: "center",
  paddingHorizontal: spacing.screen,
} as const;

export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column,
  content: {
    ...column,
    flexGrow: 1,
    gap: spacing.gap,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.card,
  },
  footer: { ...column, gap: 10, paddingTop: spacing.small, paddingBottom: spacing.card },
});
