import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DownloadButton } from "@/src/components/downloads/DownloadButton";
import { describeDownload } from "@/src/components/downloads/describeDownload";
import { DownloadRow } from "@/src/components/downloads/DownloadRow";
import type { TrackType } from "@/src/components/navigation/routes";
import type { Track } from "@/src/components/page/pageTracks";
import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { FittedText } from "@/src/components/ui/FittedText";
import { screenStyles } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { useDownloadStatus } from "@/src/hooks/useDownloads";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { spacing } from "@/src/theme/metrics";
import { joinDetails } from "@/src/utils/text";

const STATES_WITHOUT_ACTION = ["idle", "downloading", "complete"];

type HeaderProps = { track: Track; trackType: TrackType };

/** The Back button and the download control. A download that needs the user gets its own card. */
export function PlayerHeader({ track, trackType }: HeaderProps): ReactNode {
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

export function PlayerTitle({
  track,
  pageNumber,
}: {
  track: Track;
  pageNumber: number;
}): ReactNode {
  const { t } = useTranslation();
  const { onMain } = usePalette();
  const { isCompact, isWide, hasLargeText } = useLayout();
  const trackName = track.trackNumber
    ? t("player.track", { number: track.trackNumber })
    : t("page.video", { count: 1 });
  return (
    <View style={[screenStyles.column, styles.title]}>
      <AppText variant="label" color={onMain} isCentered>
        {joinDetails([t("common.page", { number: pageNumber }), trackName])}
      </AppText>
      <FittedText
        role="heading"
        variant={isCompact || isWide || hasLargeText ? "rowTitle" : "title"}
        color={onMain}
        isCentered
        isGerman
      >
        {track.title}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  size: { flexShrink: 1, marginRight: -spacing.small },
  download: { marginBottom: spacing.small },
  title: { paddingTop: spacing.tiny, paddingBottom: spacing.gap },
});
