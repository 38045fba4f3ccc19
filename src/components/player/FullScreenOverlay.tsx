import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { useObservable } from "@/src/hooks/useObservable";
import type { Playback } from "@/src/services/playback/playback";
import { colors } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "@/src/theme/metrics";

import { SeekBar } from "./SeekBar";
import { TransportControls } from "./TransportControls";

type Props = {
  playback: Playback;
  subtitles: ReactNode;
  subtitlesSwitch: ReactNode;
  onExit(): void;
};

/** Covers the video. A tap shows or hides the controls, and they show while it is not playing. */
export function FullScreenOverlay({
  playback,
  subtitles,
  subtitlesSwitch,
  onExit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isControlBarRequested, setIsControlBarRequested] = useState(false);
  const isPlaying = useObservable(playback.state, ({ status }) => status === "playing");
  const isControlBarVisible = isControlBarRequested || !isPlaying;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <StatusBar hidden />
      {isPlaying && (
        <Pressable
          role="button"
          aria-label={t(isControlBarRequested ? "player.hideControls" : "player.showControls")}
          style={StyleSheet.absoluteFill}
          onPress={() => setIsControlBarRequested(!isControlBarRequested)}
        />
      )}
      <IconButton
        icon="exitFullScreen"
        label={t("player.exitFullScreen")}
        color={colors.onDark}
        backgroundColor={colors.scrim}
        style={styles.exit}
        onPress={onExit}
      />
      {isControlBarVisible && <View style={styles.subtitlesSwitch}>{subtitlesSwitch}</View>}
      <View style={styles.subtitles}>{subtitles}</View>
      {isControlBarVisible && (
        <View style={styles.controls}>
          <TransportControls playback={playback} playButtonSize={MIN_TOUCH_SIZE} />
          <View style={screenStyles.fill}>
            <SeekBar playback={playback} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  exit: { position: "absolute", top: spacing.gap, right: spacing.gap },
  subtitlesSwitch: { position: "absolute", top: spacing.gap, left: spacing.gap },
  subtitles: { alignSelf: "center", margin: spacing.small },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.card,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    backgroundColor: colors.videoBackground,
  },
});
