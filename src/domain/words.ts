import type { Word } from "@/src/data/contentSchemas";

/** Returns "die Schere" for a noun and the bare lemma for any other word. */
export function formatWord({ article, lemma }: Pick<Word, "article" | "lemma">): string {
  return article === "none" ? lemma : `${article} ${lemma}`;
}

export function formatPlural({ plural }: Word): string | undefined {
  return plural && `die ${plural}`;
}

/** Returns the English translation in either interface language, since the word is German. */
export function getTranslation({ translations }: Word): string | undefined {
  return translations.en ?? Object.values(translations).at(0);
}
