import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import difference from "lodash/difference";
import union from "lodash/union";
import writeFileAtomic from "write-file-atomic";

import { assertNoErrors } from "@/scripts/command/CommandError";
import { readTextLines } from "@/scripts/sources/sourceFiles";
import type { ContentManifest } from "@/src/data/contentSchemas";

import type { CompiledVolume } from "./compileVolume";

const MANIFEST_PATH = "manifest.json";
/** Lists the files that the build may replace or delete. The server serves no dotfile. */
const BUILD_RECORD_PATH = ".build-files";
const RECORDED_PATH_PATTERN = /^([a-z0-9-]+\/)*[a-z0-9][a-z0-9.-]*$/;

function getVolumePath(volume: CompiledVolume): string {
  return `volumes/${volume.source.id}/content.json`;
}

function listSitePaths(volumes: CompiledVolume[]): string[] {
  const mediaPaths = volumes.flatMap(({ media }) => media.files.map(({ url }) => url));
  return [...mediaPaths, ...volumes.map(getVolumePath), MANIFEST_PATH];
}

function readBuildRecord(outputDirectory: string): string[] {
  const recordPath = path.join(outputDirectory, BUILD_RECORD_PATH);
  const paths = existsSync(recordPath) ? readTextLines(recordPath) : [];
  const invalidPaths = paths.filter((entry) => !RECORDED_PATH_PATTERN.test(entry));
  assertNoErrors(invalidPaths.map((entry) => `${recordPath}: invalid path "${entry}"`));
  return paths;
}

/** Throws a `CommandError` if `writeSite` would replace or delete a file that no build wrote. */
export function assertOutputWritable(outputDirectory: string, volumes: CompiledVolume[]): void {
  const previousPaths = readBuildRecord(outputDirectory);
  assertNoErrors(
    difference(listSitePaths(volumes), previousPaths)
      .map((relativePath) => path.join(outputDirectory, relativePath))
      .filter((filePath) => existsSync(filePath))
      .map((filePath) => `${filePath}: the build did not write this file and does not replace it`),
  );
}

/**
 * An unchanged file keeps its modification time, and so its ETag. The calls are synchronous because
 * most files are so small that the thread pool costs more than the write.
 */
function writeIfChanged(filePath: string, bytes: Buffer): void {
  if (existsSync(filePath) && bytes.equals(readFileSync(filePath))) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  // The next build repairs a file that a power loss truncated, so `fsync` would only cost time.
  writeFileAtomic.sync(filePath, bytes, { fsync: false });
}

/** No published file refers to a new media URL yet, so it needs no slower, atomic write. */
function writeMediaFile(filePath: string, bytes: Buffer): void {
  if (existsSync(filePath)) writeIfChanged(filePath, bytes);
  else writeFileSync(filePath, bytes);
}

/** Writes each file before the file that refers to it, so a running server stays consistent. */
export function writeSite(
  outputDirectory: string,
  manifest: ContentManifest,
  volumes: CompiledVolume[],
): void {
  const writeText = (relativePath: string, text: string): void =>
    writeIfChanged(path.join(outputDirectory, relativePath), Buffer.from(text));
  const paths = listSitePaths(volumes);
  const previousPaths = readBuildRecord(outputDirectory);

  // Recording first lets the next build replace or delete the files of an interrupted one.
  writeText(BUILD_RECORD_PATH, union(paths, previousPaths).join("\n"));
  mkdirSync(path.join(outputDirectory, "media"), { recursive: true });
  for (const { url, sourcePath } of volumes.flatMap(({ media }) => media.files)) {
    writeMediaFile(path.join(outputDirectory, url), readFileSync(sourcePath));
  }
  for (const volume of volumes) {
    writeText(getVolumePath(volume), JSON.stringify(volume.content));
  }
  writeText(MANIFEST_PATH, JSON.stringify(manifest));

  for (const obsoletePath of difference(previousPaths, paths)) {
    rmSync(path.join(outputDirectory, obsoletePath), { force: true });
  }
  writeText(BUILD_RECORD_PATH, paths.join("\n"));
}
