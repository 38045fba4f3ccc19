import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";

/** While mounted, asks before any navigation, including Android's Back, removes the screen. */
export function LeaveGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));

  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      title={t("games.leaveTitle")}
      body={t("games.leaveBody")}
      confirmLabel={t("games.leave")}
      cancelLabel={t("games.keepPlaying")}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
