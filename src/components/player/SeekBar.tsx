import Slider from "@react-native-community/slider";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { useObservable } from "@/src/hooks/useObservable";
import { usePalette } from "@/src/hooks/usePalette";
import type { Playback } from "@/src/services/playback/playback";
import { colors } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "@/src/theme/metrics";
import { formatSeconds } from "@/src/utils/text";

const MIN_ADJUSTMENT_SEC = 0.5;

export function SeekBar({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  const { onMain } = usePalette();
  const positionSec = useObservable(playback.state, (state) => state.positionSec);
  // The value is held during a drag, because a new one would move the thumb from under the finger.
  const [dragStartSec, setDragStartSec] = useState<number | null>(null);
  const sliderSec = dragStartSec ?? positionSec;

  // A screen reader changes the value without a drag.
  function handleValueChange(targetSec: number): void {
    const isAdjustment = Math.abs(targetSec - sliderSec) > MIN_ADJUSTMENT_SEC;
    if (isAdjustment && dragStartSec === null) void playback.seekTo(targetSec);
  }

  function handleSlidingComplete(targetSec: number): void {
    void playback.seekTo(targetSec);
    setDragStartSec(null);
  }

  return (
    <View style={styles.seekBar}>
      <AppText role="timer" variant="caption" color={onMain}>
        {formatSeconds(positionSec)}
      </AppText>
      <Slider
        aria-label={t("player.position")}
        aria-valuemin={0}
        aria-valuemax={playback.durationSec}
        aria-valuenow={Math.floor(positionSec)}
        accessibilityLabel={t("player.position")}
        style={styles.slider}
        value={sliderSec}
        maximumValue={playback.durationSec}
        minimumTrackTintColor={onMain}
        maximumTrackTintColor={colors.highlightStrong}
        thumbTintColor={onMain}
        tapToSeek
        onValueChange={handleValueChange}
        onSlidingStart={setDragStartSec}
        onSlidingComplete={handleSlidingComplete}
      />
      <AppText variant="caption" color={onMain}>
        {formatSeconds(playback.durationSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  seekBar: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
