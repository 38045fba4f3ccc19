import path from "node:path";

import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { findDuplicateCodes, findDuplicateRecords, findDuplicateSpeakers } from "./findDuplicates";
import { isVolumeDirectory, loadVolume } from "./loadVolume";
import { formatIssues, readYamlFile, type YamlFile } from "./readYamlFile";
import { assertNoProblems, collectProblems, SourceError } from "./SourceError";
import { listVisibleNames } from "./sourceFiles";
import {
  castSchema,
  type CourseSource,
  type ModuleSource,
  type Speaker,
  type VolumeSource,
} from "./sourceSchemas";
import { validateQuestions } from "./validateQuestions";
import { findUnknownIds, validateReferences } from "./validateReferences";
import { listSpeakerReferences, validateSpeakers } from "./validateSpeakers";

async function selectVolumeIds(sourceDirectory: string, volumeIds?: string[]): Promise<string[]> {
  const names = await listVisibleNames(sourceDirectory);
  const availableIds = names.filter((name) => isVolumeDirectory(path.join(sourceDirectory, name)));
  if (availableIds.length === 0) {
    throw new SourceError([`${sourceDirectory}: expected at least one <volume id>/volume.yaml`]);
  }
  assertNoProblems(
    difference(volumeIds, availableIds).map(
      (id) => `${sourceDirectory}: unknown volume "${id}"; expected ${availableIds.join(", ")}`,
    ),
  );
  return uniq(volumeIds ?? availableIds);
}

function findModuleProblems(module: ModuleSource): string[] {
  return formatIssues(module, [...validateReferences(module), ...validateQuestions(module)]);
}

function findSpeakerProblems(
  castFile: YamlFile<Speaker[]>,
  volumes: VolumeSource[],
  modules: ModuleSource[],
): string[] {
  const volumeProblems = volumes.flatMap((volume) => {
    const references = listSpeakerReferences(volume.introductions, ["introductions"]);
    return formatIssues(volume, findUnknownIds(references, castFile.data));
  });
  const moduleProblems = modules.flatMap((module) => [
    ...findDuplicateSpeakers(castFile, module),
    ...formatIssues(module, validateSpeakers(module, castFile.data)),
  ]);
  // Every module reports a duplicate within the cast.
  return uniq([...volumeProblems, ...moduleProblems]);
}

/** Returns the problems of all files, and a course of the files that satisfy their schemas. */
export async function inspectCourse(
  sourceDirectory: string,
  volumeIds?: string[],
): Promise<{ course: CourseSource; problems: string[] }> {
  const selectedIds = await selectVolumeIds(sourceDirectory, volumeIds);
  const loadedVolumes = await Promise.all(
    selectedIds.map((id) => loadVolume(path.join(sourceDirectory, id))),
  );
  const volumes = loadedVolumes.flatMap((loaded) => loaded.volume ?? []);
  const modules = loadedVolumes.flatMap((loaded) => loaded.modules);
  const problems = [
    ...loadedVolumes.flatMap((loaded) => loaded.problems),
    ...modules.flatMap(findModuleProblems),
    ...findDuplicateCodes(volumes),
    ...findDuplicateRecords(modules),
  ];

  const castPath = path.join(sourceDirectory, "cast.yaml");
  const castFile = await collectProblems(readYamlFile(castPath, castSchema), problems);
  if (castFile) problems.push(...findSpeakerProblems(castFile, volumes, modules));

  const cast = castFile?.data ?? [];
  return {
    course: { directory: sourceDirectory, cast, volumes: sortBy(volumes, "code") },
    problems,
  };
}

/**
 * Returns the validated course in `sourceDirectory` with its volumes sorted by code, or throws one
 * `SourceError` with the problems of all files. `volumeIds` limits loading to those volumes.
 */
export async function loadCourse(
  sourceDirectory: string,
  volumeIds?: string[],
): Promise<CourseSource> {
  const { course, problems } = await inspectCourse(sourceDirectory, volumeIds);
  assertNoProblems(problems);
  return course;
}
