import groupBy from "lodash/groupBy";

import {
  type Game,
  type GameResult,
  isGameResult,
  type QuizMode,
  type Result,
} from "@/src/storage/recordSchemas";

import { getScopeKey, type Scope } from "./scope";
import { findBestScore, getScoreRatio, type Score } from "./scoring";

const CORRECT_GAMES_TO_CLEAR_WORD = 2;

export type Progress = {
  /** All results, oldest first. */
  results: Result[];
  resultsByScopeKey: Partial<Record<string, Result[]>>;
  difficultWordIds: string[];
};

export function getResultScope(result: Result): Scope {
  if (isGameResult(result)) return { type: result.scopeType, id: result.scopeId };
  return { type: "module", id: result.moduleId };
}

/** A word is difficult from a miss until it has been answered correctly in two later games. */
function findDifficultWordIds(resultsOldestFirst: GameResult[]): string[] {
  const correctCountByWordId = new Map<string, number>();
  for (const { wordIds, missedWordIds } of resultsOldestFirst) {
    for (const wordId of wordIds) {
      const correctCount = correctCountByWordId.get(wordId);
      if (correctCount !== undefined) correctCountByWordId.set(wordId, correctCount + 1);
    }
    for (const wordId of missedWordIds) correctCountByWordId.set(wordId, 0);
  }
  return [...correctCountByWordId]
    .filter(([, correctCount]) => correctCount < CORRECT_GAMES_TO_CLEAR_WORD)
    .map(([wordId]) => wordId);
}

function compareByPlayedAt(first: Result, second: Result): number {
  if (first.playedAt === second.playedAt) return 0;
  return first.playedAt < second.playedAt ? -1 : 1;
}

export function computeProgress(unsortedResults: Result[]): Progress {
  const results = [...unsortedResults].sort(compareByPlayedAt);
  return {
    results,
    resultsByScopeKey: groupBy(results, (result) => getScopeKey(getResultScope(result))),
    difficultWordIds: findDifficultWordIds(results.filter(isGameResult)),
  };
}

export function getScopeResults(progress: Progress, scope: Scope): Result[] {
  return progress.resultsByScopeKey[getScopeKey(scope)] ?? [];
}

/** Returns the best complete result of `game`, or of any game if `game` is omitted. */
export function findBestGameScore(results: Result[], game?: Game): Score | undefined {
  const completeResults = results.filter(isGameResult).filter(({ isPartial }) => !isPartial);
  return findBestScore(completeResults.filter((result) => !game || result.game === game));
}

export function findBestQuizScore(results: Result[], mode: QuizMode): Score | undefined {
  return findBestScore(results.filter((result) => !isGameResult(result) && result.mode === mode));
}

/** Returns whether `result` beats an earlier result of the same game or quiz mode and scope. */
export function isNewBest(progress: Progress, result: Result): boolean {
  if (isGameResult(result) && result.isPartial) return false;
  const scopeResults = getScopeResults(progress, getResultScope(result));
  const otherResults = scopeResults.filter(({ id }) => id !== result.id);
  const previousBest = isGameResult(result)
    ? findBestGameScore(otherResults, result.game)
    : findBestQuizScore(otherResults, result.mode);
  return previousBest !== undefined && getScoreRatio(result) > getScoreRatio(previousBest);
}
