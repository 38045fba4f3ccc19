import assert from "node:assert";
import { readFileSync } from "node:fs";
import path from "node:path";

import { readSite } from "@/dev/readSite";
import { createCatalog, findRecords, locatePage } from "@/src/data/catalog";
import type { Video } from "@/src/data/contentSchemas";
import { parseCues } from "@/src/data/cues";

import { PUBLISHED_DIRECTORY } from "./directories";

/** A page of the fake camera's desk, with one video, several listening exercises and words. */
const LESSON_PAGE_ID = "a1-1-p14";

export type Course = ReturnType<typeof readCourse>;

function readPublishedText(url: string) {
  return readFileSync(path.join(PUBLISHED_DIRECTORY, url), "utf8");
}

export function readCues(track: Video) {
  assert(track.subtitleUrl, `track "${track.id}" has no subtitleUrl`);
  return parseCues(readPublishedText(track.subtitleUrl));
}

/** Returns the published catalog, and as `lesson` the records of the page that most tests use. */
export function readCourse() {
  const { manifest, volumes } = readSite(PUBLISHED_DIRECTORY);
  const catalog = createCatalog({ manifest, volumes });

  const location = locatePage(catalog, LESSON_PAGE_ID);
  assert(location?.module, `LESSON_PAGE_ID "${LESSON_PAGE_ID}" is not a page of a module`);
  const { page, volume, module } = location;
  assert(
    page.videoIds.length === 1 && page.audioIds.length > 1 && page.wordIds.length > 1,
    `LESSON_PAGE_ID "${LESSON_PAGE_ID}": expected one video, several audio exercises and words`,
  );

  const lesson = {
    page,
    volume,
    module,
    video: findRecords(catalog.videosById, page.videoIds)[0],
    audioExercise: findRecords(catalog.audioExercisesById, page.audioIds)[0],
    words: findRecords(catalog.wordsById, page.wordIds),
    moduleWords: findRecords(catalog.wordsById, module.wordIds),
    questions: findRecords(catalog.quizQuestionsById, module.quizQuestionIds),
  };
  return { manifest, catalog, lesson };
}
