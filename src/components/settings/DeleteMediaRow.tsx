import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Caption } from "@/src/components/ui/AppText";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { PressableRow } from "@/src/components/ui/ListRow";
import { useMediaLibrary } from "@/src/hooks/useMediaLibrary";
import { useRuntime } from "@/src/hooks/useRuntime";
import { colors } from "@/src/theme/colors";
import { formatBytes } from "@/src/utils/text";

export function DeleteMediaRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const { downloadQueue } = useRuntime();
  const usedBytes = useMediaLibrary((mediaLibrary) => mediaLibrary.getUsedBytes());
  const { mutate: deleteMedia } = useMutation({ mutationFn: downloadQueue.removeAllRequests });
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = usedBytes === 0;
  const size = isEmpty ? t("settings.noMedia") : formatBytes(usedBytes, i18n.language);

  return (
    <>
      <PressableRow
        title={t("settings.deleteMedia")}
        titleVariant="bodyBold"
        color={isEmpty ? colors.textSecondary : undefined}
        detailLabel={size}
        trailing={<Caption>{size}</Caption>}
        disabled={isEmpty}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("settings.deleteMediaTitle")}
          body={t("downloads.deleteBody")}
          confirmLabel={t("common.delete")}
          onConfirm={deleteMedia}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
