import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { IconButton } from "@/src/components/ui/IconButton";
import { useDownloadActions, useDownloadStatus } from "@/src/hooks/useDownloads";
import type { DownloadRequest } from "@/src/storage/recordSchemas";

type Props = { request: DownloadRequest; name: string; color: string; backgroundColor?: string };

/** Downloads, cancels or deletes, depending on the state of `request`. */
export function DownloadButton({ request, name, ...colorProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { state, isRequested } = useDownloadStatus(request);
  const { startDownload, removeDownload } = useDownloadActions(request);
  const [isConfirming, setIsConfirming] = useState(false);

  if (state === "idle") {
    return (
      <IconButton
        icon="download"
        label={t("downloads.downloadItem", { name })}
        onPress={startDownload}
        {...colorProps}
      />
    );
  }
  if (state !== "complete") {
    return (
      <IconButton
        icon="close"
        label={t("downloads.cancelItem", { name })}
        onPress={removeDownload}
        {...colorProps}
      />
    );
  }
  if (!isRequested) {
    return <IconButton icon="check" label={t("downloads.downloaded")} disabled {...colorProps} />;
  }
  return (
    <>
      <IconButton
        icon="delete"
        label={t("downloads.deleteItem", { name })}
        onPress={() => setIsConfirming(true)}
        {...colorProps}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("downloads.deleteTitle")}
          body={t("downloads.deleteBody")}
          confirmLabel={t("common.delete")}
          onConfirm={removeDownload}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
