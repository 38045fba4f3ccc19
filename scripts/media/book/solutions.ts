import type { TaskBlock } from "@/scripts/sources/blockSchemas";
import { parseMarkedText, removeMarks } from "@/scripts/sources/markedText";

import { shuffleTexts } from "./shuffleTexts";

/** Returns the label of the item at `index`: "a", "b" and so on. */
export function getItemLabel(index: number): string {
  return String.fromCharCode("a".charCodeAt(0) + index);
}

export function listGapSolutions(text: string): string[] {
  return parseMarkedText(text).flatMap((segment) => (segment.type === "gap" ? segment.text : []));
}

function formatGapSolutions(texts: string[]): string {
  return texts.flatMap(listGapSolutions).join(", ");
}

export function formatLabeledSolutions(solutions: string[]): string {
  return solutions.map((solution, index) => `${getItemLabel(index)})\u00a0${solution}`).join(" ");
}

/** Returns the answer key's entry for `task`, or "" if the task has no fixed solution. */
export function formatSolution(task: TaskBlock): string {
  switch (task.type) {
    case "dialogue":
      return formatGapSolutions(task.lines.map((line) => line.text));
    case "text":
      return formatGapSolutions(task.paragraphs);
    case "pictures":
      return formatGapSolutions(task.items.map((item) => item.caption));
    case "speak":
      return formatGapSolutions(task.bubbles);
    case "gaps":
      return formatLabeledSolutions(task.items.map((item) => formatGapSolutions([item])));
    case "choice":
    case "sentences":
      return formatLabeledSolutions(task.items.map((item) => item.answer));
    case "trueFalse":
      return formatLabeledSolutions(task.items.map((item) => (item.isTrue ? "richtig" : "falsch")));
    case "match":
      return formatLabeledSolutions(task.pairs.map((pair) => removeMarks(pair.right)));
    case "sequence":
      return shuffleTexts(task.items)
        .map((item) => task.items.indexOf(item) + 1)
        .join(", ");
    case "write":
      return "";
  }
}
