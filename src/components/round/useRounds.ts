import { useState } from "react";

import {
  getStreakLength,
  initialRoundProgress,
  type Outcome,
  reduceRoundProgress,
  type RoundAction,
  type RoundProgress,
} from "@/src/domain/roundProgress";

export type RoundControls = {
  /** Undefined until the current round is answered. */
  outcome: Outcome | undefined;
  streakLength: number;
  onAnswer(isCorrect: boolean): void;
  onSkip(): void;
  onContinue(): void;
};

type Rounds = { progress: RoundProgress; controls: RoundControls };

/** Steps through `roundCount` rounds, and calls `onFinish` instead of leaving the last one. */
export function useRounds(roundCount: number, onFinish: (outcomes: Outcome[]) => void): Rounds {
  const [progress, setProgress] = useState(initialRoundProgress);
  const { roundIndex, outcomes } = progress;

  function dispatch(action: RoundAction): void {
    const nextProgress = reduceRoundProgress(progress, action);
    if (nextProgress.roundIndex === roundCount) onFinish(nextProgress.outcomes);
    // Two taps can arrive before a render, so the update starts from the latest state.
    else setProgress((latestProgress) => reduceRoundProgress(latestProgress, action));
  }

  return {
    progress,
    controls: {
      outcome: outcomes.at(roundIndex),
      streakLength: getStreakLength(progress),
      onAnswer: (isCorrect) => dispatch({ type: "answer", roundIndex, isCorrect }),
      onSkip: () => dispatch({ type: "skip", roundIndex }),
      onContinue: () => dispatch({ type: "advance", roundIndex }),
    },
  };
}
