import { type ReactNode, useState } from "react";

import { RoundShell } from "@/src/components/round/RoundShell";
import { useRounds } from "@/src/components/round/useRounds";
import type { QuizQuestion } from "@/src/data/contentSchemas";
import { createQuiz } from "@/src/domain/quiz";
import type { Outcome } from "@/src/domain/roundProgress";
import type { QuizMode } from "@/src/storage/recordSchemas";

import { QuizRound } from "./QuizRound";

type Props = {
  questions: QuizQuestion[];
  mode: QuizMode;
  onRestartInNormalMode(): void;
  onFinish(outcomes: Outcome[]): void;
};

export function QuizRounds({ questions, onFinish, ...roundProps }: Props): ReactNode {
  const [shuffledQuestions] = useState(() => createQuiz(questions, Math.random));
  const { progress, controls } = useRounds(questions.length, onFinish);
  return (
    <RoundShell progress={progress} roundCount={questions.length}>
      <QuizRound
        key={progress.roundIndex}
        question={shuffledQuestions[progress.roundIndex]}
        {...controls}
        {...roundProps}
      />
    </RoundShell>
  );
}
