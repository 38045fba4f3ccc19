import { type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { durationsMs } from "@/src/theme/metrics";

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const STEP_TIMING = { duration: durationsMs.long / SHAKE_OFFSETS.length };

type Props = { shakeCount: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Shakes `children` each time `shakeCount` increases. */
export function ShakeAnimation({ shakeCount, style, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (shakeCount === 0) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, STEP_TIMING))));
  }, [offset, shakeCount]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
