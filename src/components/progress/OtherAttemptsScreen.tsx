import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";

import { AttemptList } from "./AttemptList";
import { useOtherResults } from "./useOtherResults";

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
