import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SectionLabel } from "@/src/components/ui/AppText";
import { EntranceAnimation } from "@/src/components/ui/EntranceAnimation";
import { InputGuard } from "@/src/components/ui/InputGuard";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useInitialFocus } from "@/src/hooks/useInitialFocus";
import { useLayout } from "@/src/hooks/useLayout";
import { maxWidths, spacing } from "@/src/theme/metrics";

/** The tip and the footer take this height in turn, so the tiles stay still after an answer. */
const FOOTER_HEIGHT = 150;

type Props = {
  instruction: string;
  /** Shown until there is a `footer`, except on a small phone. */
  tip?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

export function RoundLayout({ instruction, tip, footer, children }: Props): ReactNode {
  const { isCompact, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const instructionRef = useInitialFocus();
  const footerHeight = footer && !isCompact ? FOOTER_HEIGHT : 0;
  return (
    <InputGuard style={screenStyles.fill}>
      <EntranceAnimation from={{ x: 32 }} style={screenStyles.fill}>
        <ScrollContent maxWidth={isWide ? maxWidths.wide : maxWidths.content}>
          <SectionLabel ref={instructionRef} isCentered>
            {instruction}
          </SectionLabel>
          {children}
          {tip && !footer && !isCompact && <View style={styles.tip}>{tip}</View>}
        </ScrollContent>
      </EntranceAnimation>
      <View style={[styles.footer, { minHeight: footerHeight + insets.bottom }]}>{footer}</View>
    </InputGuard>
  );
}

const styles = StyleSheet.create({
  tip: { minHeight: FOOTER_HEIGHT - spacing.gap, justifyContent: "center" },
  footer: { justifyContent: "flex-end" },
});
