import type { QuizQuestion } from "@/src/data/contentSchemas";

import { type RandomSource, shuffleItems } from "./random";
import { shuffleTokens } from "./sentence";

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
