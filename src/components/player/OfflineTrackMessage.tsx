import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { describeDownload } from "@/src/components/downloads/describeDownload";
import { DownloadRow } from "@/src/components/downloads/DownloadRow";
import type { TrackType } from "@/src/components/navigation/routes";
import type { Track } from "@/src/components/page/pageTracks";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { MessageView } from "@/src/components/ui/MessageView";
import { useDownloadActions, useDownloadStatus } from "@/src/hooks/useDownloads";
import { joinDetails } from "@/src/utils/text";

type Props = { track: Track; trackType: TrackType };

export function OfflineTrackMessage({ track, trackType }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const request = { type: trackType, id: track.id };
  const status = useDownloadStatus(request);
  const { startDownload } = useDownloadActions(request);
  return (
    <MessageView
      badge="download"
      title={t("player.offlineTitle")}
      body={t(`player.offlineBody.${trackType}`)}
    >
      {status.isRequested ? (
        <Card>
          <DownloadRow request={request} name={track.title} title={t("downloads.download")} />
        </Card>
      ) : (
        <Button
          icon="download"
          label={joinDetails([t("downloads.download"), describeDownload(status, i18n)])}
          onPress={startDownload}
        />
      )}
    </MessageView>
  );
}
