import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { Mascot } from "@/src/components/ui/Mascot";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

export function PausedMessage({ onResume }: { onResume(): void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t("scan.paused"));
  return (
    <View style={styles.message}>
      <Mascot name="readingMascot" size={150} badge="pause" />
      <AppText variant="rowTitle" color={colors.onDark} isCentered>
        {t("scan.paused")}
      </AppText>
      <Button icon="camera" label={t("scan.resume")} onPress={onResume} />
    </View>
  );
}

const styles = StyleSheet.create({ message: { gap: spacing.card, padding: spacing.section } });
