import { type ReactNode, useState } from "react";

import type { RootScreenProps } from "@/src/components/navigation/routes";
import { useScopeDescription } from "@/src/components/practice/useScopeDescription";
import type { Word } from "@/src/data/contentSchemas";
import { listMissedWords, type WordOutcome } from "@/src/domain/gameResult";
import { findNextGame } from "@/src/domain/rounds";
import { PaletteContext } from "@/src/hooks/usePalette";
import { useScopeContent } from "@/src/hooks/useScopeContent";
import type { Game } from "@/src/storage/recordSchemas";

import { GameSummary } from "./GameSummary";
import { MemoryGame } from "./MemoryGame";
import { RoundGame } from "./RoundGame";

type GameState = {
  game: Game;
  /** Replaces the scope's words in a retry of mistakes. */
  retryWords?: Word[];
  /** Present once the game has finished. */
  wordOutcomes?: WordOutcome[];
};

export function GameScreen({ route }: RootScreenProps<"Game">): ReactNode {
  const { scope } = route.params;
  const { palette } = useScopeDescription(scope);
  // The first value is kept, so that a content update does not change a running game.
  const [pool] = useState(useScopeContent(scope));
  const [{ game, retryWords, wordOutcomes }, setState] = useState<GameState>({
    game: route.params.game,
  });
  const targetWords = retryWords ?? pool.scopeWords;

  function handleFinish(outcomes: WordOutcome[]): void {
    setState({ game, retryWords, wordOutcomes: outcomes });
  }

  function renderPhase(): ReactNode {
    if (wordOutcomes) {
      return (
        <GameSummary
          game={game}
          scope={scope}
          isRetry={retryWords !== undefined}
          wordOutcomes={wordOutcomes}
          onRetryMistakes={() => setState({ game, retryWords: listMissedWords(wordOutcomes) })}
          onNextGame={() => setState({ game: findNextGame(game, pool.scopeWords) })}
        />
      );
    }
    if (game === "memory") return <MemoryGame targetWords={targetWords} onFinish={handleFinish} />;
    return <RoundGame game={game} targetWords={targetWords} pool={pool} onFinish={handleFinish} />;
  }

  return <PaletteContext value={palette}>{renderPhase()}</PaletteContext>;
}
