import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { usePalette } from "@/src/hooks/usePalette";
import { colors } from "@/src/theme/colors";
import { durationsMs, radii } from "@/src/theme/metrics";

type Props = { label: string; fraction: number; trackColor?: string };

export function ProgressBar({ label, fraction, trackColor }: Props): ReactNode {
  const palette = usePalette();
  const percentage = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: durationsMs.medium }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: trackColor ?? colors.progressTrack }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: palette.main }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", borderRadius: radii.round, overflow: "hidden" },
  bar: { height: 8, borderRadius: radii.round },
});
