import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/src/components/ui/AppText";
import { Artwork } from "@/src/components/ui/Artwork";
import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

const MIN_STREAK_LENGTH = 3;

type Props = { text: string; streakLength: number };

/** The mascot says how to answer, or praises several correct answers in a row. */
export function RoundTip({ text, streakLength }: Props): ReactNode {
  const { t } = useTranslation();
  const hasStreak = streakLength >= MIN_STREAK_LENGTH;
  return (
    <View style={styles.tip}>
      <Artwork name={hasStreak ? "celebratingMascot" : "readingMascot"} size={80} />
      <View style={[styles.bubble, hasStreak && styles.streakBubble]}>
        {hasStreak ? (
          <AppText variant="bodyBold">{t("games.streak", { length: streakLength })}</AppText>
        ) : (
          <Caption color={colors.text}>{text}</Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.small },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    borderRadius: radii.button,
    borderTopLeftRadius: spacing.tiny,
    backgroundColor: colors.progressTrack,
  },
  streakBubble: { backgroundColor: colors.success },
});
