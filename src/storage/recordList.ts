import type { z } from "zod";

import { compileSchema } from "./compileSchema";
import { readJson, type ReadResult, updateJson } from "./jsonStorage";

export type RecordList<Item> = {
  readRecords(): Promise<ReadResult<Item[]>>;
  updateRecords(update: (records: Item[]) => Item[]): Promise<Item[]>;
};

/** Accesses the JSON array under `key`. A record that fails `schema` does not affect the others. */
export function createRecordList<Item>(key: string, schema: z.ZodType<Item>): RecordList<Item> {
  function parseRecords(json: unknown = []): ReadResult<Item[]> {
    if (!Array.isArray(json)) return { value: [], isValid: false };
    const records = json.flatMap((item) => compileSchema(schema).safeParse(item).data ?? []);
    return { value: records, isValid: records.length === json.length };
  }

  return {
    readRecords: async () => parseRecords(await readJson(key)),
    updateRecords: (update) => updateJson(key, parseRecords, update),
  };
}
