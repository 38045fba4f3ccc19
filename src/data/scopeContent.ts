import { listPracticeUnits, type PracticeUnit } from "@/src/domain/reviewBlocks";
import type { WordPool } from "@/src/domain/rounds";
import type { Scope } from "@/src/domain/scope";

import { type Catalog, type CatalogVolume, findRecord, findRecords } from "./catalog";
import type { Page } from "./contentSchemas";

/** The part of a book that a scope covers. */
type BookSection = PracticeUnit | ({ type: "page" } & Page);

/** The words of the two scopes that depend on the learner. */
type PersonalWordIds = { favourites: string[]; difficultWords: string[] };

export type ScopeContent = WordPool & {
  /** The volumes that contain `scopeWords`. */
  volumes: CatalogVolume[];
};

export function isPersonalScope(scope: Scope): scope is Scope & { type: keyof PersonalWordIds } {
  return scope.type === "favourites" || scope.type === "difficultWords";
}

/** Returns undefined for a personal scope and for a section that an update removed. */
export function findBookSection(catalog: Catalog, { type, id }: Scope): BookSection | undefined {
  if (type === "page") {
    const page = findRecord(catalog.pagesById, id);
    return page && { type, ...page };
  }
  return catalog.volumes
    .flatMap((volume) => listPracticeUnits(volume.modules))
    .find((unit) => unit.type === type && unit.id === id);
}

export function resolveScopeContent(
  catalog: Catalog,
  scope: Scope,
  personalWordIds: PersonalWordIds,
): ScopeContent {
  const wordIds = isPersonalScope(scope)
    ? personalWordIds[scope.type]
    : (findBookSection(catalog, scope)?.wordIds ?? []);
  const scopeWords = findRecords(catalog.wordsById, [...new Set(wordIds)]);
  const moduleIds = new Set(scopeWords.map((word) => word.moduleId));
  const volumes = catalog.volumes.filter((volume) =>
    volume.moduleIds.some((moduleId) => moduleIds.has(moduleId)),
  );
  return { scopeWords, volumes, volumeWords: volumes.flatMap((volume) => volume.words) };
}
