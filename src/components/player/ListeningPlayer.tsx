import { useAudioPlayer } from "expo-audio";
import noop from "lodash/noop";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Artwork } from "@/src/components/ui/Artwork";
import { LightStatusBar } from "@/src/components/ui/LightStatusBar";
import { Mascot } from "@/src/components/ui/Mascot";
import { Screen } from "@/src/components/ui/Screen";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { useVolumePalette } from "@/src/hooks/usePalette";
import { createAudioAdapter, enforcePlaybackRate } from "@/src/services/playback/audioAdapter";
import { AUDIO_PLAYER_OPTIONS, configureAudioSession } from "@/src/services/playback/audioSession";
import { colors } from "@/src/theme/colors";

import { PlayerControls } from "./PlayerControls";
import { PlayerHeader } from "./PlayerHeader";
import { PlayerOption } from "./PlayerOption";
import type { PlayerProps } from "./playerProps";
import { PlayerTitle } from "./PlayerTitle";
import { Transcript } from "./Transcript";
import { useInitialMediaUri } from "./useInitialMediaUri";
import { usePlayback } from "./usePlayback";

const SLOW_RATE = 0.75;

export function ListeningPlayer({ page, track, onFailure }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const palette = useVolumePalette(page.volumeId);
  const [isSlow, setIsSlow] = useState(false);
  const [isTranscriptVisible, setIsTranscriptVisible] = useState(false);
  // On iOS, a video leaves the session mixing with other apps' sound.
  useEffect(() => void configureAudioSession().catch(noop), []);
  const player = useAudioPlayer({ uri: useInitialMediaUri(track.url) }, AUDIO_PLAYER_OPTIONS);
  const playback = usePlayback({
    adapter: createAudioAdapter(player),
    durationSec: track.durationSec,
    playedEvent: "audio_played",
    onFailure,
  });
  useEffect(() => enforcePlaybackRate(player, isSlow ? SLOW_RATE : 1), [player, isSlow]);

  return (
    <Screen palette={palette} backgroundColor={palette.main}>
      {palette.onMain === colors.onDark && <LightStatusBar />}
      <PlayerHeader track={track} trackType="audioExercise" />
      <PlayerTitle track={track} pageNumber={page.number} />
      <View style={[screenStyles.column, styles.body]}>
        {isTranscriptVisible ? (
          <Transcript track={track} playback={playback} />
        ) : (
          <Mascot name="listeningMascot" size={270} />
        )}
      </View>
      <PlayerControls playback={playback}>
        <PlayerOption
          label={t("player.slowSpeedLabel")}
          text={t("player.slowSpeed")}
          isOn={isSlow}
          onPress={() => setIsSlow(!isSlow)}
        >
          <Artwork name="turtle" size={24} />
        </PlayerOption>
        <PlayerOption
          icon="transcript"
          label={t("player.transcript")}
          isOn={isTranscriptVisible}
          onPress={() => setIsTranscriptVisible(!isTranscriptVisible)}
        />
      </PlayerControls>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: "center", overflow: "hidden" },
});
