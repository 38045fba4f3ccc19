import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { findSubtitle } from "@/src/data/cues";
import { useLayout } from "@/src/hooks/useLayout";
import { useObservable } from "@/src/hooks/useObservable";
import type { Playback } from "@/src/services/playback/playback";
import { colors } from "@/src/theme/colors";
import { radii, spacing } from "@/src/theme/metrics";

import { PlayerOption } from "./PlayerOption";
import { useCues } from "./useCues";

type Props = { subtitleUrl: string; playback: Playback };

export function Subtitles({ subtitleUrl, playback }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { data: cues = [], isError, refetch } = useCues(subtitleUrl);
  const subtitle = useObservable(playback.state, ({ positionSec }) =>
    findSubtitle(cues, positionSec),
  );

  if (isError) {
    return (
      <PlayerOption icon="retry" label={t("player.retrySubtitles")} onPress={() => refetch()} />
    );
  }
  if (!subtitle) return null;
  return (
    <AppText
      variant={isCompact ? "bodyBold" : "rowTitle"}
      color={colors.onDark}
      isCentered
      isGerman
      style={styles.subtitle}
    >
      {subtitle}
    </AppText>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.button,
    backgroundColor: colors.videoBackground,
    overflow: "hidden",
  },
});
