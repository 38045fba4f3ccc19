import union from "lodash/union";

import type { Word } from "@/src/data/contentSchemas";

import { addDistinctWords } from "./distinctWords";
import type { WordOutcome } from "./gameResult";
import { type RandomSource, shuffleItems } from "./random";

const PAIR_COUNT = 6;

export type MemoryCard = { word: Word; face: "picture" | "text" };

export type MemoryState = {
  cards: MemoryCard[];
  /** The unmatched cards that are face up: none, one, or two that differ. */
  faceUpIndexes: number[];
  seenIndexes: number[];
  /** In the order in which they were matched. */
  matchedWords: Word[];
  missedWords: Word[];
};

type MemoryAction = { type: "flip"; cardIndex: number } | { type: "hideMismatch" };

export function createMemoryState(words: Word[], random: RandomSource): MemoryState {
  const cards = addDistinctWords([], words, PAIR_COUNT, random).flatMap((word): MemoryCard[] => [
    { word, face: "picture" },
    { word, face: "text" },
  ]);
  return {
    cards: shuffleItems(cards, random),
    faceUpIndexes: [],
    seenIndexes: [],
    matchedWords: [],
    missedWords: [],
  };
}

function flipCard(state: MemoryState, cardIndex: number): MemoryState {
  const { cards, faceUpIndexes, matchedWords } = state;
  const { word } = cards[cardIndex];
  if (faceUpIndexes.includes(cardIndex) || matchedWords.includes(word)) return state;

  const seenIndexes = union(state.seenIndexes, [cardIndex]);
  if (faceUpIndexes.length !== 1) return { ...state, seenIndexes, faceUpIndexes: [cardIndex] };

  const [firstIndex] = faceUpIndexes;
  const firstWord = cards[firstIndex].word;
  if (firstWord === word) {
    return { ...state, seenIndexes, faceUpIndexes: [], matchedWords: [...matchedWords, word] };
  }

  // A mismatch is a guess, not a miss, unless the first card's partner had been seen.
  const hasSeenPartner = state.seenIndexes.some(
    (index) => index !== firstIndex && cards[index].word === firstWord,
  );
  const missedWords = hasSeenPartner ? union(state.missedWords, [firstWord]) : state.missedWords;
  return { ...state, seenIndexes, faceUpIndexes: [firstIndex, cardIndex], missedWords };
}

export function hasMismatch({ faceUpIndexes }: MemoryState): boolean {
  return faceUpIndexes.length === 2;
}

export function reduceMemoryState(state: MemoryState, action: MemoryAction): MemoryState {
  if (action.type === "flip") return flipCard(state, action.cardIndex);
  return hasMismatch(state) ? { ...state, faceUpIndexes: [] } : state;
}

export function listMemoryOutcomes({ matchedWords, missedWords }: MemoryState): WordOutcome[] {
  return matchedWords.map((word) => ({
    word,
    outcome: missedWords.includes(word) ? "wrong" : "correct",
  }));
}
