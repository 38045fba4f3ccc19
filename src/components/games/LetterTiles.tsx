import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { countRemainingAttempts, getCursorIndex, type LettersState } from "@/src/domain/letters";
import { getEvenRowLength } from "@/src/domain/tileLayout";
import { useLayout } from "@/src/hooks/useLayout";
import { MIN_TOUCH_SIZE, spacing } from "@/src/theme/metrics";

import { LetterTile } from "./LetterTile";

const LARGE_TILE_SIZE = 58;
const MAX_LARGE_TILE_COUNT = 10;
const TILE_GAP = spacing.small;

type Props = { state: LettersState; isDisabled: boolean; onPress(tileIndex: number): void };

/** The letters to choose from, wrapped into rows of similar length. */
export function LetterTiles({ state, isDisabled, onPress }: Props): ReactNode {
  const { tiles, usedTileIndexes, wrongTileIndexes } = state;
  const { isCompact, scale } = useLayout();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const isMissed = countRemainingAttempts(state) === 0;
  const nextLetter = state.characters[getCursorIndex(state)];

  const hasLargeTiles = !isCompact && tiles.length <= MAX_LARGE_TILE_COUNT;
  const baseSize = hasLargeTiles ? LARGE_TILE_SIZE : MIN_TOUCH_SIZE;
  const sideLength = Math.max(MIN_TOUCH_SIZE, baseSize * scale);
  const columnWidth = sideLength + TILE_GAP;
  const maxRowLength = Math.floor((availableWidth + TILE_GAP) / columnWidth);
  const maxWidth = getEvenRowLength(tiles.length, maxRowLength) * columnWidth;

  return (
    <View onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}>
      <View style={[styles.tiles, { maxWidth }]}>
        {tiles.map((letter, tileIndex) => (
          <LetterTile
            key={tileIndex}
            letter={letter}
            sideLength={sideLength}
            isUsed={usedTileIndexes.includes(tileIndex)}
            isHighlighted={isMissed && letter === nextLetter}
            isDisabled={isDisabled}
            wrongTapCount={wrongTileIndexes.filter((index) => index === tileIndex).length}
            onPress={() => onPress(tileIndex)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    width: "100%",
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: TILE_GAP,
  },
});
