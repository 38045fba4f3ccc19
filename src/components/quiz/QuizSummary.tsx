import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Summary } from "@/src/components/round/Summary";
import { AppText, Caption, SectionLabel } from "@/src/components/ui/AppText";
import { Button, SecondaryButton } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Grid } from "@/src/components/ui/Grid";
import type { QuizQuestion } from "@/src/data/contentSchemas";
import type { Outcome } from "@/src/domain/roundProgress";
import type { QuizMode, QuizResult } from "@/src/storage/recordSchemas";
import { spacing } from "@/src/theme/metrics";
import { createId } from "@/src/utils/createId";

type Props = {
  moduleId: string;
  mode: QuizMode;
  questions: QuizQuestion[];
  outcomes: Outcome[];
  onPlayAgain(): void;
};

export function QuizSummary({
  moduleId,
  mode,
  questions,
  outcomes,
  onPlayAgain,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const missedQuestions = questions.filter((_, index) => outcomes[index] !== "correct");
  const [result] = useState<QuizResult>(() => ({
    id: createId(),
    moduleId,
    mode,
    correct: questions.length - missedQuestions.length,
    total: questions.length,
    playedAt: new Date().toISOString(),
  }));

  return (
    <Summary
      result={result}
      actions={
        <Grid columnCount={2}>
          <SecondaryButton label={t("common.back")} onPress={() => navigation.goBack()} />
          <Button label={t("quiz.playAgain")} onPress={onPlayAgain} />
        </Grid>
      }
    >
      <SectionLabel>{t("quiz.review")}</SectionLabel>
      {missedQuestions.map(({ id, promptText, answer }) => (
        <Card key={id} style={styles.question}>
          <Caption isGerman>{promptText}</Caption>
          <AppText variant="bodyBold" isGerman>
            {answer}
          </AppText>
        </Card>
      ))}
    </Summary>
  );
}

const styles = StyleSheet.create({ question: { gap: 2, padding: spacing.card } });
