import type { GameResult } from "@/src/storage/recordSchemas";

/** Identifies the set of words that a game draws from. */
export type Scope = { type: GameResult["scopeType"]; id: string };

export const FAVOURITES_SCOPE: Scope = { type: "favourites", id: "favourites" };
export const DIFFICULT_WORDS_SCOPE: Scope = { type: "difficultWords", id: "difficultWords" };

export function getScopeKey({ type, id }: Scope): string {
  return `${type}:${id}`;
}
