import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { PressableRow } from "@/src/components/ui/ListRow";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";
import { brandPalette, colors } from "@/src/theme/colors";
import { durationsMs, radii } from "@/src/theme/metrics";

type Props = { setting: "wifiOnly" | "analyticsOn"; title: string; subtitle?: string };

export function SwitchRow({ setting, title, subtitle }: Props): ReactNode {
  const isOn = useSetting(setting);
  const updateSettings = useUpdateSettings();
  return (
    <PressableRow
      role="switch"
      aria-checked={isOn}
      title={title}
      titleVariant="bodyBold"
      subtitle={subtitle}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => updateSettings({ [setting]: !isOn })}
    />
  );
}

/** Only a picture of the state. The whole row is the control, so it is large enough for a thumb. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: durationsMs.short }) }],
  }));
  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? brandPalette.main : colors.iconSecondary }]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.round },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.surface },
});
