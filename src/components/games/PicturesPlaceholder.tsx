import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Mascot } from "@/src/components/ui/Mascot";
import { usePalette } from "@/src/hooks/usePalette";

/** Replaces a round whose pictures are loading or have failed. */
export function PicturesPlaceholder({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card style={styles.placeholder}>
      {hasFailed ? (
        <Mascot name="puzzledMascot" badge="picture" />
      ) : (
        <ActivityIndicator aria-label={t("player.loading")} size="large" color={palette.dark} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1, justifyContent: "center" } });
