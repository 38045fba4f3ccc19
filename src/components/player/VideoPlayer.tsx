import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { LightStatusBar } from "@/src/components/ui/LightStatusBar";
import { Screen } from "@/src/components/ui/Screen";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { useLayout } from "@/src/hooks/useLayout";
import { configureVideoPlayer, createVideoAdapter } from "@/src/services/playback/videoAdapter";
import { videoPalette } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { FullScreenOverlay } from "./FullScreenOverlay";
import { PlayerControls } from "./PlayerControls";
import { PlayerHeader } from "./PlayerHeader";
import { PlayerOption } from "./PlayerOption";
import type { PlayerProps } from "./playerProps";
import { PlayerTitle } from "./PlayerTitle";
import { Subtitles } from "./Subtitles";
import { useFullScreen } from "./useFullScreen";
import { useInitialMediaUri } from "./useInitialMediaUri";
import { usePlayback } from "./usePlayback";
import { VideoPlaceholder } from "./VideoPlaceholder";

const VIDEO_ASPECT_RATIO = 16 / 9;

export function VideoPlayer({ page, track, onFailure }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { hasLargeText } = useLayout();
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const [hasSubtitles, setHasSubtitles] = useState(true);
  const player = useVideoPlayer({ uri: useInitialMediaUri(track.url) }, configureVideoPlayer);
  const playback = usePlayback({
    adapter: createVideoAdapter(player),
    durationSec: track.durationSec,
    playedEvent: "video_played",
    onFailure,
  });

  const { subtitleUrl } = track;
  const subtitles = hasSubtitles && subtitleUrl && (
    <Subtitles subtitleUrl={subtitleUrl} playback={playback} />
  );
  const subtitlesSwitch = subtitleUrl && (
    <PlayerOption
      icon="subtitles"
      label={t("player.subtitles")}
      isOn={hasSubtitles}
      onPress={() => setHasSubtitles(!hasSubtitles)}
    />
  );

  // VideoView keeps its position in the tree in both layouts, so that playback continues.
  return (
    <Screen palette={videoPalette} backgroundColor={videoPalette.main}>
      {!isFullScreen && (
        <>
          <LightStatusBar />
          <PlayerHeader track={track} trackType="video" />
          <View style={styles.titleArea}>
            {!hasLargeText && <PlayerTitle track={track} pageNumber={page.number} />}
          </View>
        </>
      )}
      <View
        style={
          isFullScreen ? screenStyles.fill : { flexShrink: 1, height: width / VIDEO_ASPECT_RATIO }
        }
      >
        <VideoView
          player={player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          style={styles.video}
        />
        <VideoPlaceholder playback={playback} />
        {isFullScreen && (
          <FullScreenOverlay
            playback={playback}
            subtitles={subtitles}
            subtitlesSwitch={subtitlesSwitch}
            onExit={() => setIsFullScreen(false)}
          />
        )}
      </View>
      {!isFullScreen && (
        <>
          <View style={styles.subtitleArea}>{subtitles}</View>
          <PlayerControls playback={playback}>
            {subtitlesSwitch}
            <PlayerOption
              icon="enterFullScreen"
              label={t("player.fullScreen")}
              onPress={() => setIsFullScreen(true)}
            />
          </PlayerControls>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleArea: { flexGrow: 1, justifyContent: "center" },
  video: { position: "absolute", width: "100%", height: "100%" },
  subtitleArea: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    // Room for three lines, so that the video does not move from one subtitle to the next.
    minHeight: 88,
    paddingHorizontal: spacing.small,
  },
});
