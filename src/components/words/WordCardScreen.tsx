import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MissingContentScreen } from "@/src/components/navigation/MissingContentScreen";
import type { RootScreenProps } from "@/src/components/navigation/routes";
import { SecondaryButton } from "@/src/components/ui/Button";
import { EntranceAnimation } from "@/src/components/ui/EntranceAnimation";
import { Grid } from "@/src/components/ui/Grid";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenFooter } from "@/src/components/ui/ScreenFooter";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { findRecord, findRecords } from "@/src/data/catalog";
import { useCatalog } from "@/src/hooks/useCatalog";
import { useVolumePalette } from "@/src/hooks/usePalette";
import { durationsMs, spacing } from "@/src/theme/metrics";

import { FavouriteButton } from "./FavouriteButton";
import { WordCard } from "./WordCard";

const SWIPE_DISTANCE = 60;

export function WordCardScreen({ route }: RootScreenProps<"WordCard">): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [{ wordId, lastStep }, setPosition] = useState({
    wordId: route.params.initialWordId,
    lastStep: 0,
  });
  const words = findRecords(catalog.wordsById, route.params.wordIds);
  const word = catalog.wordsById.get(wordId);
  const wordIndex = words.findIndex(({ id }) => id === wordId);
  const palette = useVolumePalette(findRecord(catalog.modulesById, word?.moduleId)?.volumeId);
  const swipeOffset = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: swipeOffset.get() }] }));

  function showAdjacentWord(step: number): void {
    const targetWord = words[wordIndex + step];
    if (targetWord) setPosition({ wordId: targetWord.id, lastStep: step });
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-15, 15])
    .failOffsetY([-15, 15])
    .onUpdate(({ translationX }) => swipeOffset.set(translationX))
    .onEnd(({ translationX }, isReleased) => {
      swipeOffset.set(withTiming(0, { duration: durationsMs.short }));
      const isSwipe = isReleased && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(showAdjacentWord, -Math.sign(translationX));
    });

  if (!word) return <MissingContentScreen />;

  return (
    <Screen palette={palette}>
      <ScreenHeader title={t("words.position", { number: wordIndex + 1, total: words.length })}>
        <FavouriteButton word={word} />
      </ScreenHeader>
      <ScrollContent>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <Animated.View style={[styles.cards, swipeStyle]}>
            <EntranceAnimation
              key={word.id}
              from={{ x: lastStep * SWIPE_DISTANCE }}
              style={styles.cards}
            >
              <WordCard word={word} />
            </EntranceAnimation>
          </Animated.View>
        </GestureDetector>
      </ScrollContent>
      <ScreenFooter>
        <Grid columnCount={2}>
          <SecondaryButton
            icon="previous"
            label={t("words.previous")}
            disabled={wordIndex === 0}
            onPress={() => showAdjacentWord(-1)}
          />
          <SecondaryButton
            trailingIcon="next"
            label={t("words.next")}
            disabled={wordIndex === words.length - 1}
            onPress={() => showAdjacentWord(1)}
          />
        </Grid>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { flexGrow: 1, gap: spacing.gap } });
