import type { Word } from "@/src/data/contentSchemas";
import type { Game, GameResult } from "@/src/storage/recordSchemas";

import type { Outcome } from "./roundProgress";
import type { Scope } from "./scope";

export type WordOutcome = { word: Word; outcome: Outcome };

export type FinishedGame = {
  game: Game;
  scope: Scope;
  isRetry: boolean;
  wordOutcomes: WordOutcome[];
};

export function listMissedWords(wordOutcomes: WordOutcome[]): Word[] {
  return wordOutcomes.filter(({ outcome }) => outcome === "wrong").map(({ word }) => word);
}

/** Returns the record of a finished game, or null if every round was skipped. */
export function createGameResult(
  finishedGame: FinishedGame,
  id: string,
  finishTime: Date,
): GameResult | null {
  const { game, scope, isRetry, wordOutcomes } = finishedGame;
  const answers = wordOutcomes.filter(({ outcome }) => outcome !== "skipped");
  if (answers.length === 0) return null;

  const missedWordIds = listMissedWords(answers).map((word) => word.id);
  return {
    id,
    playedAt: finishTime.toISOString(),
    game,
    scopeType: scope.type,
    scopeId: scope.id,
    correct: answers.length - missedWordIds.length,
    total: answers.length,
    wordIds: answers.map(({ word }) => word.id),
    missedWordIds,
    isPartial: isRetry || answers.length < wordOutcomes.length,
  };
}
