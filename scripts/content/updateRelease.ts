import { existsSync } from "node:fs";
import path from "node:path";

import writeFileAtomic from "write-file-atomic";
import { z } from "zod";

import { readYamlFile } from "@/scripts/sources/readYamlFile";
import { contentManifestSchema } from "@/src/data/contentSchemas";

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

/** Returns the release in `release.json`, after incrementing its version if `contentHash` differs. */
export async function updateRelease(sourceDirectory: string, contentHash: string): Promise<Release> {
  const releasePath = path.join(sourceDirectory, "release.json");
  const previous = await readRelease(releasePath);
  if (previous?.contentHash === contentHash) return previous;

  const version = (previous?.version ?? 0) + 1;
  const release = { version, publishedAt: new Date().toISOString(), contentHash };
  await writeFileAtomic(releasePath, `${JSON.stringify(release, null, 2)}\n`);
  return release;
}
