import { type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { durationsMs } from "@/src/theme/metrics";

const TIMING = { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) };

type Props = {
  /** The values at which the animation starts. */
  from: { x?: number; y?: number; scale?: number; opacity?: number };
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Animates `children` to their layout position on mount, unless the user has reduced motion. */
export function EntranceAnimation({ from, delayMs = 0, style, children }: Props): ReactNode {
  const { x = 0, y = 0, scale = 1, opacity = 0 } = from;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(delayMs, withTiming(1, TIMING))), [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [opacity, 1]),
    transform: [
      { translateX: interpolate(progress.get(), [0, 1], [x, 0]) },
      { translateY: interpolate(progress.get(), [0, 1], [y, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [scale, 1]) },
    ],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
