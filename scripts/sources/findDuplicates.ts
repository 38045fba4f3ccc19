import type { FieldPath, YamlFile } from "./readYamlFile";
import type { ModuleSource, Speaker, VolumeSource } from "./sourceSchemas";
import { PAGE_RECORD_KINDS } from "./validateReferences";

/** `key` names a value that must be unique, such as `page number 7`. */
type UniqueField = { key: string; file: YamlFile<unknown>; path: FieldPath };

function findDuplicates(fields: UniqueField[]): string[] {
  const firstFields = new Map<string, UniqueField>();
  const problems: string[] = [];
  for (const field of fields) {
    const first = firstFields.get(field.key);
    if (first) {
      const location = field.file.formatLocation(field.path);
      const firstLocation = first.file.formatLocation(first.path);
      problems.push(`${location}: duplicate ${field.key} (first at ${firstLocation})`);
    } else {
      firstFields.set(field.key, field);
    }
  }
  return problems;
}

function listIdFields(file: YamlFile<ModuleSource>): UniqueField[] {
  const recordFields = PAGE_RECORD_KINDS.flatMap((kind) =>
    file.data[kind].map(({ id }, index) => ({
      key: `id "${id}" in ${kind}`,
      file,
      path: [kind, index, "id"],
    })),
  );
  const questionFields = file.data.selfChecks.flatMap(({ questions }, selfCheckIndex) =>
    questions.map(({ id }, index) => ({
      key: `id "${id}" in questions`,
      file,
      path: ["selfChecks", selfCheckIndex, "questions", index, "id"],
    })),
  );
  const moduleField = { key: `module id "${file.data.id}"`, file, path: ["id"] };
  return [moduleField, ...recordFields, ...questionFields];
}

/** Two words with one lemma or one picture would give a game round two correct choices. */
function listWordFields(file: YamlFile<ModuleSource>): UniqueField[] {
  return file.data.words.flatMap((word, index) =>
    (["lemma", "picture"] as const)
      .filter((name) => word[name] !== undefined)
      .map((name) => ({ key: `${name} "${word[name]}"`, file, path: ["words", index, name] })),
  );
}

function listNumberFields(file: YamlFile<ModuleSource>): UniqueField[] {
  const pageFields = file.data.pages.map(({ number }, index) => ({
    key: `page number ${number}`,
    file,
    path: ["pages", index, "number"],
  }));
  return [{ key: `module number ${file.data.number}`, file, path: ["number"] }, ...pageFields];
}

function listSpeakerFields(
  file: YamlFile<unknown>,
  speakers: Speaker[],
  path: FieldPath,
): UniqueField[] {
  return speakers.map(({ id }, index) => ({
    key: `speaker id "${id}"`,
    file,
    path: [...path, index, "id"],
  }));
}

export function findDuplicateRecords(courseModuleFiles: YamlFile<ModuleSource>[]): string[] {
  return findDuplicates(
    courseModuleFiles.flatMap((file) => [...listIdFields(file), ...listWordFields(file)]),
  );
}

export function findDuplicateNumbers(volumeModuleFiles: YamlFile<ModuleSource>[]): string[] {
  return findDuplicates(volumeModuleFiles.flatMap(listNumberFields));
}

export function findDuplicateCodes(volumeFiles: YamlFile<VolumeSource>[]): string[] {
  return findDuplicates(
    volumeFiles.map((file) => ({ key: `volume code "${file.data.code}"`, file, path: ["code"] })),
  );
}

export function findDuplicateSpeakers(
  castFile: YamlFile<Speaker[]>,
  moduleFile: YamlFile<ModuleSource>,
): string[] {
  return findDuplicates([
    ...listSpeakerFields(castFile, castFile.data, []),
    ...listSpeakerFields(moduleFile, moduleFile.data.guests, ["guests"]),
  ]);
}
