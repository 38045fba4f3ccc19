import type { Word } from "@/src/data/contentSchemas";
import { type Game, GAMES } from "@/src/storage/recordSchemas";

import { addDistinctWords } from "./distinctWords";
import { createLetterPuzzle, hasLetter, type LetterPuzzle } from "./letters";
import { type RandomSource, sampleItems, shuffleItems } from "./random";

const ROUND_COUNT = 10;
const OPTION_COUNT = 4;

export type ChoiceRound = {
  game: "findPicture" | "findWord" | "listen";
  word: Word;
  options: Word[];
};
export type LettersRound = { game: "letters"; word: Word; puzzle: LetterPuzzle };
export type ArticlesRound = { game: "articles"; word: Word };
export type Round = ChoiceRound | LettersRound | ArticlesRound;

/** Distractors come from `scopeWords`, and from `volumeWords` if the scope has too few. */
export type WordPool = { scopeWords: Word[]; volumeWords: Word[] };

function isUsableWord(game: Game, word: Word): boolean {
  if (game === "articles") return word.article !== "none" && !word.isPluralOnly;
  if (game === "letters") return hasLetter(word.lemma);
  return true;
}

export function canPlayGame(game: Game, words: Word[]): boolean {
  return words.some((word) => isUsableWord(game, word));
}

/** Returns the first playable game after `game`, continuing from the start after the last one. */
export function findNextGame(game: Game, words: Word[]): Game {
  const followingGames = [...GAMES.slice(GAMES.indexOf(game) + 1), ...GAMES];
  return followingGames.find((candidate) => canPlayGame(candidate, words)) ?? game;
}

function createOptions(word: Word, pool: WordPool, random: RandomSource): Word[] {
  const scopeOptions = addDistinctWords([word], pool.scopeWords, OPTION_COUNT, random);
  const options = addDistinctWords(scopeOptions, pool.volumeWords, OPTION_COUNT, random);
  return shuffleItems(options, random);
}

function createRound(game: Round["game"], word: Word, pool: WordPool, random: RandomSource): Round {
  if (game === "articles") return { game, word };
  if (game === "letters") return { game, word, puzzle: createLetterPuzzle(word.lemma, random) };
  return { game, word, options: createOptions(word, pool, random) };
}

/** Returns one round each for up to ten random `targetWords` that `game` can use. */
export function createRounds(
  game: Round["game"],
  targetWords: Word[],
  pool: WordPool,
  random: RandomSource,
): Round[] {
  const usableWords = targetWords.filter((word) => isUsableWord(game, word));
  const words = sampleItems(usableWords, ROUND_COUNT, random);
  return words.map((word) => createRound(game, word, pool, random));
}

export function listRoundPictureUrls(round: Round): string[] {
  const hasPictureOptions = round.game === "findPicture" || round.game === "listen";
  return (hasPictureOptions ? round.options : [round.word]).map(({ imageUrl }) => imageUrl);
}

/** Returns the clip that the round plays as its question, if it has one. */
export function getRoundPromptUrl({ game, word }: Round): string | undefined {
  return game === "listen" || game === "letters" ? word.audioUrl : undefined;
}
