import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ShakeAnimation } from "@/src/components/round/ShakeAnimation";
import { AppText, GERMAN_LANGUAGE_TAG } from "@/src/components/ui/AppText";
import {
  EDGE_HEIGHT,
  getFilledColors,
  NEUTRAL_COLORS,
  RaisedPressable,
} from "@/src/components/ui/RaisedPressable";
import { colors, successPalette } from "@/src/theme/colors";
import { radii } from "@/src/theme/metrics";
import { joinLabels } from "@/src/utils/text";

type Props = {
  letter: string;
  sideLength: number;
  isUsed: boolean;
  isHighlighted: boolean;
  isDisabled: boolean;
  wrongTapCount: number;
  onPress(): void;
};

export function LetterTile({
  letter,
  sideLength,
  isUsed,
  isHighlighted,
  isDisabled,
  wrongTapCount,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const sizeStyle = { minWidth: sideLength, minHeight: sideLength };

  if (isUsed) return <View style={[styles.usedTile, sizeStyle]} />;
  return (
    <ShakeAnimation shakeCount={wrongTapCount}>
      <RaisedPressable
        label={joinLabels([letter, isHighlighted && t("games.nextLetter")])}
        accessibilityLanguage={GERMAN_LANGUAGE_TAG}
        raisedColors={isHighlighted ? getFilledColors(successPalette) : NEUTRAL_COLORS}
        disabled={isDisabled}
        style={sizeStyle}
        onPress={onPress}
      >
        <AppText variant="heading" isGerman>
          {letter}
        </AppText>
      </RaisedPressable>
    </ShakeAnimation>
  );
}

const styles = StyleSheet.create({
  usedTile: {
    marginBottom: EDGE_HEIGHT,
    borderRadius: radii.button,
    backgroundColor: colors.progressTrack,
  },
});
