import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/src/components/ui/AppText";
import { Artwork } from "@/src/components/ui/Artwork";
import { Button } from "@/src/components/ui/Button";
import { MessageView } from "@/src/components/ui/MessageView";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenFooter } from "@/src/components/ui/ScreenFooter";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useCatalogUpdate } from "@/src/hooks/useCatalogUpdate";
import { CatalogWriteError } from "@/src/storage/catalogStorage";
import { brandPalette, colors } from "@/src/theme/colors";
import { maxWidths, spacing } from "@/src/theme/metrics";

const INITIAL_FRACTION = 0.06;

function StatisticsNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Caption variant="small" isCentered>
      {t("launch.statisticsNotice")}
    </Caption>
  );
}

export function FirstLaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const [fraction, setFraction] = useState(INITIAL_FRACTION);
  const { mutate: downloadCatalog, error } = useCatalogUpdate(setFraction);
  useEffect(() => downloadCatalog(), [downloadCatalog]);

  if (error) {
    const cause = error instanceof CatalogWriteError ? "noSpace" : "offline";
    return (
      <Screen>
        <MessageView
          mascot="puzzledMascot"
          badge={cause === "offline" ? "wifi" : "exclamation"}
          title={t(`launch.${cause}Title`)}
          body={t(`launch.${cause}Body`)}
        >
          <Button icon="retry" label={t("common.retry")} onPress={() => downloadCatalog()} />
          <StatisticsNotice />
        </MessageView>
      </Screen>
    );
  }

  return (
    <Screen backgroundColor={brandPalette.light}>
      <ScrollContent maxWidth={maxWidths.narrow}>
        <View style={styles.brand}>
          <Artwork name="readingMascot" size={210} />
          <AppText role="heading" variant="word" isGerman>
            {t("common.appName")}
          </AppText>
          <Caption variant="body" isCentered>
            {t("launch.tagline")}
          </Caption>
          <View style={styles.progress}>
            <ProgressBar
              label={t("launch.loading")}
              fraction={fraction}
              trackColor={colors.surface}
            />
            <Caption isCentered>{t("launch.loading")}</Caption>
          </View>
        </View>
      </ScrollContent>
      <ScreenFooter>
        <StatisticsNotice />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  progress: { alignSelf: "stretch", gap: spacing.gap, marginTop: 56, marginHorizontal: 36 },
});
