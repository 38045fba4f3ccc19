import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageScreen } from "./MessageScreen";

/** Replaces an open screen whose record a content update removed. */
export function MissingContentScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      mascot="puzzledMascot"
      badge="search"
      title={t("errors.missingTitle")}
      body={t("errors.missingBody")}
    />
  );
}
