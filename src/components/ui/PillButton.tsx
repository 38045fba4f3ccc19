import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

import { AppText } from "./AppText";
import { type ControlProps, FlatPressable } from "./FlatPressable";
import { Icon, type IconName } from "./Icon";

export type PillButtonProps = ControlProps & {
  /** The visible text, if it is shorter than `label`. */
  text?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: string;
  backgroundColor?: string;
};

export function PillButton({
  text,
  icon,
  trailingIcon,
  color = colors.text,
  backgroundColor = colors.surface,
  style,
  children,
  ...controlProps
}: PillButtonProps): ReactNode {
  return (
    <FlatPressable style={[styles.pill, { backgroundColor }, style]} {...controlProps}>
      {children}
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="captionBold" color={color} style={styles.text}>
        {text ?? controlProps.label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    maxWidth: "100%",
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.round,
  },
  text: { flexShrink: 1 },
});
