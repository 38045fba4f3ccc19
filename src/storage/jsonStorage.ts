import AsyncStorage from "@react-native-async-storage/async-storage";
import PQueue from "p-queue";

import { storageKeyPrefixes } from "./storageKeys";

/** `isValid` is false when part of the stored text is missing from `value`. */
export type ReadResult<Value> = { value: Value; isValid: boolean };

/** `json` is `undefined` for a missing key and `null` for text that is not JSON. */
type ValueParser<Value> = (json: unknown) => ReadResult<Value>;

const writeQueue = new PQueue({ concurrency: 1 });

function parseJson(text: string | null): unknown {
  if (text === null) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns null for a corrupt value. iOS rejects the read of a value whose file is not UTF-8. */
export function readJson(key: string): Promise<unknown> {
  return AsyncStorage.getItem(key).then(parseJson, () => null);
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return writeQueue.add(() => AsyncStorage.setItem(key, JSON.stringify(value)));
}

/** Reads, updates and writes `key` with no other write in between. Backs up a corrupt value. */
export function updateJson<Value>(
  key: string,
  parseValue: ValueParser<Value>,
  updateValue: (value: Value) => Value,
): Promise<Value> {
  return writeQueue.add(async () => {
    const text = await AsyncStorage.getItem(key);
    const { value, isValid } = parseValue(parseJson(text));
    if (text !== null && !isValid) {
      await AsyncStorage.setItem(`${storageKeyPrefixes.backup}${key}:${Date.now()}`, text);
    }
    const updatedValue = updateValue(value);
    await AsyncStorage.setItem(key, JSON.stringify(updatedValue));
    return updatedValue;
  });
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).sort();
}

export function removeKeys(isObsoleteKey: (key: string) => boolean): Promise<void> {
  return writeQueue.add(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter(isObsoleteKey);
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  });
}
