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
  isWordSpelled,
  selectTile,
} from "@/src/domain/letters";
import type { LettersRound } from "@/src/domain/rounds";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { articlePalettes } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { LetterSlots } from "./LetterSlots";
import { LetterTiles } from "./LetterTiles";
import { PictureCard } from "./PictureCard";

type Props = AnswerProps & { round: LettersRound };

export function LettersBoard({ round: { word, puzzle }, canAnswer, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const [state, dispatchTileIndex] = useReducer(selectTile, puzzle, createLettersState);
  const remainingAttemptCount = countRemainingAttempts(state);
  const isMissed = remainingAttemptCount === 0;
  const isSpelled = isWordSpelled(state);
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
      <LetterTiles state={state} isDisabled={!canAnswer} onPress={handleTilePress} />
    </PromptAndAnswers>
  );
}

const styles = StyleSheet.create({
  speaker: { position: "absolute", right: spacing.gap, bottom: spacing.gap },
  word: { gap: spacing.tiny },
});
