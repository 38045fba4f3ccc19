import type { FieldIssue, FieldPath } from "./readYamlFile";
import type { ModuleSource } from "./sourceSchemas";

export const PAGE_RECORD_KINDS = ["words", "videos", "audioExercises"] as const;

export type Reference = { id: string; path: FieldPath };

export function findUnknownIds(references: Reference[], records: { id: string }[]): FieldIssue[] {
  const knownIds = new Set(records.map(({ id }) => id));
  return references
    .filter(({ id }) => !knownIds.has(id))
    .map(({ id, path }) => ({ path, message: `unknown id "${id}"` }));
}

export function findRepeatedEntries(entries: string[], path: FieldPath): FieldIssue[] {
  return entries.flatMap((entry, index) =>
    entries.indexOf(entry) < index
      ? { path: [...path, index], message: `duplicate "${entry}"` }
      : [],
  );
}

function validatePageReferences(
  module: ModuleSource,
  kind: (typeof PAGE_RECORD_KINDS)[number],
): FieldIssue[] {
  const references = module.pages.flatMap((page, pageIndex) =>
    page[kind].map((id, index) => ({ id, path: ["pages", pageIndex, kind, index] })),
  );
  const referencedIds = new Set(references.map(({ id }) => id));
  const unreferencedIssues = module[kind].flatMap(({ id }, index) =>
    referencedIds.has(id) ? [] : { path: [kind, index, "id"], message: `"${id}" is on no page` },
  );
  const repeatedIssues = module.pages.flatMap((page, index) =>
    findRepeatedEntries(page[kind], ["pages", index, kind]),
  );
  return [...findUnknownIds(references, module[kind]), ...repeatedIssues, ...unreferencedIssues];
}

function validateBlockReferences(module: ModuleSource): FieldIssue[] {
  const references = module.pages.flatMap(({ blocks }, pageIndex) =>
    blocks.flatMap((block, index) =>
      "audioExercise" in block && block.audioExercise
        ? { id: block.audioExercise, path: ["pages", pageIndex, "blocks", index, "audioExercise"] }
        : [],
    ),
  );
  return findUnknownIds(references, module.audioExercises);
}

/** Returns the issues of the references between the records of `module`. */
export function validateReferences(module: ModuleSource): FieldIssue[] {
  return [
    ...PAGE_RECORD_KINDS.flatMap((kind) => validatePageReferences(module, kind)),
    ...validateBlockReferences(module),
  ];
}
