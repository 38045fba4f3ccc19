import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Caption } from "@/src/components/ui/AppText";
import type { ArtworkName } from "@/src/components/ui/Artwork";
import { Card } from "@/src/components/ui/Card";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { Thumbnail } from "@/src/components/ui/Thumbnail";
import { spacing } from "@/src/theme/metrics";

type Props = { artwork: ArtworkName; message: string };

export function EmptySection({ artwork, message }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Thumbnail source={{ artwork }} size={44} />
      <Caption style={screenStyles.fill}>{message}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.gap, padding: spacing.card },
});
