import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Summary } from "@/src/components/round/Summary";
import { AppText, Caption, SectionLabel } from "@/src/components/ui/AppText";
import { Button, SecondaryButton } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Grid } from "@/src/components/ui/Grid";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { createQuizResult, type FinishedQuiz, listMissedQuestions } from "@/src/domain/quiz";
import { spacing } from "@/src/theme/metrics";
import { createId } from "@/src/utils/createId";

type Props = FinishedQuiz & { onPlayAgain(): void };

export function QuizSummary({ onPlayAgain, ...finishedQuiz }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [result] = useState(() => createQuizResult(finishedQuiz, createId(), new Date()));
  const missedQuestions = listMissedQuestions(finishedQuiz);

  return (
    <Summary
      result={result}
      actions={
        <Grid columnCount={2}>
          <SecondaryButton
            label={t("common.back")}
            style={screenStyles.grow}
            onPress={() => navigation.goBack()}
          />
          <Button label={t("quiz.playAgain")} style={screenStyles.grow} onPress={onPlayAgain} />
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
