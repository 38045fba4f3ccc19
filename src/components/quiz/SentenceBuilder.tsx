import { selectionAsync } from "expo-haptics";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Caption } from "@/src/components/ui/AppText";
import { insertTile, removeTile } from "@/src/domain/sentence";
import { findDropIndex, getCenter, type Point, type Rectangle } from "@/src/domain/tileLayout";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { radii, spacing } from "@/src/theme/metrics";

import { EmptyTileSlot, SentenceTile } from "./SentenceTile";

/** A shorter drag is a tap with an unsteady finger. */
const MAX_TAP_DISTANCE = 14;

type Props = {
  tokens: string[];
  /** The indexes into `tokens` that form the sentence so far. */
  sentenceTileIndexes: number[];
  isEnabled: boolean;
  onChange(sentenceTileIndexes: number[]): void;
};

export function SentenceBuilder({
  tokens,
  sentenceTileIndexes,
  isEnabled,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isCompact, scale } = useLayout();
  const [draggedTileIndex, setDraggedTileIndex] = useState<number | null>(null);
  const unusedAreaRef = useRef<View>(null);
  // A slot stays still while its tile is dragged, so its bounds are the drag's origin.
  const slotsByTileIndex = useRef(new Map<number, View | null>());
  useAnnouncement(sentenceTileIndexes.map((tileIndex) => tokens[tileIndex]).join(" "));

  function handlePress(tileIndex: number): void {
    void selectionAsync();
    const moveTile = sentenceTileIndexes.includes(tileIndex) ? removeTile : insertTile;
    onChange(moveTile(sentenceTileIndexes, tileIndex));
  }

  function measureSlots(tileIndexes: number[]): Rectangle[] {
    return tileIndexes.flatMap(
      (index) => slotsByTileIndex.current.get(index)?.getBoundingClientRect() ?? [],
    );
  }

  function handleDrop(tileIndex: number, translation: Point): void {
    if (Math.hypot(translation.x, translation.y) <= MAX_TAP_DISTANCE) return handlePress(tileIndex);

    const [origin] = measureSlots([tileIndex]).map(getCenter);
    const dropPoint = { x: origin.x + translation.x, y: origin.y + translation.y };
    const otherIndexes = removeTile(sentenceTileIndexes, tileIndex);
    const unusedAreaTop = unusedAreaRef.current?.getBoundingClientRect().y ?? Infinity;
    if (dropPoint.y >= unusedAreaTop) return onChange(otherIndexes);
    onChange(
      insertTile(otherIndexes, tileIndex, findDropIndex(measureSlots(otherIndexes), dropPoint)),
    );
  }

  function renderTile(tileIndex: number): ReactNode {
    const sentenceIndex = sentenceTileIndexes.indexOf(tileIndex);
    return (
      <View
        key={tileIndex}
        ref={(slot) => void slotsByTileIndex.current.set(tileIndex, slot)}
        collapsable={false}
        style={tileIndex === draggedTileIndex && styles.raised}
      >
        <SentenceTile
          token={tokens[tileIndex]}
          hint={
            sentenceIndex < 0
              ? t("quiz.addTile")
              : t("quiz.removeTile", { number: sentenceIndex + 1 })
          }
          isEnabled={isEnabled}
          onPress={() => handlePress(tileIndex)}
          onDragStart={() => setDraggedTileIndex(tileIndex)}
          onDragEnd={() => setDraggedTileIndex(null)}
          onDrop={(translation) => handleDrop(tileIndex, translation)}
        />
      </View>
    );
  }

  const isDraggingFromSentence = sentenceTileIndexes.some((index) => index === draggedTileIndex);
  const sentenceStyle = {
    minHeight: (isCompact ? 72 : 132) * scale,
    backgroundColor: palette.light,
  };

  return (
    <>
      <View
        role="group"
        aria-label={t("quiz.sentence")}
        // If it were flattened, the change of `zIndex` would remount a tile and cancel its drag.
        collapsable={false}
        style={[
          styles.tiles,
          styles.sentence,
          sentenceStyle,
          isDraggingFromSentence && styles.raised,
        ]}
      >
        {sentenceTileIndexes.map(renderTile)}
        {sentenceTileIndexes.length === 0 && (
          <Caption color={palette.dark} isCentered style={styles.placeholder}>
            {t("quiz.sentencePlaceholder")}
          </Caption>
        )}
      </View>
      <View
        ref={unusedAreaRef}
        role="group"
        aria-label={t("quiz.unusedTiles")}
        collapsable={false}
        style={[styles.tiles, styles.unusedTiles]}
      >
        {tokens.map((token, tileIndex) =>
          sentenceTileIndexes.includes(tileIndex) ? (
            <EmptyTileSlot key={tileIndex} token={token} />
          ) : (
            renderTile(tileIndex)
          ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", alignContent: "center", gap: spacing.small },
  sentence: { padding: spacing.gap, borderRadius: radii.card },
  placeholder: { flex: 1 },
  unusedTiles: { justifyContent: "center", marginTop: spacing.tiny },
  raised: { zIndex: 1 },
});
