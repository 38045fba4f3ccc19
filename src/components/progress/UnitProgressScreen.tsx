import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { PracticeFooter } from "@/src/components/practice/PracticeFooter";
import { ScopeHeading } from "@/src/components/practice/ScopeHeading";
import { useScopeDescription } from "@/src/components/practice/useScopeDescription";
import { SectionLabel } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { WordRow } from "@/src/components/words/WordRow";
import { getScopeResults } from "@/src/domain/progress";
import { useModuleFavourites } from "@/src/hooks/useFavourites";
import { useProgress } from "@/src/hooks/useProgress";
import { spacing } from "@/src/theme/metrics";

import { AttemptList } from "./AttemptList";
import { EmptySection } from "./EmptySection";
import { ModuleStatistics } from "./ModuleStatistics";

function ModuleSections({ moduleId }: { moduleId: string }): ReactNode {
  const { t } = useTranslation();
  const favouriteWords = useModuleFavourites(moduleId);
  return (
    <>
      <Card style={styles.statistics}>
        <ModuleStatistics moduleId={moduleId} />
      </Card>
      <SectionLabel>{t("progress.favourites")}</SectionLabel>
      {favouriteWords.length === 0 && (
        <EmptySection artwork="star" message={t("practice.favouritesEmptyBody")} />
      )}
      {favouriteWords.map((word) => (
        <WordRow key={word.id} word={word} pictureSize={48} />
      ))}
    </>
  );
}

/** The scores, favourites and attempts of one module or review. */
export function UnitProgressScreen({ route }: RootScreenProps<"UnitProgress">): ReactNode {
  const { scope } = route.params;
  const { t } = useTranslation();
  const { palette } = useScopeDescription(scope);
  const results = getScopeResults(useProgress(), scope);
  return (
    <Screen palette={palette}>
      <ScreenHeader title={t("tabs.progress")} />
      <AttemptList
        results={results}
        header={
          <View style={styles.header}>
            <ScopeHeading scope={scope} />
            {scope.type === "module" && <ModuleSections moduleId={scope.id} />}
            <SectionLabel>{t("progress.attempts")}</SectionLabel>
          </View>
        }
      />
      <PracticeFooter label={t("tabs.practice")} scope={scope} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  statistics: { paddingTop: spacing.gap },
});
