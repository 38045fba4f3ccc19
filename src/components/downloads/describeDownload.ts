import type { i18n as I18n } from "i18next";

import type { DownloadStatus } from "@/src/services/downloads/downloadQueue";
import { BYTES_PER_MEGABYTE, formatBytes, joinDetails } from "@/src/utils/text";

export function describeDownload(status: DownloadStatus, { t, language }: I18n): string {
  const total = formatBytes(status.totalBytes, language);
  switch (status.state) {
    case "idle":
      return total;
    case "downloading":
      return t("downloads.progress", {
        received: formatBytes(status.receivedBytes, language),
        total,
      });
    case "complete":
      return joinDetails([t("downloads.downloaded"), total]);
    case "noSpace":
      // pretty-bytes can round down, and freeing too little would fail again.
      return t("downloads.noSpace", {
        megabytes: Math.ceil(status.shortfallBytes / BYTES_PER_MEGABYTE),
      });
    default:
      return t(`downloads.${status.state}`);
  }
}
