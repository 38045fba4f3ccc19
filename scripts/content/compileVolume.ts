import keyBy from "lodash/keyBy";
import sumBy from "lodash/sumBy";

import type { Speaker, VolumeSource } from "@/scripts/sources/sourceSchemas";
import { listTrackIds } from "@/scripts/sources/sourceSelectors";
import type { Page, Volume, VolumeContent } from "@/src/data/contentSchemas";

import {
  createAudioExercises,
  createModule,
  createQuizQuestions,
  createVideos,
  createWords,
} from "./createRecords";
import type { VolumeMedia } from "./readVolumeMedia";

export type VolumeInput = { source: VolumeSource; media: VolumeMedia; pageTexts: string[] };

export type CompiledVolume = VolumeInput & { manifestEntry: Volume; content: VolumeContent };

function createPage(volume: VolumeSource, number: number, textFingerprint: string[]): Page {
  const module = volume.modules.find(({ pages }) => pages.some((page) => page.number === number));
  const pageSource = module?.pages.find((page) => page.number === number);
  return {
    id: `${volume.id}-p${number}`,
    volumeId: volume.id,
    number,
    moduleId: module?.id ?? null,
    title: pageSource?.title,
    textFingerprint,
    videoIds: pageSource?.videos ?? [],
    audioIds: pageSource?.audioExercises ?? [],
    wordIds: pageSource?.words ?? [],
  };
}

function createContent(
  { source, media }: VolumeInput,
  pages: Page[],
  cast: Speaker[],
): VolumeContent {
  const { modules } = source;
  const exercises = modules.flatMap((module) => createAudioExercises(module, media, cast));
  const exercisesById = keyBy(exercises, "id");
  const trackIds = listTrackIds(source);
  return {
    modules: modules.map((module) => createModule(module, media, source.id)),
    pages,
    videos: modules.flatMap((module) => createVideos(module, media)),
    audioExercises: trackIds.map((id, index) => ({ ...exercisesById[id], trackNumber: index + 1 })),
    words: modules.flatMap((module) => createWords(module, media)),
    quizQuestions: modules.flatMap((module) => createQuizQuestions(module, media)),
    mediaSizes: Object.fromEntries(media.files.map(({ url, sizeBytes }) => [url, sizeBytes])),
  };
}

function createManifestEntry({ source, media, pageTexts }: VolumeInput): Volume {
  return {
    id: source.id,
    code: source.code,
    title: source.title,
    imageUrl: media.getFile("volumePicture", source.id).url,
    pageCount: pageTexts.length,
    moduleIds: source.modules.map(({ id }) => id),
    sizeBytes: sumBy(media.files, "sizeBytes"),
  };
}

/** `fingerprints` holds one fingerprint for each of `input.pageTexts`. */
export function compileVolume(
  input: VolumeInput,
  fingerprints: string[][],
  cast: Speaker[],
): CompiledVolume {
  const pages = fingerprints.map((tokens, index) => createPage(input.source, index + 1, tokens));
  return {
    ...input,
    manifestEntry: createManifestEntry(input),
    content: createContent(input, pages, cast),
  };
}
