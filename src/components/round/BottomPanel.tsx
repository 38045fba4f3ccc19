import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EntranceAnimation } from "@/src/components/ui/EntranceAnimation";
import { InputGuard } from "@/src/components/ui/InputGuard";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { useLayout } from "@/src/hooks/useLayout";
import { maxWidths, radii, spacing } from "@/src/theme/metrics";

type Props = { backgroundColor: string; actions: ReactNode; children: ReactNode };

/** Slides up under a round. `children` form its message row. */
export function BottomPanel({ backgroundColor, actions, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  return (
    <EntranceAnimation
      from={{ y: 160, opacity: 1 }}
      style={[styles.panel, { backgroundColor, paddingBottom: insets.bottom }]}
    >
      <InputGuard style={[screenStyles.column, styles.content, isWide && styles.wideContent]}>
        <View style={[styles.message, isWide && styles.wideMessage]}>{children}</View>
        <View style={isWide && screenStyles.fill}>{actions}</View>
      </InputGuard>
    </EntranceAnimation>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { gap: 10, paddingVertical: 14 },
  wideContent: {
    maxWidth: maxWidths.wide,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.section,
    paddingVertical: spacing.section,
  },
  message: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  wideMessage: { flex: 2 },
});
