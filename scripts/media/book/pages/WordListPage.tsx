import deburr from "lodash/deburr";
import type { ReactElement } from "react";

import { paginateItems } from "@/scripts/media/book/paginateItems";
import type { VolumeSource, WordSource } from "@/scripts/sources/sourceSchemas";

import { BookPage } from "./BookPage";
import { formatPlural, Headword } from "./Headword";

export const WORD_LIST_TITLE = "Wortliste";
const WORDS_PER_PAGE = 33;

type WordEntry = { word: WordSource; pageNumber?: number };
type Props = { volume: VolumeSource; pageNumber: number; entries: WordEntry[] };

/** A dictionary lists "sich freuen" under F. */
function getSortKey({ word }: WordEntry): string {
  return word.lemma.replace(/^sich /, "");
}

/** Returns the words of `volume` in alphabetical order, grouped by word list page. */
export function paginateWordList(volume: VolumeSource): WordEntry[][] {
  const entries = volume.modules.flatMap(({ words, pages }) =>
    words.map((word) => ({
      word,
      pageNumber: pages.find((page) => page.words.includes(word.id))?.number,
    })),
  );
  entries.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second), "de"));
  return paginateItems(entries, WORDS_PER_PAGE, () => 1);
}

export function WordListPage({ volume, pageNumber, entries }: Props): ReactElement {
  const initials = entries.map((entry) => deburr(getSortKey(entry))[0].toUpperCase());
  const title = `${WORD_LIST_TITLE} ${initials[0]} bis ${initials.at(-1)}`;
  return (
    <BookPage volume={volume} pageNumber={pageNumber} title={title}>
      <table className="word-list">
        <thead>
          <tr>
            <td />
            <td>Wort</td>
            <td>Plural</td>
            <td>Englisch</td>
            <td>Seite</td>
          </tr>
        </thead>
        <tbody>
          {entries.map((entry, index) => (
            <tr key={entry.word.id}>
              <th>{initials[index] !== initials[index - 1] && initials[index]}</th>
              <td>
                <Headword word={entry.word} />
              </td>
              <td>{formatPlural(entry.word)}</td>
              <td lang="en">{entry.word.translations.en}</td>
              <td>{entry.pageNumber}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </BookPage>
  );
}
