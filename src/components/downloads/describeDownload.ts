import type { i18n as I18n } from "i18next";
import prettyBytes from "pretty-bytes";

import type { DownloadStatus } from "@/src/services/downloads/downloadQueue";
import { joinDetails } from "@/src/utils/text";

const BYTES_PER_MEGABYTE = 1_000_000;

export function formatBytes(byteCount: number, locale: string): string {
  const maximumFractionDigits = byteCount < BYTES_PER_MEGABYTE ? 0 : 1;
  return prettyBytes(byteCount, { locale, maximumFractionDigits });
}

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
