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

function findSpeakerProblems(
  castFile: YamlFile<Speaker[]>,
  volumeFiles: YamlFile<VolumeSource>[],
  moduleFiles: YamlFile<ModuleSource>[],
): string[] {
  const volumeProblems = volumeFiles.flatMap((file) => {
    const references = listSpeakerReferences(file.data.introductions, ["introductions"]);
    return formatIssues(file, findUnknownIds(references, castFile.data));
  });
  const moduleProblems = moduleFiles.flatMap((file) => [
    ...findDuplicateSpeakers(castFile, file),
    ...formatIssues(file, validateSpeakers(file.data, castFile.data)),
  ]);
  // Every module reports a duplicate within the cast.
  return uniq([...volumeProblems, ...moduleProblems]);
}

/**
 * Returns the validated course in `sourceDirectory` with its volumes sorted by code, or throws one
 * `SourceError` with the problems of all files. `volumeIds` limits loading to those volumes.
 */
export async function loadCourse(
  sourceDirectory: string,
  volumeIds?: string[],
): Promise<CourseSource> {
  const selectedIds = await selectVolumeIds(sourceDirectory, volumeIds);
  const loadedVolumes = await Promise.all(
    selectedIds.map((id) => loadVolume(path.join(sourceDirectory, id))),
  );
  const volumeFiles = loadedVolumes.flatMap((volume) => volume.volumeFile ?? []);
  const moduleFiles = loadedVolumes.flatMap((volume) => volume.moduleFiles);
  const problems = [
    ...loadedVolumes.flatMap((volume) => volume.problems),
    ...moduleFiles.flatMap((file) => formatIssues(file, validateReferences(file.data))),
    ...findDuplicateCodes(volumeFiles),
    ...findDuplicateRecords(moduleFiles),
  ];

  const castPath = path.join(sourceDirectory, "cast.yaml");
  const castFile = await collectProblems(readYamlFile(castPath, castSchema), problems);
  if (!castFile) throw new SourceError(problems);
  assertNoProblems([...problems, ...findSpeakerProblems(castFile, volumeFiles, moduleFiles)]);

  const volumes = volumeFiles.map(({ data }) => data);
  return { directory: sourceDirectory, cast: castFile.data, volumes: sortBy(volumes, "code") };
}
