import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ScopeHeading } from "@/src/components/practice/ScopeHeading";
import { AppText, Caption } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { Mascot } from "@/src/components/ui/Mascot";
import { Screen } from "@/src/components/ui/Screen";
import { ScreenFooter } from "@/src/components/ui/ScreenFooter";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { findBestQuizScore, getScopeResults } from "@/src/domain/progress";
import type { Scope } from "@/src/domain/scope";
import { usePalette } from "@/src/hooks/usePalette";
import { useProgress } from "@/src/hooks/useProgress";
import { QUIZ_MODES, type QuizMode } from "@/src/storage/recordSchemas";
import { spacing } from "@/src/theme/metrics";

type Props = {
  moduleId: string;
  questionCount: number;
  mode: QuizMode;
  onChangeMode(mode: QuizMode): void;
  onStart(): void;
};

export function QuizIntro({
  moduleId,
  questionCount,
  mode,
  onChangeMode,
  onStart,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const scope: Scope = { type: "module", id: moduleId };
  const bestScore = findBestQuizScore(getScopeResults(useProgress(), scope), mode);
  const modeOptions = QUIZ_MODES.map((value) => ({ value, label: t(`quiz.modes.${value}`) }));

  return (
    <Screen palette={palette}>
      <ScreenHeader title={t("practice.quiz", { count: questionCount })} />
      <ScrollContent>
        <ScopeHeading scope={scope} />
        <View style={styles.description}>
          <Mascot name={mode === "hard" ? "listeningMascot" : "readingMascot"} size={210} />
          <AppText variant="rowTitle" isCentered>
            {t(`quiz.descriptions.${mode}`)}
          </AppText>
          <Caption variant="body" isCentered>
            {bestScore
              ? t("quiz.bestScore", { correct: bestScore.correct, total: bestScore.total })
              : t("quiz.notPlayed")}
          </Caption>
        </View>
      </ScrollContent>
      <ScreenFooter>
        <SegmentedControl
          label={t("quiz.mode")}
          options={modeOptions}
          value={mode}
          onChange={onChangeMode}
        />
        <Button icon="play" label={t("quiz.start")} onPress={onStart} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, justifyContent: "center", gap: spacing.gap },
});
