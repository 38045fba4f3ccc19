import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageScreen } from "@/src/components/navigation/MessageScreen";
import { MissingContentScreen } from "@/src/components/navigation/MissingContentScreen";
import { isPersonalScope } from "@/src/data/scopeContent";
import type { Scope } from "@/src/domain/scope";

export function EmptyScopeScreen({ scope }: { scope: Scope }): ReactNode {
  const { t } = useTranslation();

  if (!isPersonalScope(scope)) return <MissingContentScreen />;
  return (
    <MessageScreen
      mascot={scope.type === "favourites" ? "readingMascot" : "celebratingMascot"}
      badge="star"
      title={t(`practice.${scope.type}EmptyTitle`)}
      body={t(`practice.${scope.type}EmptyBody`)}
    />
  );
}
