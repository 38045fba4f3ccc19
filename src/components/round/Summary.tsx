import times from "lodash/times";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/src/components/ui/AppText";
import { EntranceAnimation } from "@/src/components/ui/EntranceAnimation";
import { InputGuard } from "@/src/components/ui/InputGuard";
import { Mascot } from "@/src/components/ui/Mascot";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenFooter } from "@/src/components/ui/ScreenFooter";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { Star } from "@/src/components/ui/Stars";
import { countStars, MAX_STAR_COUNT } from "@/src/domain/scoring";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useLayout } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/hooks/usePalette";
import type { Result } from "@/src/storage/recordSchemas";
import { colors } from "@/src/theme/colors";
import { durationsMs, maxWidths, spacing } from "@/src/theme/metrics";
import { joinLabels } from "@/src/utils/text";

import { SavedResultStatus } from "./SavedResultStatus";

const PRAISE_KEYS_BY_STAR_COUNT = ["noStar", "oneStar", "twoStars", "threeStars"] as const;

type Props = {
  result: Result;
  actions: ReactNode;
  /** The mistakes to review, if there are any. */
  children: ReactNode;
};

/** The last screen of a game or quiz. Showing it stores `result`. */
export function Summary({ result, actions, children }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isWide } = useLayout();
  const starCount = countStars(result);
  const hasMistakes = result.correct < result.total;
  const score = t("games.score", { correct: result.correct, total: result.total });
  useAnnouncement(joinLabels([score, t("common.starsCount", { count: starCount })]));

  return (
    <Screen palette={palette}>
      <ScrollContent maxWidth={isWide ? maxWidths.wide : maxWidths.content}>
        <View style={[styles.body, isWide && styles.wideBody]}>
          <View style={[styles.score, isWide && styles.column]}>
            <EntranceAnimation from={{ scale: 0.6 }}>
              <Mascot
                name={starCount > 0 ? "celebratingMascot" : "readingMascot"}
                size={hasMistakes && !isWide ? 160 : 240}
                backgroundColor={colors.successLight}
              />
            </EntranceAnimation>
            <View style={styles.stars}>
              {times(MAX_STAR_COUNT, (index) => (
                <EntranceAnimation
                  key={index}
                  from={{ scale: 2 }}
                  delayMs={(index + 1) * durationsMs.medium}
                >
                  <Star isEarned={index < starCount} size={40} />
                </EntranceAnimation>
              ))}
            </View>
            <AppText role="heading" variant="title" isCentered isGerman>
              {t(`games.praise.${PRAISE_KEYS_BY_STAR_COUNT[starCount]}`)}
            </AppText>
            <Caption variant="rowTitle" isCentered>
              {score}
            </Caption>
            <SavedResultStatus result={result} />
          </View>
          {hasMistakes && (
            <View style={[styles.mistakes, isWide && styles.column]}>{children}</View>
          )}
        </View>
      </ScrollContent>
      <InputGuard>
        <ScreenFooter>{actions}</ScreenFooter>
      </InputGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: "center", gap: spacing.card, paddingTop: spacing.gap },
  wideBody: { flexDirection: "row", alignItems: "center" },
  column: { flex: 1 },
  score: { gap: spacing.tiny },
  stars: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.gap,
    marginTop: -spacing.gap,
  },
  mistakes: { gap: spacing.small },
});
