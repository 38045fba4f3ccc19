import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { getCursorIndex, isLetter, type LettersState } from "@/src/domain/letters";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

const MAX_LARGE_SLOT_COUNT = 7;

type Props = { state: LettersState; color: string };

/** The word so far, with one underlined slot per letter. A long word wraps. */
export function LetterSlots({ state, color }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { scale } = useLayout();
  const { characters } = state;
  const cursorIndex = getCursorIndex(state);
  const isShortWord = characters.length <= MAX_LARGE_SLOT_COUNT;
  const label = t("games.spelledSoFar", {
    letters: characters.slice(0, cursorIndex).join(" "),
    count: characters.filter(isLetter).length,
  });
  useAnnouncement(state.usedTileIndexes.length > 0 ? label : undefined);

  return (
    <View accessible role="img" aria-label={label} style={styles.slots}>
      {characters.map((character, index) => (
        <View
          key={index}
          style={[
            { minWidth: (isShortWord ? 34 : 23) * scale },
            isLetter(character) && styles.underline,
            index === cursorIndex && { borderColor: palette.main },
          ]}
        >
          <AppText variant={isShortWord ? "title" : "heading"} color={color} isCentered isGerman>
            {index < cursorIndex || !isLetter(character) ? character : " "}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.tiny },
  underline: { borderBottomWidth: 4, borderColor: colors.border },
});
