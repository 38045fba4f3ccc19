import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { screenStyles } from "@/src/components/ui/screenStyles";
import type { Volume } from "@/src/data/contentSchemas";
import { colors } from "@/src/theme/colors";
import { spacing } from "@/src/theme/metrics";

import { DownloadRow } from "./DownloadRow";

export function DownloadBar({ volume }: { volume: Volume }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={[screenStyles.column, styles.content]}>
        <DownloadRow
          request={{ type: "volume", id: volume.id }}
          name={volume.code}
          title={t("downloads.useOffline")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.progressTrack, backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.tiny },
});
