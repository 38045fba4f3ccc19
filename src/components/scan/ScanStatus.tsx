import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PageButtons } from "@/src/components/page/PageButtons";
import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import type { Page } from "@/src/data/contentSchemas";
import { hasDigitalContent } from "@/src/domain/pages";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";
import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

import type { ScanPhase } from "./useScanTimeouts";

type Props = { phase: ScanPhase; matchedPages: Page[]; onOpenPage(page: Page): void };

export function ScanStatus({ phase, matchedPages, onOpenPage }: Props): ReactNode {
  const { t } = useTranslation();
  const isLimitedToVolume = useSetting("lastVolumeId") !== null;
  const updateSettings = useUpdateSettings();
  const contentPages = matchedPages.filter(hasDigitalContent);

  if (contentPages.length > 0) return <PageButtons pages={contentPages} onPress={onOpenPage} />;
  if (matchedPages.length > 0) return <Notice message={t("page.noContent")} />;
  if (phase === "paused") return null;
  if (phase === "hint") {
    return (
      <Notice icon="light" message={t("scan.hint")}>
        {isLimitedToVolume && (
          <PillButton
            icon="search"
            label={t("scan.searchAllBooks")}
            onPress={() => updateSettings({ lastVolumeId: null })}
          />
        )}
      </Notice>
    );
  }
  return (
    <View style={styles.instruction}>
      <AppText role="heading" variant="bodyBold" color={colors.onDark} isCentered>
        {t("scan.instruction")}
      </AppText>
      <View style={styles.privacy}>
        <Icon name="lock" size={12} color={colors.onDark} />
        <AppText variant="small" color={colors.onDark} style={styles.privacyText}>
          {t("scan.privacy")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: {
    alignSelf: "center",
    alignItems: "center",
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  privacy: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  privacyText: { flexShrink: 1 },
});
