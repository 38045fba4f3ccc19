import type { QuizQuestion } from "@/src/data/contentSchemas";
import type { QuizMode, QuizResult } from "@/src/storage/recordSchemas";

import { type RandomSource, shuffleItems } from "./random";
import type { Outcome } from "./roundProgress";
import { shuffleTokens } from "./sentence";

export type FinishedQuiz = {
  moduleId: string;
  mode: QuizMode;
  questions: QuizQuestion[];
  outcomes: Outcome[];
};

function shuffleQuestion(question: QuizQuestion, random: RandomSource): QuizQuestion {
  if (question.type === "build") {
    return { ...question, tokens: shuffleTokens(question.tokens, question.answer, random) };
  }
  const correctOption = question.options[question.correctIndex];
  const options = shuffleItems([...new Set(question.options)], random);
  return { ...question, options, correctIndex: options.indexOf(correctOption) };
}

/** Returns `questions` in the book's order, each with its options or tiles shuffled. */
export function createQuiz(questions: QuizQuestion[], random: RandomSource): QuizQuestion[] {
  return questions.map((question) => shuffleQuestion(question, random));
}

export function listMissedQuestions({ questions, outcomes }: FinishedQuiz): QuizQuestion[] {
  return questions.filter((_, index) => outcomes[index] !== "correct");
}

export function createQuizResult(
  finishedQuiz: FinishedQuiz,
  id: string,
  finishTime: Date,
): QuizResult {
  const { moduleId, mode, questions } = finishedQuiz;
  return {
    id,
    playedAt: finishTime.toISOString(),
    moduleId,
    mode,
    correct: questions.length - listMissedQuestions(finishedQuiz).length,
    total: questions.length,
  };
}
