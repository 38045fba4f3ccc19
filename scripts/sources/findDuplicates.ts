import type { FieldLocator, FieldPath, YamlFile } from "./readYamlFile";
import type { ModuleSource, Speaker, VolumeSource } from "./sourceSchemas";
import { PAGE_RECORD_KINDS } from "./validateReferences";

/** `key` names a value that must be unique, such as `page number 7`. */
type UniqueField = { key: string; source: FieldLocator; path: FieldPath };

function findDuplicates(fields: UniqueField[]): string[] {
  const firstFields = new Map<string, UniqueField>();
  const errorMessages: string[] = [];
  for (const field of fields) {
    const first = firstFields.get(field.key);
    if (first) {
      const location = field.source.formatLocation(field.path);
      const firstLocation = first.source.formatLocation(first.path);
      errorMessages.push(`${location}: duplicate ${field.key} (first at ${firstLocation})`);
    } else {
      firstFields.set(field.key, field);
    }
  }
  return errorMessages;
}

function listIdFields(source: ModuleSource): UniqueField[] {
  const recordFields = PAGE_RECORD_KINDS.flatMap((kind) =>
    source[kind].map(({ id }, index) => ({
      key: `id "${id}" in ${kind}`,
      source,
      path: [kind, index, "id"],
    })),
  );
  const questionFields = source.selfChecks.flatMap(({ questions }, selfCheckIndex) =>
    questions.map(({ id }, index) => ({
      key: `id "${id}" in questions`,
      source,
      path: ["selfChecks", selfCheckIndex, "questions", index, "id"],
    })),
  );
  const moduleField = { key: `module id "${source.id}"`, source, path: ["id"] };
  return [moduleField, ...recordFields, ...questionFields];
}

/** Two words with one lemma or one picture would give a game round two correct choices. */
function listWordFields(source: ModuleSource): UniqueField[] {
  return source.words.flatMap((word, index) =>
    (["lemma", "picture"] as const)
      .filter((name) => word[name] !== undefined)
      .map((name) => ({ key: `${name} "${word[name]}"`, source, path: ["words", index, name] })),
  );
}

function listNumberFields(source: ModuleSource): UniqueField[] {
  const pageFields = source.pages.map(({ number }, index) => ({
    key: `page number ${number}`,
    source,
    path: ["pages", index, "number"],
  }));
  return [{ key: `module number ${source.number}`, source, path: ["number"] }, ...pageFields];
}

function listSpeakerFields(
  source: FieldLocator,
  speakers: Speaker[],
  path: FieldPath,
): UniqueField[] {
  return speakers.map(({ id }, index) => ({
    key: `speaker id "${id}"`,
    source,
    path: [...path, index, "id"],
  }));
}

export function findDuplicateRecords(courseModules: ModuleSource[]): string[] {
  return findDuplicates(
    courseModules.flatMap((source) => [...listIdFields(source), ...listWordFields(source)]),
  );
}

export function findDuplicateNumbers(volumeModules: ModuleSource[]): string[] {
  return findDuplicates(volumeModules.flatMap(listNumberFields));
}

export function findDuplicateCodes(volumes: VolumeSource[]): string[] {
  return findDuplicates(
    volumes.map((source) => ({ key: `volume code "${source.code}"`, source, path: ["code"] })),
  );
}

export function findDuplicateSpeakers(
  castFile: YamlFile<Speaker[]>,
  module: ModuleSource,
): string[] {
  return findDuplicates([
    ...listSpeakerFields(castFile, castFile.data, []),
    ...listSpeakerFields(module, module.guests, ["guests"]),
  ]);
}
