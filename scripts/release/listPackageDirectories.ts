import uniq from "lodash/uniq";

import { readExport } from "./readExport";

const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(@[^/]+\/)?[^/]+)/;

/** Returns the sorted directories of the packages in either bundle of `exportDirectory`. */
export function listPackageDirectories(exportDirectory: string): string[] {
  const directories = readExport(exportDirectory)
    .flatMap(({ sourcePaths }) => sourcePaths)
    .flatMap((sourcePath) => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[1] ?? []);
  return uniq(directories).sort();
}
