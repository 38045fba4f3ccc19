import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

import { OutcomeBadge } from "@/src/components/round/OutcomeBadge";
import { GERMAN_LANGUAGE_TAG } from "@/src/components/ui/AppText";
import { FlatPressable } from "@/src/components/ui/FlatPressable";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { Picture } from "@/src/components/ui/Picture";
import { WordText } from "@/src/components/words/WordText";
import type { MemoryCard } from "@/src/domain/memory";
import { usePalette } from "@/src/hooks/usePalette";
import { articlePalettes, colors } from "@/src/theme/colors";
import { durationsMs, radii, spacing } from "@/src/theme/metrics";

type Props = {
  card: MemoryCard;
  label: string;
  isFaceUp: boolean;
  isMatched: boolean;
  onPress(): void;
};

export function MemoryCardTile({
  card: { word, face },
  label,
  isFaceUp,
  isMatched,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const article = articlePalettes[word.article];
  const rotationDegrees = useDerivedValue(() =>
    withTiming(isFaceUp ? 180 : 0, { duration: durationsMs.long }),
  );
  const backStyle = useAnimatedStyle(() => ({
    opacity: rotationDegrees.get() < 90 ? 1 : 0,
    transform: [{ perspective: 800 }, { rotateY: `${rotationDegrees.get()}deg` }],
  }));
  const frontStyle = useAnimatedStyle(() => ({
    opacity: rotationDegrees.get() < 90 ? 0 : 1,
    transform: [{ perspective: 800 }, { rotateY: `${rotationDegrees.get() - 180}deg` }],
  }));
  const frontColors = {
    backgroundColor: isMatched ? article.light : colors.surface,
    borderColor: article.main,
  };
  const backColors = { backgroundColor: palette.main, borderColor: palette.dark };

  return (
    <FlatPressable
      label={label}
      accessibilityLanguage={isFaceUp && face === "text" ? GERMAN_LANGUAGE_TAG : undefined}
      disabled={isMatched}
      style={styles.card}
      onPress={onPress}
    >
      <View aria-hidden style={styles.card}>
        <Animated.View style={[styles.side, styles.front, frontColors, frontStyle]}>
          {face === "picture" ? (
            <Picture url={word.imageUrl} style={styles.picture} />
          ) : (
            <WordText word={word} variant="rowTitle" isCentered />
          )}
          {isMatched && <OutcomeBadge outcome="correct" size={20} style={styles.badge} />}
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.side, backColors, backStyle]}>
          <IconBadge
            icon="feather"
            size={48}
            color={palette.onMain}
            backgroundColor={colors.highlight}
          />
        </Animated.View>
      </View>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 64 },
  side: {
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 5,
    borderRadius: radii.tile,
  },
  front: { flexGrow: 1, padding: spacing.tiny, borderWidth: 2 },
  picture: { flexGrow: 1, width: "80%", marginVertical: 2 },
  badge: { position: "absolute", top: spacing.tiny, right: spacing.tiny },
});
