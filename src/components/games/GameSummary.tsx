import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { MessageScreen } from "@/src/components/navigation/MessageScreen";
import { useRootNavigation } from "@/src/components/navigation/useRootNavigation";
import { Summary } from "@/src/components/round/Summary";
import { SectionLabel } from "@/src/components/ui/AppText";
import { Button, SecondaryButton } from "@/src/components/ui/Button";
import { Grid } from "@/src/components/ui/Grid";
import { screenStyles } from "@/src/components/ui/screenStyles";
import { WordRow } from "@/src/components/words/WordRow";
import { createGameResult, type FinishedGame, listMissedWords } from "@/src/domain/gameResult";
import { usePalette } from "@/src/hooks/usePalette";
import { createId } from "@/src/utils/createId";

type Props = FinishedGame & { onRetryMistakes(): void; onNextGame(): void };

export function GameSummary({ onRetryMistakes, onNextGame, ...finishedGame }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const palette = usePalette();
  const [result] = useState(() => createGameResult(finishedGame, createId(), new Date()));
  const missedWords = listMissedWords(finishedGame.wordOutcomes);
  const hasMistakes = missedWords.length > 0;
  const NextGameButton = hasMistakes ? SecondaryButton : Button;

  if (!result) {
    return (
      <MessageScreen
        palette={palette}
        mascot="puzzledMascot"
        badge="wifi"
        title={t("games.allSkippedTitle")}
        body={t("games.allSkippedBody")}
      />
    );
  }

  return (
    <Summary
      result={result}
      actions={
        <>
          {hasMistakes && (
            <Button icon="retry" label={t("games.retryMistakes")} onPress={onRetryMistakes} />
          )}
          <Grid columnCount={2}>
            <SecondaryButton
              label={t("common.back")}
              style={screenStyles.grow}
              onPress={() => navigation.goBack()}
            />
            <NextGameButton
              label={t("games.nextGame")}
              style={screenStyles.grow}
              onPress={onNextGame}
            />
          </Grid>
        </>
      }
    >
      <SectionLabel>{t("games.wordsToRetry")}</SectionLabel>
      {missedWords.map((word) => (
        <WordRow key={word.id} word={word} pictureSize={48} />
      ))}
    </Summary>
  );
}
