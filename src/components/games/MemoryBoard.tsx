import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Grid } from "@/src/components/ui/Grid";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { hasMismatch, type MemoryCard, type MemoryState } from "@/src/domain/memory";
import { formatWord } from "@/src/domain/words";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useAutoplayClip } from "@/src/hooks/useClip";
import { useLayout } from "@/src/hooks/useLayout";
import { joinLabels } from "@/src/utils/text";

import { MemoryCardTile } from "./MemoryCardTile";
import { usePictureLabel } from "./usePictureLabel";

const MAX_TWO_COLUMN_CARD_COUNT = 8;
/** A longer word would be too small to read on a third of a phone's width. */
const MAX_THREE_COLUMN_LEMMA_LENGTH = 11;

type Props = { state: MemoryState; onFlip(cardIndex: number): void };

export function MemoryBoard({ state, onFlip }: Props): ReactNode {
  const { cards, faceUpIndexes, matchedWords } = state;
  const { t } = useTranslation();
  const { isWide, hasLargeText } = useLayout();
  const getPictureLabel = usePictureLabel();
  const hasLongWord = cards.some(({ word }) => word.lemma.length > MAX_THREE_COLUMN_LEMMA_LENGTH);
  const hasWideCards = hasLongWord || hasLargeText || cards.length <= MAX_TWO_COLUMN_CARD_COUNT;
  const portraitColumnCount = hasWideCards ? 2 : 3;

  function describeCard({ word, face }: MemoryCard): string {
    return face === "picture" ? getPictureLabel(word) : formatWord(word);
  }

  const lastMatchedWord = matchedWords.at(-1);
  const lastFlippedCard = faceUpIndexes.map((index) => cards[index]).at(-1);
  useAutoplayClip(lastMatchedWord?.audioUrl);
  useAnnouncement(lastMatchedWord && t("games.pairFound", { answer: formatWord(lastMatchedWord) }));
  useAnnouncement(
    lastFlippedCard &&
      joinLabels([describeCard(lastFlippedCard), hasMismatch(state) && t("games.noPair")]),
  );

  function handlePress(cardIndex: number): void {
    void selectionAsync();
    onFlip(cardIndex);
  }

  return (
    <Grid
      columnCount={isWide ? Math.min(4, cards.length) : portraitColumnCount}
      gap={10}
      style={screenStyles.grow}
    >
      {cards.map((card, cardIndex) => {
        const isMatched = matchedWords.includes(card.word);
        const isFaceUp = isMatched || faceUpIndexes.includes(cardIndex);
        const content = isFaceUp ? describeCard(card) : t("games.faceDown");
        return (
          <MemoryCardTile
            key={cardIndex}
            card={card}
            label={joinLabels([t("games.card", { number: cardIndex + 1 }), content])}
            isFaceUp={isFaceUp}
            isMatched={isMatched}
            onPress={() => handlePress(cardIndex)}
          />
        );
      })}
    </Grid>
  );
}
