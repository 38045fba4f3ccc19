import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Track } from "@/src/components/page/pageTracks";
import { AppText } from "@/src/components/ui/AppText";
import { FittedText } from "@/src/components/ui/FittedText";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { spacing } from "@/src/theme/metrics";
import { joinDetails } from "@/src/utils/text";

type Props = { track: Track; pageNumber: number };

export function PlayerTitle({ track, pageNumber }: Props): ReactNode {
  const { t } = useTranslation();
  const { onMain } = usePalette();
  const { isCompact, isWide, hasLargeText } = useLayout();
  const trackName = track.trackNumber
    ? t("player.track", { number: track.trackNumber })
    : t("page.video", { count: 1 });
  return (
    <View style={[screenStyles.column, styles.title]}>
      <AppText variant="label" color={onMain} isCentered>
        {joinDetails([t("common.page", { number: pageNumber }), trackName])}
      </AppText>
      <FittedText
        role="heading"
        variant={isCompact || isWide || hasLargeText ? "rowTitle" : "title"}
        color={onMain}
        isCentered
        isGerman
      >
        {track.title}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.tiny, paddingBottom: spacing.gap },
});
