import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { ScopeRow } from "@/src/components/practice/ScopeRow";
import { Card } from "@/src/components/ui/Card";
import { findBestGameScore, getScopeResults } from "@/src/domain/progress";
import type { PracticeUnit } from "@/src/domain/reviewBlocks";
import { useProgress } from "@/src/hooks/useProgress";
import { formatScore } from "@/src/utils/text";

import { ModuleStatistics } from "./ModuleStatistics";

export function UnitProgressCard({ unit: { type, id } }: { unit: PracticeUnit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const scope = { type, id };
  const results = getScopeResults(useProgress(), scope);
  const bestScore = findBestGameScore(results);
  const detail =
    type === "review" && bestScore
      ? `${t("progress.bestGame")} ${formatScore(bestScore)}`
      : t("progress.attemptCount", { count: results.length });
  return (
    <Card>
      <ScopeRow
        scope={scope}
        detail={detail}
        onPress={() => navigation.navigate("UnitProgress", { scope })}
      />
      {type === "module" && <ModuleStatistics moduleId={id} />}
    </Card>
  );
}
