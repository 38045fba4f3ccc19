import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { MissingContentScreen } from "@/src/components/navigation/MissingContentScreen";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { listPageTracks } from "@/src/components/page/pageTracks";
import { Button } from "@/src/components/ui/Button";
import { MessageView } from "@/src/components/ui/MessageView";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useIsOffline } from "@/src/hooks/useIsOffline";
import { useMediaLibrary } from "@/src/hooks/useMediaLibrary";
import { useVolumePalette } from "@/src/hooks/usePalette";

import { ListeningPlayer } from "./ListeningPlayer";
import { OfflineTrackMessage } from "./OfflineTrackMessage";
import { VideoPlayer } from "./VideoPlayer";

export function PlayerScreen({ route }: RootScreenProps<"Player">): ReactNode {
  const { pageId, trackType, trackId } = route.params;
  const { t } = useTranslation();
  const catalog = useCatalog();
  const page = catalog.pagesById.get(pageId);
  const track = page && listPageTracks(catalog, page, trackType).find(({ id }) => id === trackId);
  const palette = useVolumePalette(page?.volumeId);
  const isOffline = useIsOffline();
  const isDownloaded = useMediaLibrary(({ hasFile }) => track !== undefined && hasFile(track.url));
  const isReachable = isDownloaded || !isOffline;
  const [hasFailed, setHasFailed] = useState(false);
  // A running stream may be fully buffered, so it survives a dropped connection until it fails.
  const [hasStarted, setHasStarted] = useState(isReachable);
  if (isReachable && !hasStarted) setHasStarted(true);

  if (!page || !track) return <MissingContentScreen />;

  if (hasFailed || !hasStarted) {
    return (
      <Screen palette={palette}>
        <ScreenHeader title={track.title} isTitleGerman />
        {isReachable ? (
          <MessageView
            mascot="puzzledMascot"
            badge="exclamation"
            title={t("player.failedTitle")}
            body={t("player.failedBody")}
          >
            <Button icon="retry" label={t("common.retry")} onPress={() => setHasFailed(false)} />
          </MessageView>
        ) : (
          <OfflineTrackMessage track={track} trackType={trackType} />
        )}
      </Screen>
    );
  }

  const Player = trackType === "video" ? VideoPlayer : ListeningPlayer;
  return <Player page={page} track={track} onFailure={() => setHasFailed(true)} />;
}
