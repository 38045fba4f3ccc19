export type OptionState = "open" | "correct" | "wrong" | "unselected";

/** Returns how `option` is marked. `selection` is undefined until the round is answered. */
export function getOptionState<Option>(
  option: Option,
  answer: Option,
  selection: Option | undefined,
): OptionState {
  if (selection === undefined) return "open";
  if (option === answer) return "correct";
  return option === selection ? "wrong" : "unselected";
}
