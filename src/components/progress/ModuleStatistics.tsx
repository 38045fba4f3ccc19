import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FittedText } from "@/src/components/ui/FittedText";
import { Grid } from "@/src/components/ui/Grid";
import { findBestGameScore, findBestQuizScore, getScopeResults } from "@/src/domain/progress";
import { useModuleFavourites } from "@/src/hooks/useFavourites";
import { useLayout } from "@/src/hooks/useLayout";
import { useProgress } from "@/src/hooks/useProgress";
import { colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";
import { formatScore, joinLabels } from "@/src/utils/text";

export function ModuleStatistics({ moduleId }: { moduleId: string }): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const results = getScopeResults(useProgress(), { type: "module", id: moduleId });
  const favouriteWords = useModuleFavourites(moduleId);
  const statistics = [
    { name: t("progress.bestGame"), value: formatScore(findBestGameScore(results)) },
    {
      name: t("progress.quizNames.normal"),
      value: formatScore(findBestQuizScore(results, "normal")),
    },
    { name: t("progress.quizNames.hard"), value: formatScore(findBestQuizScore(results, "hard")) },
    { name: t("progress.favourites"), value: String(favouriteWords.length) },
  ];

  return (
    <Grid columnCount={hasLargeText ? 2 : 4} gap={spacing.tiny} style={styles.grid}>
      {statistics.map(({ name, value }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={joinLabels([name, value])}
          style={styles.statistic}
        >
          <FittedText variant="rowTitle" isCentered>
            {value}
          </FittedText>
          <FittedText variant="small" color={colors.textSecondary} isCentered>
            {name}
          </FittedText>
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.gap, paddingBottom: spacing.gap },
  statistic: {
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: spacing.small,
    borderRadius: spacing.gap,
    backgroundColor: colors.background,
  },
});
