import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText, GERMAN_LANGUAGE_TAG } from "@/src/components/ui/AppText";
import { RaisedPressable } from "@/src/components/ui/RaisedPressable";
import type { Point } from "@/src/domain/tileLayout";
import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

/** Below the distance at which the enclosing scroll view takes the gesture. */
const DRAG_START_DISTANCE = 6;
const NO_TRANSLATION: Point = { x: 0, y: 0 };

type FaceProps = {
  token: string;
  hint?: string;
  isEnabled: boolean;
  onPressIn?(): void;
  onPress?(): void;
};

function TileFace({ token, hint, isEnabled, ...handlers }: FaceProps): ReactNode {
  return (
    <RaisedPressable
      label={token}
      accessibilityHint={hint}
      accessibilityLanguage={GERMAN_LANGUAGE_TAG}
      disabled={!isEnabled}
      style={styles.face}
      {...handlers}
    >
      <AppText variant="rowTitle" isGerman>
        {token}
      </AppText>
    </RaisedPressable>
  );
}

/** Keeps the size of a tile that has moved to the sentence. */
export function EmptyTileSlot({ token }: { token: string }): ReactNode {
  return (
    <View aria-hidden style={styles.emptySlot}>
      <View style={styles.invisible}>
        <TileFace token={token} isEnabled={false} />
      </View>
    </View>
  );
}

type Props = {
  token: string;
  hint: string;
  isEnabled: boolean;
  onPress(): void;
  onDragStart(): void;
  onDragEnd(): void;
  /** Not called for a drag that the system cancels. */
  onDrop(translation: Point): void;
};

export function SentenceTile({
  onPress,
  onDragStart,
  onDragEnd,
  onDrop,
  ...faceProps
}: Props): ReactNode {
  const translation = useSharedValue(NO_TRANSLATION);
  // The release of a drag can also arrive as a press.
  const hasDragged = useSharedValue(false);
  const dragStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    const isDragging = x !== 0 || y !== 0;
    return { transform: [{ translateX: x }, { translateY: y }, { scale: isDragging ? 1.1 : 1 }] };
  });

  function handleDragEnd(): void {
    onDragEnd();
    translation.set(NO_TRANSLATION);
  }

  function handlePress(): void {
    if (!hasDragged.get()) onPress();
  }

  const dragGesture = Gesture.Pan()
    .enabled(faceProps.isEnabled)
    .minDistance(DRAG_START_DISTANCE)
    .onStart(() => {
      hasDragged.set(true);
      scheduleOnRN(onDragStart);
    })
    .onUpdate(({ translationX, translationY }) =>
      translation.set({ x: translationX, y: translationY }),
    )
    .onEnd((_, isReleased) => {
      if (isReleased) scheduleOnRN(onDrop, translation.get());
      scheduleOnRN(handleDragEnd);
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={dragStyle}>
        <TileFace {...faceProps} onPressIn={() => hasDragged.set(false)} onPress={handlePress} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: spacing.gap, paddingVertical: spacing.small },
  emptySlot: { borderRadius: radii.button, backgroundColor: colors.progressTrack },
  invisible: { opacity: 0 },
});
