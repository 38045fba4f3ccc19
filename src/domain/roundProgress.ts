import takeRightWhile from "lodash/takeRightWhile";

export type Outcome = "correct" | "wrong" | "skipped";

/** The state of a game or quiz. `outcomes[roundIndex]` exists once the round is answered. */
export type RoundProgress = { roundIndex: number; outcomes: Outcome[] };

/** `roundIndex` names the round that was tapped, so a repeated tap cannot reach the next one. */
export type RoundAction =
  | { type: "answer"; roundIndex: number; isCorrect: boolean }
  | { type: "skip"; roundIndex: number }
  | { type: "advance"; roundIndex: number };

export const initialRoundProgress: RoundProgress = { roundIndex: 0, outcomes: [] };

export function reduceRoundProgress(state: RoundProgress, action: RoundAction): RoundProgress {
  const { roundIndex, outcomes } = state;
  if (action.roundIndex !== roundIndex) return state;

  const isAnswered = outcomes.length > roundIndex;
  switch (action.type) {
    case "answer":
      if (isAnswered) return state;
      return { roundIndex, outcomes: [...outcomes, action.isCorrect ? "correct" : "wrong"] };
    case "skip":
      if (isAnswered) return state;
      return { roundIndex: roundIndex + 1, outcomes: [...outcomes, "skipped"] };
    case "advance":
      return isAnswered ? { roundIndex: roundIndex + 1, outcomes } : state;
  }
}

/** Returns the number of consecutive correct answers up to the latest one. */
export function getStreakLength({ outcomes }: RoundProgress): number {
  return takeRightWhile(outcomes, (outcome) => outcome === "correct").length;
}
