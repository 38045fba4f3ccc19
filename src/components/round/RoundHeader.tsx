import times from "lodash/times";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Caption } from "@/src/components/ui/AppText";
import { IconButton } from "@/src/components/ui/IconButton";
import type { RoundProgress } from "@/src/domain/roundProgress";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import { colors } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, radii, spacing } from "@/src/theme/metrics";

import { OutcomeBadge } from "./OutcomeBadge";

type Props = { progress: RoundProgress; roundCount: number };

export function RoundHeader({ progress: { roundIndex, outcomes }, roundCount }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const palette = usePalette();
  const { isCompact, scale } = useLayout();
  const dotSize = isCompact ? 15 : 19;
  const roundNumber = Math.min(roundIndex + 1, roundCount);

  function renderDot(index: number): ReactNode {
    if (index < outcomes.length) {
      return <OutcomeBadge key={index} outcome={outcomes[index]} size={dotSize} />;
    }
    const isCurrent = index === roundIndex;
    const width = dotSize * scale * (isCurrent ? 1 : 0.62);
    const backgroundColor = isCurrent ? palette.main : colors.border;
    return <View key={index} style={[styles.dot, { width, backgroundColor }]} />;
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        iconSize={24}
        label={t("common.close")}
        color={colors.textSecondary}
        onPress={() => navigation.goBack()}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t("games.round", { number: roundNumber, total: roundCount })}
        style={[styles.dots, { gap: (isCompact ? 3 : 5) * scale }]}
      >
        {times(roundCount, renderDot)}
      </View>
      <Caption aria-hidden variant="captionBold" isCentered style={styles.counter}>
        {roundNumber}/{roundCount}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.small,
    paddingTop: spacing.small,
  },
  dots: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
  },
  dot: { aspectRatio: 1, borderRadius: radii.round },
  counter: { minWidth: MIN_TOUCH_SIZE, marginRight: spacing.tiny },
});
