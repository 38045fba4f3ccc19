import omit from "lodash/omit";
import pick from "lodash/pick";

import { removeMarks } from "@/scripts/sources/markedText";
import type { FieldLocator, FieldPath } from "@/scripts/sources/readYamlFile";
import type { VolumeSource } from "@/scripts/sources/sourceSchemas";
import { PAGE_RECORD_KINDS } from "@/scripts/sources/validateReferences";

/** Every other field is checked, so a new text field cannot be missed. */
const NON_GERMAN_FIELDS = new Set([
  "article",
  "audioExercise",
  "filePath",
  "id",
  "kind",
  "layout",
  "picture",
  "pose",
  "speaker",
  "style",
  "translations",
  "type",
  "voice",
]);

type GermanText = { text: string; location: string };

function collectTexts(source: FieldLocator, value: unknown, path: FieldPath): GermanText[] {
  if (typeof value === "string") {
    return [{ text: removeMarks(value), location: source.formatLocation(path) }];
  }
  if (Array.isArray(value)) {
    return value.flatMap((item, index) => collectTexts(source, item, [...path, index]));
  }
  return Object.entries(value ?? {})
    .filter(([name]) => !NON_GERMAN_FIELDS.has(name))
    .flatMap(([name, field]) => collectTexts(source, field, [...path, name]));
}

/** Returns every German text of `volume` and its modules, without marks. */
export function listGermanTexts(volume: VolumeSource): GermanText[] {
  const moduleTexts = volume.modules.flatMap((module) => {
    const pages = module.pages.map((page) => omit(page, PAGE_RECORD_KINDS));
    return collectTexts(module, { ...module, pages }, []);
  });
  return [...collectTexts(volume, pick(volume, "title", "introductions"), []), ...moduleTexts];
}
