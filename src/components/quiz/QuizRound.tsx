import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { FeedbackPanel } from "@/src/components/round/FeedbackPanel";
import { MediaErrorPanel } from "@/src/components/round/MediaErrorPanel";
import { PromptAndAnswers } from "@/src/components/round/PromptAndAnswers";
import { RoundLayout } from "@/src/components/round/RoundLayout";
import { RoundTip } from "@/src/components/round/RoundTip";
import type { RoundControls } from "@/src/components/round/useRounds";
import { Button } from "@/src/components/ui/Button";
import { ScreenFooter } from "@/src/components/ui/ScreenFooter";
import type { QuizQuestion } from "@/src/data/contentSchemas";
import { isSentenceCorrect } from "@/src/domain/sentence";
import { useAutoplayClip } from "@/src/hooks/useClip";
import type { QuizMode } from "@/src/storage/recordSchemas";

import { ChoiceOptions } from "./ChoiceOptions";
import { AudioPrompt, TextPrompt } from "./QuizPrompt";
import { SentenceBuilder } from "./SentenceBuilder";

type Props = RoundControls & {
  question: QuizQuestion;
  mode: QuizMode;
  onRestartInNormalMode(): void;
};

export function QuizRound({
  question,
  mode,
  outcome,
  streakLength,
  onAnswer,
  onContinue,
  onRestartInNormalMode,
}: Props): ReactNode {
  const { t } = useTranslation();
  const prompt = useAutoplayClip(question.promptAudioUrl);
  const [sentenceTileIndexes, setSentenceTileIndexes] = useState<number[]>([]);
  const isTextHidden = mode === "hard" && !outcome;
  const hasPromptFailed = isTextHidden && prompt.status === "failed";
  const isPromptLoading = isTextHidden && prompt.status === "loading";
  const canAnswer = !outcome && !hasPromptFailed && !isPromptLoading;

  function renderFooter(): ReactNode {
    if (outcome) {
      return (
        <FeedbackPanel
          isCorrect={outcome === "correct"}
          answer={question.answer}
          onContinue={onContinue}
        />
      );
    }
    if (hasPromptFailed) {
      return (
        <MediaErrorPanel
          message={t("games.soundFailed")}
          secondaryActionLabel={t("quiz.restartInNormalMode")}
          onSecondaryAction={onRestartInNormalMode}
          onRetry={prompt.playClip}
        />
      );
    }
    if (question.type === "choice") return null;
    const sentence = sentenceTileIndexes.map((tileIndex) => question.tokens[tileIndex]);
    return (
      <SafeAreaView edges={["bottom"]}>
        <ScreenFooter>
          <Button
            label={t("quiz.check")}
            disabled={sentence.length < question.tokens.length}
            onPress={() => onAnswer(isSentenceCorrect(sentence, question.answer))}
          />
        </ScreenFooter>
      </SafeAreaView>
    );
  }

  return (
    <RoundLayout
      instruction={t(`quiz.instructions.${mode === "hard" ? mode : question.type}`)}
      tip={<RoundTip text={t("quiz.tip")} streakLength={streakLength} />}
      footer={renderFooter()}
    >
      <PromptAndAnswers
        prompt={
          isTextHidden ? <AudioPrompt question={question} /> : <TextPrompt question={question} />
        }
      >
        {question.type === "choice" ? (
          <ChoiceOptions question={question} canAnswer={canAnswer} onAnswer={onAnswer} />
        ) : (
          <SentenceBuilder
            tokens={question.tokens}
            sentenceTileIndexes={sentenceTileIndexes}
            isEnabled={canAnswer}
            onChange={setSentenceTileIndexes}
          />
        )}
      </PromptAndAnswers>
    </RoundLayout>
  );
}
