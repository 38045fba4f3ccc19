import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { screenStyles } from "@/src/components/ui/screenStyles";
import { useLayout } from "@/src/hooks/useLayout";
import type { Playback } from "@/src/services/playback/playback";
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
