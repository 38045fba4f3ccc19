import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";
import { spacing } from "@/src/theme/metrics";

type Props = { prompt: ReactNode; children: ReactNode };

/** Stacks a round's prompt and answers, or puts them side by side on a tablet in landscape. */
export function PromptAndAnswers({ prompt, children }: Props): ReactNode {
  const { isWide } = useLayout();
  return (
    <View style={[styles.body, isWide && styles.wideBody]}>
      <View style={isWide ? styles.column : styles.prompt}>{prompt}</View>
      <View style={isWide ? styles.column : styles.answers}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.card },
  wideBody: { flexDirection: "row", gap: spacing.section },
  prompt: { flexGrow: 1, justifyContent: "center" },
  answers: { gap: spacing.gap },
  column: { flex: 1, justifyContent: "center", gap: spacing.gap },
});
