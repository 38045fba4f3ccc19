import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/src/components/ui/AppText";
import { FittedText } from "@/src/components/ui/FittedText";
import { LightStatusBar } from "@/src/components/ui/LightStatusBar";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import type { PageLocation } from "@/src/data/catalog";
import type { Page } from "@/src/data/contentSchemas";
import { findAdjacentPages } from "@/src/domain/pages";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";
import { joinDetails } from "@/src/utils/text";

type Props = { location: PageLocation; onChangePage(page: Page): void };

export function PageHubHeader({
  location: { page, volume, module },
  onChangePage,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { main, dark, onMain } = usePalette();
  const { isCompact, hasLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const { previousPage, nextPage } = findAdjacentPages(volume.pages, page.number);

  return (
    <View style={[styles.header, { backgroundColor: main, paddingTop: insets.top }]}>
      {onMain === colors.onDark && <LightStatusBar />}
      <ScreenHeader color={onMain}>
        {previousPage && (
          <PillButton
            icon="previous"
            label={t("page.previousPage", { number: previousPage.number })}
            text={String(previousPage.number)}
            color={colors.onDark}
            backgroundColor={dark}
            onPress={() => onChangePage(previousPage)}
          />
        )}
        {nextPage && (
          <PillButton
            trailingIcon="next"
            label={t("page.nextPage", { number: nextPage.number })}
            text={String(nextPage.number)}
            color={colors.onDark}
            backgroundColor={dark}
            onPress={() => onChangePage(nextPage)}
          />
        )}
      </ScreenHeader>
      <View style={[screenStyles.column, styles.summary, isCompact && styles.compactSummary]}>
        <View style={screenStyles.fill}>
          <AppText variant="label" color={onMain}>
            {joinDetails([volume.code, module && t("common.module", { number: module.number })])}
          </AppText>
          <FittedText
            role="heading"
            variant={isCompact || hasLargeText ? "heading" : "word"}
            color={onMain}
          >
            {t("common.page", { number: page.number })}
          </FittedText>
          <FittedText variant="rowTitle" color={onMain} isGerman>
            {(module ?? volume).title}
          </FittedText>
        </View>
        {!hasLargeText && (
          <Thumbnail
            source={{ url: (module ?? volume).imageUrl }}
            size={isCompact ? 68 : 104}
            isRound
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginBottom: spacing.gap,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingTop: spacing.gap,
    paddingBottom: spacing.section,
  },
  compactSummary: { paddingTop: 0, paddingBottom: spacing.card },
});
