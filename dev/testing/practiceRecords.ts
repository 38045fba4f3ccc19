import { randomUUID } from "node:crypto";

import range from "lodash/range";

import { device, readStoredJson } from "./fakeDevice";
import { createMediaUrl } from "./fixtureCourse";

export function buildWord(id, fields = {}) {
  return {
    id,
    moduleId: "a1-1-m1",
    article: "das",
    lemma: id,
    translations: { en: id },
    imageUrl: createMediaUrl(id, "webp"),
    audioUrl: createMediaUrl(id, "m4a"),
    ...fields,
  };
}

export function buildWords(wordCount) {
  return range(1, wordCount + 1).map((number) => buildWord(`word-${number}`));
}

const PLAYED_AT = "2026-03-10T08:00:00.000Z";

/** The storage key of a result from `buildGameResult` with the default `playedAt`. */
export const GAME_RESULTS_KEY = "gameResults:2026-03";

export function buildGameResult(fields = {}) {
  return {
    id: randomUUID(),
    playedAt: PLAYED_AT,
    game: "findWord",
    scopeType: "module",
    scopeId: "a1-1-m1",
    correct: 8,
    total: 10,
    wordIds: [],
    missedWordIds: [],
    isPartial: false,
    ...fields,
  };
}

export function buildQuizResult(fields = {}) {
  return {
    id: randomUUID(),
    playedAt: PLAYED_AT,
    moduleId: "a1-1-m1",
    mode: "normal",
    correct: 1,
    total: 2,
    ...fields,
  };
}

export function buildFavourite(wordId) {
  return { id: randomUUID(), wordId, createdAt: PLAYED_AT };
}

export function listStoredGameResults() {
  const keys = [...device.storage.keys()].filter((key) => key.startsWith("gameResults:"));
  return keys.flatMap(readStoredJson);
}
