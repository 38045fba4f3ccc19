import { DEFINITE_ARTICLES, type DefiniteArticle } from "@/src/data/contentSchemas";

export type Segment =
  | { type: "plain" | "highlight" | "gap"; text: string }
  | { type: "article"; article: DefiniteArticle; text: string };

const MARK_PATTERN = /(_[^_[\]{}]+_|\[[^_[\]{}]+\]|\{(?:der|die|das):[^_[\]{}]+\})/;
const MARK_CHARACTER_PATTERN = /[_[\]{}]/;

function parseMark(mark: string): Segment {
  const article = DEFINITE_ARTICLES.find((candidate) => mark.startsWith(`{${candidate}:`));
  if (article) return { type: "article", article, text: mark.slice(mark.indexOf(":") + 1, -1) };
  return { type: mark.startsWith("_") ? "highlight" : "gap", text: mark.slice(1, -1) };
}

/** Splits `text` at the marks that `markedTextSchema` describes. */
export function parseMarkedText(text: string): Segment[] {
  // `split` puts the captured marks at the odd indexes.
  return text
    .split(MARK_PATTERN)
    .map((part, index): Segment => (index % 2 ? parseMark(part) : { type: "plain", text: part }))
    .filter((segment) => segment.text !== "");
}

/** Returns `text` as it reads, with each gap replaced by its solution. */
export function removeMarks(text: string): string {
  return parseMarkedText(text)
    .map((segment) => segment.text)
    .join("");
}

export function hasValidMarks(text: string): boolean {
  return !MARK_CHARACTER_PATTERN.test(removeMarks(text));
}
