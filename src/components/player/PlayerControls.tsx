import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PillButton, type PillButtonProps } from "@/src/components/ui/PillButton";
import { screenStyles } from "@/src/components/ui/Screen";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import type { Playback } from "@/src/services/playback/playback";
import { colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { SeekBar } from "./SeekBar";
import { TransportControls } from "./TransportControls";

type Props = {
  playback: Playback;
  /** The player's options. */
  children: ReactNode;
};

export function PlayerControls({ playback, children }: Props): ReactNode {
  const { isCompact, isWide } = useLayout();
  return (
    <View style={[screenStyles.column, styles.controls]}>
      <SeekBar playback={playback} />
      <View style={isWide ? styles.buttonRow : { gap: isCompact ? spacing.gap : spacing.screen }}>
        <TransportControls playback={playback} playButtonSize={isCompact || isWide ? 56 : 84} />
        <View style={styles.options}>{children}</View>
      </View>
    </View>
  );
}

/** A button, or a switch if `isOn` is given. */
export function PlayerOption({ isOn, ...props }: PillButtonProps & { isOn?: boolean }): ReactNode {
  const { dark } = usePalette();
  return (
    <PillButton
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      color={isOn ? dark : colors.onDark}
      backgroundColor={isOn ? colors.surface : dark}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.tiny, paddingBottom: spacing.card },
  buttonRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  options: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.small },
});
