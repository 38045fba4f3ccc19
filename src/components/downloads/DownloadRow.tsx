import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/src/components/ui/AppText";
import { ListRow } from "@/src/components/ui/ListRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useDownloadActions, useDownloadStatus } from "@/src/hooks/useDownloads";
import { usePalette } from "@/src/hooks/usePalette";
import { useUpdateSettings } from "@/src/hooks/useSettings";
import type { DownloadRequest } from "@/src/storage/recordSchemas";
import { spacing } from "@/src/theme/metrics";

import { describeDownload } from "./describeDownload";
import { DownloadButton } from "./DownloadButton";

type Props = {
  request: DownloadRequest;
  /** The item's name in the labels of the controls. */
  name: string;
  title: string;
  isTitleGerman?: boolean;
  leading?: ReactNode;
};

/** The size, progress and controls of one download. */
export function DownloadRow({ request, name, ...rowProps }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { light, dark } = usePalette();
  const status = useDownloadStatus(request);
  const { startDownload } = useDownloadActions(request);
  const updateSettings = useUpdateSettings();
  const description = describeDownload(status, i18n);
  const hasFailed = status.state === "failed" || status.state === "noSpace";
  const actionProps = { color: dark, backgroundColor: light, style: styles.action };
  useAnnouncement(hasFailed ? description : undefined);

  return (
    <ListRow
      titleVariant="bodyBold"
      trailing={
        <DownloadButton request={request} name={name} color={dark} backgroundColor={light} />
      }
      {...rowProps}
    >
      {hasFailed ? (
        <AppText variant="captionBold">{description}</AppText>
      ) : (
        <Caption>{description}</Caption>
      )}
      {status.state === "downloading" && (
        <View style={styles.progress}>
          <ProgressBar label={name} fraction={status.receivedBytes / status.totalBytes} />
        </View>
      )}
      {status.state === "waitingForWifi" && (
        <PillButton
          label={t("downloads.allowMobileData")}
          onPress={() => updateSettings({ wifiOnly: false })}
          {...actionProps}
        />
      )}
      {hasFailed && (
        <PillButton
          icon="retry"
          label={t("downloads.retryItem", { name })}
          text={t("common.retry")}
          onPress={startDownload}
          {...actionProps}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.tiny },
  action: { alignSelf: "flex-start", marginTop: spacing.tiny },
});
