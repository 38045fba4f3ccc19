import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { IconButton } from "@/src/components/ui/IconButton";
import { getFilledColors, NEUTRAL_COLORS } from "@/src/components/ui/RaisedPressable";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useAutoplayClip } from "@/src/hooks/useClip";
import { useLayout } from "@/src/hooks/useLayout";
import { colors, successPalette } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { BottomPanel } from "./BottomPanel";
import { OutcomeBadge } from "./OutcomeBadge";

const APPEARANCES = {
  correct: {
    background: colors.successLight,
    text: colors.text,
    button: getFilledColors(successPalette),
  },
  wrong: { background: colors.text, text: colors.onDark, button: NEUTRAL_COLORS },
};

type Props = {
  isCorrect: boolean;
  /** The correct answer, in German. */
  answer: string;
  answerColor?: string;
  /** Played when the panel appears. */
  answerAudioUrl?: string;
  onContinue(): void;
};

export function FeedbackPanel({
  isCorrect,
  answer,
  answerColor,
  answerAudioUrl,
  onContinue,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const outcome = isCorrect ? "correct" : "wrong";
  const appearance = APPEARANCES[outcome];
  const { playClip } = useAutoplayClip(answerAudioUrl);
  useAnnouncement(t(`games.${outcome}Announcement`, { answer }));
  useEffect(() => void impactAsync(ImpactFeedbackStyle.Light), []);

  return (
    <BottomPanel
      backgroundColor={appearance.background}
      actions={
        <Button
          label={t("common.continue")}
          raisedColors={appearance.button}
          onPress={onContinue}
        />
      }
    >
      {!hasLargeText && (
        <OutcomeBadge outcome={outcome} size={44} style={!isCorrect && styles.wrongBadge} />
      )}
      <View style={styles.texts}>
        <AppText role="alert" variant="rowTitle" color={appearance.text} isGerman={isCorrect}>
          {t(`games.${outcome}`)}
        </AppText>
        <View style={!isCorrect && styles.answerOnDark}>
          <AppText variant="rowTitle" color={answerColor} isGerman>
            {answer}
          </AppText>
        </View>
      </View>
      {answerAudioUrl !== undefined && (
        <IconButton
          icon="speaker"
          label={t("games.hearAnswer")}
          color={appearance.text}
          onPress={playClip}
        />
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  wrongBadge: { backgroundColor: colors.highlight },
  texts: { flex: 1, alignItems: "flex-start" },
  answerOnDark: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 2,
    marginTop: 2,
    borderRadius: spacing.gap,
    backgroundColor: colors.surface,
  },
});
