import type { StoredCatalog } from "@/src/storage/catalogStorage";

import type {
  AudioExercise,
  Module,
  Page,
  QuizQuestion,
  Video,
  Volume,
  VolumeContent,
  Word,
} from "./contentSchemas";

export type CatalogVolume = Volume & VolumeContent;

export type Catalog = {
  version: number;
  /** False while a volume of the manifest is missing from storage. */
  isComplete: boolean;
  volumes: CatalogVolume[];
  pages: Page[];
  volumesById: Map<string, CatalogVolume>;
  modulesById: Map<string, Module>;
  pagesById: Map<string, Page>;
  wordsById: Map<string, Word>;
  videosById: Map<string, Video>;
  audioExercisesById: Map<string, AudioExercise>;
  quizQuestionsById: Map<string, QuizQuestion>;
  mediaSizes: Map<string, number>;
};

function indexById<Item extends { id: string }>(records: Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

export function createCatalog(storedCatalog: StoredCatalog): Catalog {
  const volumes = storedCatalog.volumes.map(({ volume, content }) => ({ ...volume, ...content }));
  const pages = volumes.flatMap((volume) => volume.pages);
  return {
    version: storedCatalog.manifest.version,
    isComplete: volumes.length === storedCatalog.manifest.volumes.length,
    volumes,
    pages,
    volumesById: indexById(volumes),
    modulesById: indexById(volumes.flatMap((volume) => volume.modules)),
    pagesById: indexById(pages),
    wordsById: indexById(volumes.flatMap((volume) => volume.words)),
    videosById: indexById(volumes.flatMap((volume) => volume.videos)),
    audioExercisesById: indexById(volumes.flatMap((volume) => volume.audioExercises)),
    quizQuestionsById: indexById(volumes.flatMap((volume) => volume.quizQuestions)),
    mediaSizes: new Map(volumes.flatMap((volume) => Object.entries(volume.mediaSizes))),
  };
}

/** Returns the record `id`, or undefined if there is no `id` or an update removed the record. */
export function findRecord<Item>(
  recordsById: Map<string, Item>,
  id: string | null | undefined,
): Item | undefined {
  return id ? recordsById.get(id) : undefined;
}

/** Returns the records of `ids` in order, without those that an update removed. */
export function findRecords<Item>(recordsById: Map<string, Item>, ids: string[]): Item[] {
  return ids.map((id) => recordsById.get(id)).filter((record) => record !== undefined);
}

export type PageLocation = { page: Page; volume: CatalogVolume; module: Module | undefined };

export function locatePage(catalog: Catalog, pageId: string | null): PageLocation | undefined {
  const page = findRecord(catalog.pagesById, pageId);
  const volume = findRecord(catalog.volumesById, page?.volumeId);
  return page && volume && { page, volume, module: findRecord(catalog.modulesById, page.moduleId) };
}
