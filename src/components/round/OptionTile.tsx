import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GERMAN_LANGUAGE_TAG } from "@/src/components/ui/AppText";
import { FittedText } from "@/src/components/ui/FittedText";
import {
  NEUTRAL_COLORS,
  type RaisedColors,
  RaisedPressable,
  type RaisedPressableProps,
} from "@/src/components/ui/RaisedPressable";
import type { OptionState } from "@/src/domain/optionState";
import { useLayout } from "@/src/hooks/useLayout";
import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";
import type { TextVariant } from "@/src/theme/typography";

import { OutcomeBadge } from "./OutcomeBadge";
import { ShakeAnimation } from "./ShakeAnimation";

const COLORS_BY_STATE: Record<OptionState, RaisedColors> = {
  open: NEUTRAL_COLORS,
  unselected: NEUTRAL_COLORS,
  correct: {
    ...NEUTRAL_COLORS,
    face: colors.successLight,
    border: colors.successDark,
    edge: colors.successDark,
  },
  wrong: { ...NEUTRAL_COLORS, border: colors.text, edge: colors.text },
};

type Props = RaisedPressableProps & { state: OptionState };

/** One answer of a multiple-choice round. */
export function OptionTile({ state, style, ...pressableProps }: Props): ReactNode {
  return (
    <ShakeAnimation
      shakeCount={state === "wrong" ? 1 : 0}
      style={[styles.tile, state === "unselected" && styles.unselected]}
    >
      <RaisedPressable
        raisedColors={COLORS_BY_STATE[state]}
        style={[styles.tile, style]}
        {...pressableProps}
      />
      {(state === "correct" || state === "wrong") && (
        <OutcomeBadge outcome={state} size={30} style={styles.badge} />
      )}
    </ShakeAnimation>
  );
}

type TextProps = Props & { color?: string; variant?: TextVariant };

/** An option that shows its German `label`. */
export function TextOptionTile({
  color,
  variant = "rowTitle",
  ...tileProps
}: TextProps): ReactNode {
  const { isCompact } = useLayout();
  const padding = {
    paddingHorizontal: spacing.gap,
    paddingVertical: isCompact ? spacing.small : 14,
  };
  return (
    <OptionTile accessibilityLanguage={GERMAN_LANGUAGE_TAG} style={padding} {...tileProps}>
      <FittedText variant={variant} color={color} isCentered isGerman>
        {tileProps.label}
      </FittedText>
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.tile },
  unselected: { opacity: 0.45 },
  badge: {
    position: "absolute",
    top: -spacing.small,
    right: -spacing.tiny,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
