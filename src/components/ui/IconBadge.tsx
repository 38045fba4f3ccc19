import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";
import { colors } from "@/src/theme/colors";
import { radii } from "@/src/theme/metrics";

import { Icon, type IconName } from "./Icon";

type Props = {
  icon: IconName;
  size: number;
  color?: string;
  backgroundColor?: string;
  style?: StyleProp<ViewStyle>;
};

export function IconBadge({
  icon,
  size,
  color = colors.onDark,
  backgroundColor = colors.text,
  style,
}: Props): ReactNode {
  const diameter = size * useLayout().scale;
  return (
    <View style={[styles.badge, { width: diameter, height: diameter, backgroundColor }, style]}>
      <Icon name={icon} size={size * 0.48} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
