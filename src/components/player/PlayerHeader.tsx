import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeDownload } from "@/src/components/downloads/describeDownload";
import { DownloadButton } from "@/src/components/downloads/DownloadButton";
import { DownloadRow } from "@/src/components/downloads/DownloadRow";
import type { TrackType } from "@/src/components/navigation/routes";
import type { Track } from "@/src/components/page/pageTracks";
import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { useDownloadStatus } from "@/src/hooks/useDownloads";
import { usePalette } from "@/src/hooks/usePalette";
import { spacing } from "@/src/theme/metrics";

const STATES_WITHOUT_ACTION = ["idle", "downloading", "complete"];

type Props = { track: Track; trackType: TrackType };

/** The Back button and the download control. A download that needs the user gets its own card. */
export function PlayerHeader({ track, trackType }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { onMain } = usePalette();
  const request = { type: trackType, id: track.id };
  const status = useDownloadStatus(request);

  if (STATES_WITHOUT_ACTION.includes(status.state)) {
    return (
      <ScreenHeader color={onMain}>
        <AppText variant="small" color={onMain} style={styles.size}>
          {describeDownload(status, i18n)}
        </AppText>
        <DownloadButton request={request} name={track.title} color={onMain} />
      </ScreenHeader>
    );
  }
  return (
    <>
      <ScreenHeader color={onMain} />
      <View style={screenStyles.column}>
        <Card style={styles.download}>
          <DownloadRow request={request} name={track.title} title={t("downloads.download")} />
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  size: { flexShrink: 1, marginRight: -spacing.small },
  download: { marginBottom: spacing.small },
});
