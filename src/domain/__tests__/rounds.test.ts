import fc from "fast-check";
import countBy from "lodash/countBy";
import times from "lodash/times";

import { buildWord, buildWords } from "@/dev/testing/practiceRecords";
import { createSeededRandom } from "@/dev/testing/seededRandom";
import { createMemoryState } from "@/src/domain/memory";
import { canPlayGame, createRounds, findNextGame } from "@/src/domain/rounds";

const VOLUME_WORDS = buildWords(8);

function createScopeRounds(game, scopeWords, random = createSeededRandom()) {
  const pool = { scopeWords, volumeWords: [...scopeWords, ...VOLUME_WORDS] };
  return createRounds(game, scopeWords, pool, random);
}

function countDistinct(items, field) {
  return new Set(items.map((item) => item[field])).size;
}

describe("for any scope of 1 to 70 words", () => {
  // The small alphabet and picture set make words share lemmas and pictures.
  const wordFieldsArbitrary = fc.record({
    lemma: fc.stringMatching(/^[Aaü][aß -]{0,3}$/),
    article: fc.constantFrom("der", "die", "das", "none"),
    isPluralOnly: fc.boolean(),
    imageUrl: fc.nat(9).map((digit) => `media/picture.0000000${digit}.webp`),
  });
  const scopeArbitrary = fc
    .array(wordFieldsArbitrary, { minLength: 1, maxLength: 70, size: "max" })
    .map((rows) => rows.map((fields, index) => buildWord(`scope-${index}`, fields)));

  function assertForAnyScope(assertScope) {
    const property = fc.property(scopeArbitrary, fc.nat(), (words, seed) => {
      assertScope(words, createSeededRandom(seed));
    });
    const examples = [1, 70].map((wordCount) => [buildWords(wordCount), 1]);
    fc.assert(property, { seed: 1, examples });
  }

  test.each(["findPicture", "findWord", "listen", "letters"])(
    "%s asks ten different words of the scope, or all of them",
    (game) => {
      assertForAnyScope((words, random) => {
        const askedWords = createScopeRounds(game, words, random).map(({ word }) => word);

        expect(askedWords).toHaveLength(Math.min(10, words.length));
        expect(words.filter((word) => askedWords.includes(word))).toHaveLength(askedWords.length);
      });
    },
  );

  test.each(["findPicture", "findWord", "listen"])(
    "%s offers the answer once among four different lemmas and pictures",
    (game) => {
      assertForAnyScope((words, random) => {
        for (const { word, options } of createScopeRounds(game, words, random)) {
          expect(options).toHaveLength(4);
          expect(options).toContain(word);
          expect(countDistinct(options, "lemma")).toBe(4);
          expect(countDistinct(options, "imageUrl")).toBe(4);
        }
      });
    },
  );

  test("articles asks up to ten nouns that have a singular", () => {
    assertForAnyScope((words, random) => {
      const nouns = words.filter(
        ({ article, isPluralOnly }) => article !== "none" && !isPluralOnly,
      );

      const askedWords = createScopeRounds("articles", words, random).map(({ word }) => word);

      expect(askedWords).toHaveLength(Math.min(10, nouns.length));
      expect(nouns.filter((word) => askedWords.includes(word))).toHaveLength(askedWords.length);
    });
  });

  test("letters offers the word's letters and two decoys that it lacks", () => {
    assertForAnyScope((words, random) => {
      for (const { word, puzzle } of createScopeRounds("letters", words, random)) {
        const letters = word.lemma.match(/\p{L}/gu);
        const wordTiles = puzzle.tiles.filter((tile) =>
          word.lemma.toLowerCase().includes(tile.toLowerCase()),
        );

        expect(wordTiles.sort()).toEqual(letters.sort());
        expect(puzzle.tiles).toHaveLength(letters.length + 2);
      }
    });
  });

  test("memory deals one to six pairs whose lemmas and pictures differ", () => {
    assertForAnyScope((words, random) => {
      const cardWords = createMemoryState(words, random).cards.map(({ word }) => word);
      const pairCount = cardWords.length / 2;

      expect([1, 2, 3, 4, 5, 6]).toContain(pairCount);
      expect(countDistinct(cardWords, "lemma")).toBe(pairCount);
      expect(countDistinct(cardWords, "imageUrl")).toBe(pairCount);
    });
  });
});

describe("options", () => {
  function listOptionIds(word, pool) {
    const [{ options }] = createRounds("findPicture", [word], pool, createSeededRandom());
    return options.map(({ id }) => id).sort();
  }

  test("are correct equally often in each position, including the last", () => {
    const random = createSeededRandom();
    const rounds = times(400, () => createScopeRounds("findWord", VOLUME_WORDS, random)).flat();

    const roundCounts = countBy(rounds, ({ word, options }) => options.indexOf(word));

    const shares = Object.values(roundCounts).map((roundCount) => roundCount / rounds.length);
    expect(shares).toEqual(times(4, () => expect.closeTo(0.25, 1)));
  });

  test("come from a scope that has enough words", () => {
    const scopeWords = ["a", "b", "c", "d"].map((id) => buildWord(id));

    expect(listOptionIds(scopeWords[0], { scopeWords, volumeWords: VOLUME_WORDS })).toEqual([
      "a",
      "b",
      "c",
      "d",
    ]);
  });

  test("are completed from the volume for a small scope", () => {
    const scopeWords = [buildWord("a"), buildWord("b")];

    expect(listOptionIds(scopeWords[0], { scopeWords, volumeWords: buildWords(2) })).toEqual([
      "a",
      "b",
      "word-1",
      "word-2",
    ]);
  });

  test.each([
    ["lemma in another case", { lemma: "Essen" }, { lemma: "essen" }],
    [
      "picture under another name",
      { imageUrl: "media/a.0123abcd.webp" },
      { imageUrl: "media/b.0123abcd.webp" },
    ],
    ["translation", { translations: { en: "bye" } }, { translations: { en: "bye" } }],
  ])("omit a word with the answer's %s", (_, answerFields, otherFields) => {
    const scopeWords = [buildWord("a", answerFields), buildWord("b", otherFields), buildWord("c")];

    expect(listOptionIds(scopeWords[0], { scopeWords, volumeWords: [] })).toEqual(["a", "c"]);
  });

  test("include words that have no translation", () => {
    const scopeWords = ["a", "b"].map((id) => buildWord(id, { translations: {} }));

    expect(listOptionIds(scopeWords[0], { scopeWords, volumeWords: [] })).toEqual(["a", "b"]);
  });
});

test("letters cannot be played with a word that has no letter", () => {
  expect(canPlayGame("letters", [buildWord("100")])).toBe(false);
});

test.each([
  ["listen", "der", "memory"],
  ["articles", "der", "findPicture"],
  ["letters", "none", "findPicture"],
])("the game after %s for a word with article %s is %s", (game, article, expectedGame) => {
  expect(findNextGame(game, [buildWord("a", { article })])).toBe(expectedGame);
});
