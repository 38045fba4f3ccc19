import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { SecondaryButton } from "@/src/components/ui/Button";

export function PageEntryButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <SecondaryButton
      icon="keyboard"
      label={t("scan.typePageNumber")}
      onPress={() => navigation.navigate("PageEntry")}
    />
  );
}
