import isEqual from "lodash/isEqual";
import noop from "lodash/noop";

import { createId } from "@/src/utils/createId";

import { readJson, type ReadResult, updateJson, writeJson } from "./jsonStorage";
import { type Settings, storedSettingsSchema } from "./recordSchemas";
import { storageKeys } from "./storageKeys";

const SCHEMA_VERSION = 1;
const FIRST_LAUNCH_SETTINGS = { analyticsOn: true };

function parseSettings(json: unknown = FIRST_LAUNCH_SETTINGS): ReadResult<Settings> {
  const fields = storedSettingsSchema.safeParse(json).data ?? storedSettingsSchema.parse({});
  const settings = { ...fields, installId: fields.installId ?? createId() };
  return { value: settings, isValid: isEqual(settings, json) };
}

export function writeSettings(changes: Partial<Settings>): Promise<Settings> {
  return updateJson(storageKeys.settings, parseSettings, (settings) => ({
    ...settings,
    ...changes,
  }));
}

/** Reads the settings, and stores them with a new `installId` if they are missing or corrupt. */
export async function loadSettings(): Promise<Settings> {
  const { value: settings, isValid } = parseSettings(await readJson(storageKeys.settings));
  if (isValid) return settings;

  // A full disk must not prevent the launch. The next launch repeats both writes.
  await writeJson(storageKeys.schemaVersion, SCHEMA_VERSION).catch(noop);
  // `updateJson` reads again, so that one failed read does not replace valid settings.
  return updateJson(storageKeys.settings, parseSettings, (stored) => stored).catch(() => settings);
}
