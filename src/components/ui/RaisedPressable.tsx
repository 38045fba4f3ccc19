import type { ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, type Palette } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, radii } from "@/src/theme/metrics";

import type { ControlProps } from "./FlatPressable";

const EDGE_HEIGHT = 4;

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

export type RaisedPressableProps = ControlProps & {
  raisedColors?: RaisedColors;
  borderRadius?: number;
  faceStyle?: StyleProp<ViewStyle>;
};

/** A control with a thick bottom edge that sinks while it is pressed. */
export function RaisedPressable({
  label,
  raisedColors = NEUTRAL_COLORS,
  borderRadius = radii.button,
  style,
  faceStyle,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactNode {
  const { face, border, edge } = raisedColors;
  return (
    <Pressable role="button" aria-label={label} style={[styles.control, style]} {...pressableProps}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edge, borderRadius }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: face, borderColor: border, borderRadius },
              faceStyle,
              pressed && styles.pressedFace,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingBottom: EDGE_HEIGHT },
  edge: { position: "absolute", top: EDGE_HEIGHT, right: 0, bottom: 0, left: 0 },
  face: { flexGrow: 1, alignItems: "center", justifyContent: "center", borderWidth: 2 },
  pressedFace: { transform: [{ translateY: EDGE_HEIGHT }] },
});
