import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

export type ControlProps = Omit<PressableProps, "style" | "children"> & {
  /** The name that a screen reader speaks. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A control that fades while it is pressed. */
export function FlatPressable({ label, style, ...pressableProps }: ControlProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.control, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  control: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
