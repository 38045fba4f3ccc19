import path from "node:path";

import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { assertNoErrors, collectErrors, CommandError } from "@/scripts/command/CommandError";

import { findDuplicateCodes, findDuplicateRecords, findDuplicateSpeakers } from "./findDuplicates";
import { isVolumeDirectory, loadVolume } from "./loadVolume";
import { formatIssues, readYamlFile, type YamlFile } from "./readYamlFile";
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

export function listVolumeIds(sourceDirectory: string): string[] {
  const names = listVisibleNames(sourceDirectory);
  return names.filter((name) => isVolumeDirectory(path.join(sourceDirectory, name)));
}

function selectVolumeIds(sourceDirectory: string, volumeIds?: string[]): string[] {
  const availableIds = listVolumeIds(sourceDirectory);
  if (availableIds.length === 0) {
    throw new CommandError([`${sourceDirectory}: expected at least one <volume id>/volume.yaml`]);
  }
  assertNoErrors(
    difference(volumeIds, availableIds).map(
      (id) => `${sourceDirectory}: unknown volume "${id}"; expected ${availableIds.join(", ")}`,
    ),
  );
  return uniq(volumeIds ?? availableIds);
}

function findModuleErrors(module: ModuleSource): string[] {
  return formatIssues(module, [...validateReferences(module), ...validateQuestions(module)]);
}

function findSpeakerErrors(
  castFile: YamlFile<Speaker[]>,
  volumes: VolumeSource[],
  modules: ModuleSource[],
): string[] {
  const volumeErrors = volumes.flatMap((volume) => {
    const references = listSpeakerReferences(volume.introductions, ["introductions"]);
    return formatIssues(volume, findUnknownIds(references, castFile.data));
  });
  const moduleErrors = modules.flatMap((module) => [
    ...findDuplicateSpeakers(castFile, module),
    ...formatIssues(module, validateSpeakers(module, castFile.data)),
  ]);
  // Every module reports a duplicate within the cast.
  return uniq([...volumeErrors, ...moduleErrors]);
}

/** Returns the errors of all files, and a course of the files that satisfy their schemas. */
export function inspectCourse(
  sourceDirectory: string,
  volumeIds?: string[],
): { course: CourseSource; errorMessages: string[] } {
  const selectedIds = selectVolumeIds(sourceDirectory, volumeIds);
  const loadedVolumes = selectedIds.map((id) => loadVolume(path.join(sourceDirectory, id)));
  const volumes = loadedVolumes.flatMap((loaded) => loaded.volume ?? []);
  const modules = loadedVolumes.flatMap((loaded) => loaded.modules);
  const errorMessages = [
    ...loadedVolumes.flatMap((loaded) => loaded.errorMessages),
    ...modules.flatMap(findModuleErrors),
    ...findDuplicateCodes(volumes),
    ...findDuplicateRecords(modules),
  ];

  const castPath = path.join(sourceDirectory, "cast.yaml");
  const castFile = collectErrors(() => readYamlFile(castPath, castSchema), errorMessages);
  if (castFile) errorMessages.push(...findSpeakerErrors(castFile, volumes, modules));

  const cast = castFile?.data ?? [];
  return {
    course: { directory: sourceDirectory, cast, volumes: sortBy(volumes, "code") },
    errorMessages,
  };
}

/**
 * Returns the validated course in `sourceDirectory` with its volumes sorted by code, or throws one
 * `CommandError` with the errors of all files. `volumeIds` limits loading to those volumes.
 */
export function loadCourse(sourceDirectory: string, volumeIds?: string[]): CourseSource {
  const { course, errorMessages } = inspectCourse(sourceDirectory, volumeIds);
  assertNoErrors(errorMessages);
  return course;
}
