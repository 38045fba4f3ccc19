import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Card } from "@/src/components/ui/Card";
import { PressableRow } from "@/src/components/ui/ListRow";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import { getResultScope, type Result } from "@/src/domain/progress";
import { listPracticeUnits } from "@/src/domain/reviewBlocks";
import { getScopeKey } from "@/src/domain/scope";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useProgress } from "@/src/hooks/useProgress";

import { AttemptList } from "./AttemptList";

/** Returns the results that no module or review lists, including those of a removed module. */
function useOtherResults(): Result[] {
  const units = useCatalog().volumes.flatMap(({ modules }) => listPracticeUnits(modules));
  const unitScopeKeys = new Set(units.map(getScopeKey));
  return useProgress().results.filter(
    (result) => !unitScopeKeys.has(getScopeKey(getResultScope(result))),
  );
}

export function OtherAttemptsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const attemptCount = useOtherResults().length;

  if (attemptCount === 0) return null;
  return (
    <Card>
      <PressableRow
        title={t("progress.otherPractice")}
        subtitle={t("progress.attemptCount", { count: attemptCount })}
        leading={<Thumbnail source={{ artwork: "books" }} />}
        onPress={() => navigation.navigate("OtherAttempts")}
      />
    </Card>
  );
}

export function OtherAttemptsScreen(): ReactNode {
  const { t } = useTranslation();
  const results = useOtherResults();
  return (
    <Screen>
      <ScreenHeader title={t("progress.otherPractice")} />
      <AttemptList results={results} hasScopeTitles />
    </Screen>
  );
}
