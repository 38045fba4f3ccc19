import { existsSync } from "node:fs";
import path from "node:path";

import isEqual from "lodash/isEqual";
import writeFileAtomic from "write-file-atomic";
import { z } from "zod";

import { readYamlFile } from "@/scripts/sources/readYamlFile";
import { contentManifestSchema } from "@/src/data/contentSchemas";

const RELEASE_FILE_NAME = "release.json";

const releaseSchema = contentManifestSchema
  .pick({ version: true, publishedAt: true })
  .extend({ contentHash: z.string() });

type Release = z.infer<typeof releaseSchema>;

function readRelease(releasePath: string): Release | undefined {
  if (!existsSync(releasePath)) return undefined;
  // JSON is a subset of YAML, and this reader reports a merge conflict by its line.
  const { data } = readYamlFile(releasePath, releaseSchema);
  return data;
}

/** Returns the release in `release.json`, or the next version if `contentHash` differs. */
export function computeRelease(sourceDirectory: string, contentHash: string): Release {
  const previous = readRelease(path.join(sourceDirectory, RELEASE_FILE_NAME));
  if (previous?.contentHash === contentHash) return previous;

  const version = (previous?.version ?? 0) + 1;
  return { version, publishedAt: new Date().toISOString(), contentHash };
}

export function writeRelease(sourceDirectory: string, release: Release): void {
  const releasePath = path.join(sourceDirectory, RELEASE_FILE_NAME);
  if (isEqual(readRelease(releasePath), release)) return;
  writeFileAtomic.sync(releasePath, `${JSON.stringify(release, null, 2)}\n`);
}
