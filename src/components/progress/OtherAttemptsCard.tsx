import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Card } from "@/src/components/ui/Card";
import { PressableRow } from "@/src/components/ui/ListRow";
import { Thumbnail } from "@/src/components/ui/Thumbnail";

import { useOtherResults } from "./useOtherResults";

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
