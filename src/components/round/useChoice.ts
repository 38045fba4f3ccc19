import { useState } from "react";

import { getOptionState, type OptionState } from "@/src/domain/optionState";

export type AnswerProps = {
  /** False while the round's question is not available, and after the answer. */
  canAnswer: boolean;
  onAnswer(isCorrect: boolean): void;
};

type OptionProps = { state: OptionState; disabled: boolean; onPress(): void };

type Choice<Option> = { isAnswered: boolean; getOptionProps(option: Option): OptionProps };

/** Tracks the selection of a multiple-choice round. The first selection counts. */
export function useChoice<Option>(
  answer: Option,
  { canAnswer, onAnswer }: AnswerProps,
): Choice<Option> {
  const [selection, setSelection] = useState<Option>();

  return {
    isAnswered: selection !== undefined,
    getOptionProps: (option) => ({
      state: getOptionState(option, answer, selection),
      disabled: !canAnswer,
      onPress: () => {
        setSelection((firstSelection) => firstSelection ?? option);
        onAnswer(option === answer);
      },
    }),
  };
}
