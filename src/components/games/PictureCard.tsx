import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Picture } from "@/src/components/ui/Picture";
import type { Word } from "@/src/data/contentSchemas";
import { useLayout } from "@/src/hooks/useLayout";
import { spacing } from "@/src/theme/metrics";

import { usePictureLabel } from "./usePictureLabel";

type Props = { word: Word; children?: ReactNode };

/** The picture that a round asks about. Its background does not reveal the article. */
export function PictureCard({ word, children }: Props): ReactNode {
  const getPictureLabel = usePictureLabel();
  const { isCompact } = useLayout();
  return (
    <Card style={[styles.card, { padding: isCompact ? spacing.gap : spacing.section }]}>
      <Picture url={word.imageUrl} label={getPictureLabel(word)} style={styles.picture} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center", gap: spacing.gap },
  picture: { flexGrow: 1, minHeight: 72, maxHeight: 340 },
});
