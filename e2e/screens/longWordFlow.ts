import sortBy from "lodash/sortBy";

import type { AppDriver } from "@/e2e/support/AppDriver";
import { revealTextCard } from "@/e2e/support/memory";
import { missLettersWord, spellWord, startGame } from "@/e2e/support/rounds";
import { formatWord } from "@/src/domain/words";

import type { ScreenFlow } from "./screenFlow";

/** Fills the Memory board, which gives its narrowest cards. */
const WORD_COUNT = 6;

/** Ranks by the longest part between spaces, because only that part cannot wrap. */
function listLongestWords(app: AppDriver) {
  const words = [...app.course.catalog.wordsById.values()];
  return sortBy(
    words,
    ({ lemma }) => -Math.max(...lemma.split(" ").map((part) => part.length)),
  ).slice(0, WORD_COUNT);
}

export const longWordFlow: ScreenFlow = {
  name: "long-word",
  states: [
    {
      name: "list",
      isCapturedAtEverySize: true,
      enterState: (app) => app.launchAtFavourites(listLongestWords(app)),
      expectedText: "Practise these words",
    },
    {
      name: "card",
      isCapturedAtEverySize: true,
      enterState: (app) =>
        app.pressButtons(`Open card: ${formatWord(listLongestWords(app)[0])}`, "Translation"),
      expectedText: `1 of ${WORD_COUNT}`,
    },
    {
      name: "memory",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        await app.pressButtons("Back", "Practise these words");
        await startGame(app, "memory");
        await revealTextCard(app, listLongestWords(app)[0]);
      },
      expectedText: "Find the pairs",
    },
    {
      name: "letters-hint",
      isCapturedAtEverySize: true,
      enterState: async (app) => {
        const [word] = listLongestWords(app);
        await app.launchAtFavourites([word]);
        await app.pressButtons("Practise these words");
        await startGame(app, "letters");
        await missLettersWord(app, word);
      },
      expectedText: "Follow the golden letters",
    },
    {
      name: "letters-spelled",
      isCapturedAtEverySize: true,
      enterState: (app) => spellWord(app, listLongestWords(app)[0]),
      expectedText: "Continue",
    },
  ],
};
