import { listKeys, removeKeys } from "./jsonStorage";
import { createRecordList, type RecordList } from "./recordList";
import {
  type GameResult,
  gameResultSchema,
  isGameResult,
  quizResultSchema,
  type Result,
} from "./recordSchemas";
import { storageKeyPrefixes, storageKeys } from "./storageKeys";

const quizResultList = createRecordList(storageKeys.quizResults, quizResultSchema);

export function getGameResultsKey({ playedAt }: GameResult): string {
  return storageKeyPrefixes.gameResults + playedAt.slice(0, "YYYY-MM".length);
}

function getGameResultList(result: GameResult): RecordList<GameResult> {
  return createRecordList(getGameResultsKey(result), gameResultSchema);
}

function omitRecord<Item extends { id: string }>(records: Item[], { id }: Item): Item[] {
  return records.filter((record) => record.id !== id);
}

export async function readResults(): Promise<Result[]> {
  const monthKeys = await listKeys(storageKeyPrefixes.gameResults);
  const lists = [
    ...monthKeys.map((key) => createRecordList(key, gameResultSchema)),
    quizResultList,
  ];
  const listContents = await Promise.all(lists.map((list) => list.readRecords()));
  return listContents.map(({ value }) => value).flat();
}

/** Stores `result` once, however often it is called with the same `result.id`. */
export async function saveResult(result: Result): Promise<void> {
  if (isGameResult(result)) {
    await getGameResultList(result).updateRecords((list) => [...omitRecord(list, result), result]);
  } else {
    await quizResultList.updateRecords((list) => [...omitRecord(list, result), result]);
  }
}

export async function deleteResult(result: Result): Promise<void> {
  if (isGameResult(result)) {
    await getGameResultList(result).updateRecords((list) => omitRecord(list, result));
  } else {
    await quizResultList.updateRecords((list) => omitRecord(list, result));
  }
}

/** Deletes all favourites and results, and the backups of their corrupt values. */
export function deleteProgress(): Promise<void> {
  const prefixes = [
    storageKeys.favourites,
    storageKeys.quizResults,
    storageKeyPrefixes.gameResults,
  ].flatMap((prefix) => [prefix, storageKeyPrefixes.backup + prefix]);
  return removeKeys((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}
