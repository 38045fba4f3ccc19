import { type RandomSource, sampleItems, shuffleItems } from "./random";

const DECOY_COUNT = 2;
const DECOY_LETTERS = [..."abcdefghiklmnoprstuwzäöü"];
const MAX_WRONG_TAP_COUNT = 3;
const LETTER_PATTERN = /\p{L}/u;

export type LetterPuzzle = {
  /** Every character of the word. Spaces and punctuation are prefilled and have no tile. */
  characters: string[];
  tiles: string[];
};

export type LettersState = LetterPuzzle & {
  usedTileIndexes: number[];
  /** One entry per wrong tap. */
  wrongTileIndexes: number[];
};

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function createLetterPuzzle(lemma: string, random: RandomSource): LetterPuzzle {
  const text = lemma.normalize("NFC");
  const characters = [...text];
  const absentLetters = DECOY_LETTERS.filter((letter) => !text.toLowerCase().includes(letter));
  const decoys = sampleItems(absentLetters, DECOY_COUNT, random);
  return { characters, tiles: shuffleItems([...characters.filter(hasLetter), ...decoys], random) };
}

export function createLettersState(puzzle: LetterPuzzle): LettersState {
  return { ...puzzle, usedTileIndexes: [], wrongTileIndexes: [] };
}

/** Returns the index of the next letter in `characters`, or their count when the word is spelled. */
export function getCursorIndex({ characters, usedTileIndexes }: LettersState): number {
  const letterIndexes = characters.flatMap((character, index) =>
    hasLetter(character) ? index : [],
  );
  return letterIndexes.at(usedTileIndexes.length) ?? characters.length;
}

export function isWordSpelled(state: LettersState): boolean {
  return getCursorIndex(state) === state.characters.length;
}

/** The word is missed when this reaches 0. */
export function countRemainingAttempts({ wrongTileIndexes }: LettersState): number {
  return Math.max(0, MAX_WRONG_TAP_COUNT - wrongTileIndexes.length);
}

export function selectTile(state: LettersState, tileIndex: number): LettersState {
  if (isWordSpelled(state) || state.usedTileIndexes.includes(tileIndex)) return state;
  if (state.tiles[tileIndex] === state.characters[getCursorIndex(state)]) {
    return { ...state, usedTileIndexes: [...state.usedTileIndexes, tileIndex] };
  }
  return { ...state, wrongTileIndexes: [...state.wrongTileIndexes, tileIndex] };
}
