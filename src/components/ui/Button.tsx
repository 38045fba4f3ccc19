import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { colors } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "@/src/theme/metrics";
import { MAX_FONT_SCALE } from "@/src/theme/typography";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import {
  getFilledColors,
  NEUTRAL_COLORS,
  type RaisedColors,
  RaisedPressable,
  type RaisedPressableProps,
} from "./RaisedPressable";

const DISABLED_COLORS: RaisedColors = {
  face: colors.progressTrack,
  border: colors.progressTrack,
  edge: colors.border,
  content: colors.textSecondary,
};

type Props = RaisedPressableProps & {
  icon?: IconName;
  trailingIcon?: IconName;
  /** Limits the system text size in a button that is too narrow for its label to wrap. */
  maxFontScale?: number;
};

/** The main action of a screen, in the screen's palette. */
export function Button({
  icon,
  trailingIcon,
  maxFontScale = MAX_FONT_SCALE,
  raisedColors,
  style,
  ...pressableProps
}: Props): ReactNode {
  const { scale, isCompact, hasLargeText } = useLayout();
  const palette = usePalette();
  const enabledColors = raisedColors ?? getFilledColors(palette);
  const buttonColors = pressableProps.disabled ? DISABLED_COLORS : enabledColors;
  return (
    <RaisedPressable
      raisedColors={buttonColors}
      style={[styles.button, { minHeight: isCompact ? MIN_TOUCH_SIZE : 52 * scale }, style]}
      {...pressableProps}
    >
      {icon && !hasLargeText && <Icon name={icon} color={buttonColors.content} />}
      <AppText
        variant="bodyBold"
        color={buttonColors.content}
        maxFontSizeMultiplier={maxFontScale}
        isCentered
        style={styles.label}
      >
        {pressableProps.label}
      </AppText>
      {trailingIcon && !hasLargeText && <Icon name={trailingIcon} color={buttonColors.content} />}
    </RaisedPressable>
  );
}

export function SecondaryButton(props: Props): ReactNode {
  return <Button raisedColors={NEUTRAL_COLORS} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
  },
  label: { flexShrink: 1 },
});
