import { existsSync } from "node:fs";
import path from "node:path";

import sortBy from "lodash/sortBy";

import { collectErrors } from "@/scripts/command/CommandError";
import { idSchema } from "@/src/data/contentSchemas";

import { findDuplicateNumbers } from "./findDuplicates";
import { readYamlFile } from "./readYamlFile";
import { listVisibleNames } from "./sourceFiles";
import {
  type ModuleSource,
  moduleSourceSchema,
  type VolumeSource,
  volumeSourceSchema,
} from "./sourceSchemas";

const VOLUME_FILE_NAME = "volume.yaml";
const MODULES_DIRECTORY_NAME = "modules";

/** Holds the files that satisfy their schemas, so that the course's checks still cover them. */
type LoadedVolume = {
  volume?: VolumeSource;
  modules: ModuleSource[];
  errorMessages: string[];
};

export function isVolumeDirectory(directory: string): boolean {
  return [VOLUME_FILE_NAME, MODULES_DIRECTORY_NAME].some((name) =>
    existsSync(path.join(directory, name)),
  );
}

function loadModules(directory: string, errorMessages: string[]): ModuleSource[] {
  const fileNames = collectErrors(() => listVisibleNames(directory), errorMessages);
  if (fileNames?.length === 0) {
    errorMessages.push(`${directory}: expected at least one module file`);
  }

  const modules: ModuleSource[] = [];
  for (const fileName of fileNames ?? []) {
    const filePath = path.join(directory, fileName);
    if (path.extname(fileName) !== ".yaml") {
      errorMessages.push(`${filePath}: expected the file extension .yaml`);
      continue;
    }
    const file = collectErrors(() => readYamlFile(filePath, moduleSourceSchema), errorMessages);
    if (file) modules.push({ ...file.data, formatLocation: file.formatLocation, filePath });
  }
  return sortBy(modules, "number");
}

export function loadVolume(directory: string): LoadedVolume {
  const id = path.basename(directory);
  const idIssues = idSchema.safeParse(id).error?.issues ?? [];
  const errorMessages = idIssues.map(({ message }) => `${directory}: directory name: ${message}`);

  const filePath = path.join(directory, VOLUME_FILE_NAME);
  const file = collectErrors(() => readYamlFile(filePath, volumeSourceSchema), errorMessages);
  const modules = loadModules(path.join(directory, MODULES_DIRECTORY_NAME), errorMessages);
  errorMessages.push(...findDuplicateNumbers(modules));

  const volume = file && {
    ...file.data,
    formatLocation: file.formatLocation,
    id,
    directory,
    modules,
  };
  return { volume, modules, errorMessages };
}
