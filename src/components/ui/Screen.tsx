import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { type Edge, SafeAreaView } from "react-native-safe-area-context";

import { PaletteContext } from "@/src/hooks/usePalette";
import { brandPalette, colors, type Palette } from "@/src/theme/colors";
import { maxWidths, spacing } from "@/src/theme/metrics";

/** For a screen above the tab bar, which applies the bottom inset itself. */
export const TAB_SCREEN_EDGES: Edge[] = ["top", "left", "right"];

type Props = { palette?: Palette; backgroundColor?: string; edges?: Edge[]; children: ReactNode };

export function Screen({
  palette = brandPalette,
  backgroundColor = colors.background,
  edges,
  children,
}: Props): ReactNode {
  return (
    <PaletteContext value={palette}>
      <SafeAreaView edges={edges} style={[screenStyles.fill, { backgroundColor }]}>
        {children}
      </SafeAreaView>
    </PaletteContext>
  );
}

/** For a dark screen. A screen stays mounted under others, so this applies only while focused. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}

type ContentProps = { maxWidth?: number; children: ReactNode };

export function ScrollContent({ maxWidth = maxWidths.content, children }: ContentProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[screenStyles.content, { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the actions that stay visible under the scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={screenStyles.footer}>{children}</View>;
}

const column = {
  width: "100%",
  maxWidth: maxWidths.content,
  alignSelf: "center",
  paddingHorizontal: spacing.screen,
} as const;

export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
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
