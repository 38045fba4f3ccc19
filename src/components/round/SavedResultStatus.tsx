import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { isNewBest } from "@/src/domain/progress";
import { useProgress, useSaveResult } from "@/src/hooks/useProgress";
import { useRuntime } from "@/src/hooks/useRuntime";
import { isGameResult, type Result } from "@/src/storage/recordSchemas";
import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

/** Stores `result`, and shows that it is a new best or that it could not be stored. */
export function SavedResultStatus({ result }: { result: Result }): ReactNode {
  const { t } = useTranslation();
  const { trackEvent } = useRuntime();
  const progress = useProgress();
  const { hasFailed, retrySave } = useSaveResult(result);
  useEffect(
    () => trackEvent(isGameResult(result) ? "game_finished" : "quiz_finished"),
    [result, trackEvent],
  );

  if (hasFailed) {
    return (
      <Notice message={t("games.saveFailed")}>
        <PillButton label={t("games.saveAgain")} onPress={retrySave} />
      </Notice>
    );
  }
  if (!isNewBest(progress, result)) return null;
  return (
    <View style={styles.badge}>
      <Icon name="trophy" size={14} />
      <AppText variant="captionBold">{t("games.newBest")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.successLight,
  },
});
