import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/hooks/usePalette";
import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

import { FittedText } from "./FittedText";
import { FlatPressable } from "./FlatPressable";

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string>(props: Props<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <FlatPressable
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && { backgroundColor: palette.main }]}
            onPress={() => props.onChange(value)}
          >
            <FittedText
              variant="bodyBold"
              color={isSelected ? palette.onMain : colors.textSecondary}
              isCentered
            >
              {label}
            </FittedText>
          </FlatPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.progressTrack,
  },
  segment: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.tiny,
    borderRadius: radii.button - 3,
  },
});
