import chunk from "lodash/chunk";
import times from "lodash/times";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "@/src/theme/metrics";

type Props = {
  columnCount: number;
  gap?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode[];
};

/** Lays out `children` in columns of equal width. The rows share any height that `style` adds. */
export function Grid({ columnCount, gap = spacing.gap, style, children }: Props): ReactNode {
  return (
    <View style={[{ gap }, style]}>
      {chunk(children, columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {times(columnCount, (columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row" },
  cell: { flex: 1 },
});
