import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SectionLabel } from "@/src/components/ui/AppText";
import { Entrance } from "@/src/components/ui/Entrance";
import { screenStyles, ScrollContent } from "@/src/components/ui/Screen";
import { useLayout } from "@/src/hooks/useLayout";
import { maxWidths, spacing } from "@/src/theme/metrics";

import { InputGuard } from "./InputGuard";

/** About the height of the feedback panel, so that the tiles stay still when it appears. */
const FOOTER_HEIGHT = 150;

type Props = {
  instruction: string;
  /** The feedback panel, or what precedes it. Omitted by a game that never has one. */
  footer?: ReactNode;
  children: ReactNode;
};

export function RoundLayout({ instruction, footer, children }: Props): ReactNode {
  const { isCompact, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const reservedHeight = footer === undefined || isCompact ? 0 : FOOTER_HEIGHT;
  return (
    <InputGuard style={screenStyles.fill}>
      <Entrance from={{ x: 32 }} style={screenStyles.fill}>
        <ScrollContent maxWidth={isWide ? maxWidths.wide : maxWidths.content}>
          <SectionLabel isCentered>{instruction}</SectionLabel>
          {children}
        </ScrollContent>
      </Entrance>
      <View style={[styles.footer, { minHeight: reservedHeight + insets.bottom }]}>{footer}</View>
    </InputGuard>
  );
}

/** Stacks a round's prompt and answers, or puts them side by side on a tablet in landscape. */
export function PromptAndAnswers({
  prompt,
  children,
}: {
  prompt: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { isWide } = useLayout();
  return (
    <View style={[styles.body, isWide && styles.wideBody]}>
      <View style={isWide ? styles.column : styles.prompt}>{prompt}</View>
      <View style={isWide ? styles.column : styles.answers}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: "flex-end" },
  body: { flexGrow: 1, gap: spacing.card },
  wideBody: { flexDirection: "row", gap: spacing.section },
  prompt: { flexGrow: 1, justifyContent: "center" },
  answers: { gap: spacing.gap },
  column: { flex: 1, justifyContent: "center", gap: spacing.gap },
});
