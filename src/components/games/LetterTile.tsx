import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Shake } from "@/src/components/round/Shake";
import { AppText, GERMAN_LANGUAGE_TAG } from "@/src/components/ui/AppText";
import {
  getFilledColors,
  NEUTRAL_COLORS,
  RaisedPressable,
} from "@/src/components/ui/RaisedPressable";
import { useLayout } from "@/src/hooks/useLayout";
import { colors, successPalette } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, radii } from "@/src/theme/metrics";
import { joinLabels } from "@/src/utils/text";

type Props = {
  letter: string;
  isUsed: boolean;
  isHighlighted: boolean;
  isDisabled: boolean;
  wrongTapCount: number;
  onPress(): void;
};

export function LetterTile({
  letter,
  isUsed,
  isHighlighted,
  isDisabled,
  wrongTapCount,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isTablet, scale } = useLayout();
  const sideLength = (isCompact || isTablet ? MIN_TOUCH_SIZE : 58) * scale;
  const size = { minWidth: sideLength, minHeight: sideLength };

  if (isUsed) return <View style={[styles.usedTile, size]} />;
  return (
    <Shake shakeCount={wrongTapCount}>
      <RaisedPressable
        label={joinLabels([letter, isHighlighted && t("games.nextLetter")])}
        accessibilityLanguage={GERMAN_LANGUAGE_TAG}
        raisedColors={isHighlighted ? getFilledColors(successPalette) : NEUTRAL_COLORS}
        disabled={isDisabled}
        style={size}
        onPress={onPress}
      >
        <AppText variant="heading" isGerman>
          {letter}
        </AppText>
      </RaisedPressable>
    </Shake>
  );
}

const styles = StyleSheet.create({
  usedTile: { borderRadius: radii.button, backgroundColor: colors.progressTrack },
});
