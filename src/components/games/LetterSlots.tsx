import chunk from "lodash/chunk";
import range from "lodash/range";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { getCursorIndex, hasLetter, type LettersState } from "@/src/domain/letters";
import { getEvenRowLength } from "@/src/domain/tileLayout";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { colors } from "@/src/theme/colors";

const MAX_SLOT_WIDTH = 40;
/** A row with more slots shrinks its letters. */
const FULL_SIZE_SLOT_COUNT = 8;
const MAX_SLOTS_PER_ROW = 14;

type Props = { state: LettersState; color: string };

/** The word so far, with one underlined slot per letter. A long word wraps into even rows. */
export function LetterSlots({ state, color }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { hasLargeText, scale } = useLayout();
  const { characters } = state;
  const cursorIndex = getCursorIndex(state);
  const maxSlotsPerRow = hasLargeText ? FULL_SIZE_SLOT_COUNT : MAX_SLOTS_PER_ROW;
  const slotsPerRow = getEvenRowLength(characters.length, maxSlotsPerRow);
  const label = t("games.spelledSoFar", {
    letters: characters.slice(0, cursorIndex).join(" "),
    count: characters.filter(hasLetter).length,
  });
  useAnnouncement(state.usedTileIndexes.length > 0 ? label : undefined);

  return (
    <View accessible role="img" aria-label={label}>
      {chunk(range(characters.length), slotsPerRow).map((indexes) => (
        <View key={indexes[0]} style={styles.row}>
          {indexes.map((index) => (
            <View
              key={index}
              style={[
                { flexShrink: 1, width: MAX_SLOT_WIDTH * scale },
                hasLetter(characters[index]) && styles.underline,
                index === cursorIndex && { borderColor: palette.main },
              ]}
            >
              <AppText
                variant="title"
                sizeFactor={Math.min(1, FULL_SIZE_SLOT_COUNT / slotsPerRow)}
                maxFontSizeMultiplier={1.2}
                color={color}
                isCentered
                isGerman
              >
                {index < cursorIndex || !hasLetter(characters[index]) ? characters[index] : " "}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: 3 },
  underline: { borderBottomWidth: 4, borderColor: colors.outline },
});
