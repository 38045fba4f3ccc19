import { type ReactNode, useState } from "react";

import { RoundShell } from "@/src/components/round/RoundShell";
import { useRounds } from "@/src/components/round/useRounds";
import type { Word } from "@/src/data/contentSchemas";
import type { WordOutcome } from "@/src/domain/gameResult";
import { createRounds, listRoundPictureUrls, type Round, type WordPool } from "@/src/domain/rounds";

import { GameRound } from "./GameRound";
import { usePrefetchedPictures } from "./usePrefetchedPictures";

type Props = {
  game: Round["game"];
  targetWords: Word[];
  pool: WordPool;
  onFinish(wordOutcomes: WordOutcome[]): void;
};

/** Runs any of the five games that ask one word per round. */
export function RoundGame({ game, targetWords, pool, onFinish }: Props): ReactNode {
  const [rounds] = useState(() => createRounds(game, targetWords, pool, Math.random));
  const { progress, controls } = useRounds(rounds.length, (outcomes) => {
    onFinish(outcomes.map((outcome, index) => ({ word: rounds[index].word, outcome })));
  });
  const nextRound = rounds.at(progress.roundIndex + 1);
  usePrefetchedPictures(nextRound ? listRoundPictureUrls(nextRound) : []);

  return (
    <RoundShell progress={progress} roundCount={rounds.length}>
      <GameRound key={progress.roundIndex} round={rounds[progress.roundIndex]} {...controls} />
    </RoundShell>
  );
}
