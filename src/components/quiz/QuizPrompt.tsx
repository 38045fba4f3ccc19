import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Caption } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { FittedText } from "@/src/components/ui/FittedText";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { SpeakerButton } from "@/src/components/ui/SpeakerButton";
import type { QuizQuestion } from "@/src/data/contentSchemas";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { radii, spacing } from "@/src/theme/metrics";

const MAX_LARGE_PROMPT_LENGTH = 50;

type Props = { question: QuizQuestion };

export function TextPrompt({ question: { type, promptText, promptAudioUrl } }: Props): ReactNode {
  const { isCompact, isTablet } = useLayout();
  const isLarge = !isCompact && promptText.length <= MAX_LARGE_PROMPT_LENGTH;
  // On a phone, the tiles of a sentence need the height.
  const isStacked = isTablet || (!isCompact && type === "choice");
  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <SpeakerButton url={promptAudioUrl} />
      <View style={isStacked ? styles.stackedText : screenStyles.fill}>
        <FittedText
          role="heading"
          variant={isLarge ? "heading" : "rowTitle"}
          isCentered={isStacked}
          isGerman
        >
          {promptText}
        </FittedText>
      </View>
    </Card>
  );
}

/** Does not render the question's text, so a screen reader cannot reach it either. */
export function AudioPrompt({ question }: Props): ReactNode {
  const { t } = useTranslation();
  const { light } = usePalette();
  const { isCompact } = useLayout();
  return (
    <View style={styles.prompt}>
      <View style={[styles.circle, { backgroundColor: light, padding: isCompact ? 20 : 42 }]}>
        <SpeakerButton url={question.promptAudioUrl} size={isCompact ? 56 : 110} />
      </View>
      <Caption isCentered>{t("quiz.hearAgain")}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: "center", gap: spacing.small },
  card: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.card,
    padding: spacing.card,
  },
  row: { flexDirection: "row" },
  stackedText: { alignSelf: "stretch" },
  circle: { borderRadius: radii.round },
});
