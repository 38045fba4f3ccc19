import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useHasElapsed } from "@/src/hooks/useTimeout";
import { durationsMs } from "@/src/theme/metrics";

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Ignores touches briefly after mounting, so the second tap of a double tap hits nothing. */
export function InputGuard({ style, children }: Props): ReactNode {
  const isEnabled = useHasElapsed(durationsMs.long);
  // A flattened view would detach and reinsert its native children when `pointerEvents` changes.
  return (
    <View collapsable={false} style={[style, !isEnabled && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ disabled: { pointerEvents: "none" } });
