import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MissingContentScreen } from "@/src/components/navigation/MissingContentScreen";
import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Button } from "@/src/components/ui/Button";
import { MessageView } from "@/src/components/ui/MessageView";
import { Screen } from "@/src/components/ui/Screen";
import { isPersonalScope } from "@/src/data/scopeContent";
import type { Scope } from "@/src/domain/scope";

export function EmptyScopeScreen({ scope }: { scope: Scope }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (!isPersonalScope(scope)) return <MissingContentScreen />;
  return (
    <Screen>
      <MessageView
        mascot={scope.type === "favourites" ? "readingMascot" : "celebratingMascot"}
        badge="star"
        title={t(`practice.${scope.type}EmptyTitle`)}
        body={t(`practice.${scope.type}EmptyBody`)}
      >
        <Button label={t("common.back")} onPress={() => navigation.goBack()} />
      </MessageView>
    </Screen>
  );
}
