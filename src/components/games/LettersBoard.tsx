import { selectionAsync } from "expo-haptics";
import { type ReactNode, useEffect, useEffectEvent, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PromptAndAnswers } from "@/src/components/round/PromptAndAnswers";
import type { AnswerProps } from "@/src/components/round/useChoice";
import { AppText, Caption } from "@/src/components/ui/AppText";
import { SpeakerButton } from "@/src/components/ui/SpeakerButton";
import {
  countRemainingAttempts,
  createLettersState,
  getCursorIndex,
  isWordSpelled,
  selectTile,
} from "@/src/domain/letters";
import type { LettersRound } from "@/src/domain/rounds";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useLayout } from "@/src/hooks/useLayout";
import { articlePalettes } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "@/src/theme/metrics";

import { LetterSlots } from "./LetterSlots";
import { LetterTile } from "./LetterTile";
import { PictureCard } from "./PictureCard";

const LARGE_TILE_SIZE = 58;
const MAX_LARGE_TILE_COUNT = 10;

type Props = AnswerProps & { round: LettersRound };

export function LettersBoard({ round: { word, puzzle }, canAnswer, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const [state, dispatchTileIndex] = useReducer(selectTile, puzzle, createLettersState);
  const remainingAttemptCount = countRemainingAttempts(state);
  const isMissed = remainingAttemptCount === 0;
  const isSpelled = isWordSpelled(state);
  const nextLetter = state.characters[getCursorIndex(state)];
  const hasLargeTiles = !useLayout().isCompact && state.tiles.length <= MAX_LARGE_TILE_COUNT;
  const color = articlePalettes[word.article].main;
  const hint = isMissed
    ? t("games.followHint")
    : t("games.attemptsLeft", { count: remainingAttemptCount });
  useAnnouncement(state.wrongTileIndexes.length > 0 ? hint : undefined);

  const handleSpelled = useEffectEvent(() => onAnswer(!isMissed));
  useEffect(() => {
    if (isSpelled) handleSpelled();
  }, [isSpelled]);

  function handleTilePress(tileIndex: number): void {
    void selectionAsync();
    dispatchTileIndex(tileIndex);
  }

  return (
    <PromptAndAnswers
      prompt={
        <PictureCard word={word}>
          <View style={styles.speaker}>
            <SpeakerButton url={word.audioUrl} size={48} />
          </View>
        </PictureCard>
      }
    >
      <View style={styles.word}>
        {word.article !== "none" && (
          <AppText variant="rowTitle" color={color} isCentered isGerman>
            {word.article}
          </AppText>
        )}
        <LetterSlots state={state} color={color} />
        <Caption isCentered>{isSpelled ? " " : hint}</Caption>
      </View>
      <View style={styles.tiles}>
        {state.tiles.map((letter, tileIndex) => (
          <LetterTile
            key={tileIndex}
            letter={letter}
            size={hasLargeTiles ? LARGE_TILE_SIZE : MIN_TOUCH_SIZE}
            isUsed={state.usedTileIndexes.includes(tileIndex)}
            isHighlighted={isMissed && letter === nextLetter}
            isDisabled={!canAnswer}
            wrongTapCount={state.wrongTileIndexes.filter((index) => index === tileIndex).length}
            onPress={() => handleTilePress(tileIndex)}
          />
        ))}
      </View>
    </PromptAndAnswers>
  );
}

const styles = StyleSheet.create({
  speaker: { position: "absolute", right: spacing.gap, bottom: spacing.gap },
  word: { gap: spacing.tiny },
  tiles: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.small },
});
