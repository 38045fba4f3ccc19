import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/ui/Button";
import { MessageView } from "@/src/components/ui/MessageView";
import { Screen } from "@/src/components/ui/Screen";

import { useRootNavigation } from "./useRootNavigation";

/** Replaces an open screen whose record a content update removed. */
export function MissingContentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <MessageView
        mascot="puzzledMascot"
        badge="search"
        title={t("errors.missingTitle")}
        body={t("errors.missingBody")}
      >
        <Button label={t("common.back")} onPress={() => navigation.goBack()} />
      </MessageView>
    </Screen>
  );
}
