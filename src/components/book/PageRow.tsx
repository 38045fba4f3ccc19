import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { AppText, Caption } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { PressableRow } from "@/src/components/ui/ListRow";
import type { Page } from "@/src/data/contentSchemas";
import { usePalette } from "@/src/hooks/usePalette";
import { useRememberLocation } from "@/src/hooks/useSettings";
import { colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";
import { joinLabels } from "@/src/utils/text";

export function PageRow({ page }: { page: Page }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const palette = usePalette();
  const rememberLocation = useRememberLocation();
  const pageName = t("common.page", { number: page.number });
  const mediaCounts = [
    { kind: "video" as const, count: page.videoIds.length },
    { kind: "listening" as const, count: page.audioIds.length },
    { kind: "words" as const, count: page.wordIds.length },
  ].filter(({ count }) => count > 0);
  const countLabels = mediaCounts.map(({ kind, count }) => t(`common.${kind}Count`, { count }));

  function handlePress(): void {
    rememberLocation({ lastVolumeId: page.volumeId });
    navigation.navigate("PageHub", { pageId: page.id });
  }

  return (
    <PressableRow
      title={page.title ?? pageName}
      titleVariant="bodyBold"
      isTitleGerman={Boolean(page.title)}
      detailLabel={joinLabels([pageName, ...countLabels])}
      leading={
        <AppText variant="rowTitle" color={palette.dark} isCentered style={styles.number}>
          {page.number}
        </AppText>
      }
      onPress={handlePress}
    >
      <View style={styles.counts}>
        {mediaCounts.map(({ kind, count }) => (
          <View key={kind} style={styles.count}>
            <Icon name={kind} size={13} color={colors.textSecondary} />
            <Caption>{count}</Caption>
          </View>
        ))}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 54 },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.card },
  count: { flexDirection: "row", alignItems: "center", gap: 6 },
});
