import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { colors, type Palette } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, radii } from "@/src/theme/metrics";

import type { ControlProps } from "./FlatPressable";

export const EDGE_HEIGHT = 4;

export type RaisedColors = { face: string; border: string; edge: string; content: string };

export const NEUTRAL_COLORS: RaisedColors = {
  face: colors.surface,
  border: colors.border,
  edge: colors.border,
  content: colors.text,
};

export function getFilledColors({ main, dark, onMain }: Palette): RaisedColors {
  return { face: main, border: main, edge: dark, content: onMain };
}

export type RaisedPressableProps = ControlProps & { raisedColors?: RaisedColors };

/** A control with a thick bottom edge that sinks while it is pressed. */
export function RaisedPressable({
  label,
  raisedColors = NEUTRAL_COLORS,
  style,
  ...pressableProps
}: RaisedPressableProps): ReactNode {
  const { face, border, edge } = raisedColors;
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.control,
        { backgroundColor: face, borderColor: border },
        style,
        pressed ? styles.pressed : { boxShadow: `0 ${EDGE_HEIGHT}px 0 ${edge}` },
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginBottom: EDGE_HEIGHT,
    borderWidth: 2,
    borderRadius: radii.button,
  },
  pressed: { transform: [{ translateY: EDGE_HEIGHT }] },
});
