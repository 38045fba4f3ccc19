import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";
import { MIN_TOUCH_SIZE, radii } from "@/src/theme/metrics";

import { type ControlProps, FlatPressable } from "./FlatPressable";
import { Icon, type IconName } from "./Icon";

type Props = ControlProps & {
  icon: IconName;
  iconSize?: number;
  isOutlined?: boolean;
  color?: string;
  backgroundColor?: string;
};

export function IconButton({
  icon,
  iconSize = 20,
  isOutlined,
  color,
  backgroundColor,
  style,
  ...controlProps
}: Props): ReactNode {
  const size = MIN_TOUCH_SIZE * useLayout().scale;
  return (
    <FlatPressable
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...controlProps}
    >
      <Icon name={icon} size={iconSize} color={color} isOutlined={isOutlined} />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
