import maxBy from "lodash/maxBy";

export type Score = { correct: number; total: number };

/** The percentage of correct answers that earns the first, second and third star. */
const STAR_PERCENTAGES = [40, 70, 100];

export const MAX_STAR_COUNT = STAR_PERCENTAGES.length;

export function countStars(score: Score | undefined): number {
  if (!score) return 0;
  return STAR_PERCENTAGES.filter((percent) => score.correct * 100 >= score.total * percent).length;
}

export function getScoreRatio({ correct, total }: Score): number {
  return correct / total;
}

export function findBestScore(scores: Score[]): Score | undefined {
  return maxBy(scores, getScoreRatio);
}
