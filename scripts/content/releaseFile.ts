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

async function readRelease(releasePath: string): Promise<Release | undefined> {
  if (!existsSync(releasePath)) return undefined;
  // JSON is a subset of YAML, and this reader reports a merge conflict by its line.
  const { data } = await readYamlFile(releasePath, releaseSchema);
  return data;
}

/** Returns the release in `release.json`, or the next version if `contentHash` differs. */
export async function computeRelease(
  sourceDirectory: string,
  contentHash: string,
): Promise<Release> {
  const previous = await readRelease(path.join(sourceDirectory, RELEASE_FILE_NAME));
  if (previous?.contentHash === contentHash) return previous;

  const version = (previous?.version ?? 0) + 1;
  return { version, publishedAt: new Date().toISOString(), contentHash };
}

export async function writeRelease(sourceDirectory: string, release: Release): Promise<void> {
  const releasePath = path.join(sourceDirectory, RELEASE_FILE_NAME);
  if (isEqual(await readRelease(releasePath), release)) return;
  await writeFileAtomic(releasePath, `${JSON.stringify(release, null, 2)}\n`);
}
