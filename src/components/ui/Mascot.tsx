import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { radii } from "@/src/theme/metrics";

import { Artwork, type MascotName } from "./Artwork";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";

const COMPACT_SIZE_FACTOR = 0.62;

type Props = { name: MascotName; size?: number; badge?: IconName; backgroundColor?: string };

export function Mascot({ name, size = 200, badge, backgroundColor }: Props): ReactNode {
  const palette = usePalette();
  const { isCompact, hasLargeText } = useLayout();
  const diameter = isCompact || hasLargeText ? size * COMPACT_SIZE_FACTOR : size;
  const circle = { padding: diameter * 0.08, backgroundColor: backgroundColor ?? palette.light };
  return (
    <View style={[styles.circle, circle]}>
      <Artwork name={name} size={diameter * 0.84} />
      {badge && <IconBadge icon={badge} size={diameter * 0.28} style={styles.badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignSelf: "center", borderRadius: radii.round },
  badge: { position: "absolute", top: 0, left: 0 },
});
