import { z } from "zod";

import {
  type ContentManifest,
  contentManifestSchema,
  volumeContentSchema,
  volumeSchema,
} from "@/src/data/contentSchemas";

import { compileSchema } from "./compileSchema";
import { readJson, removeKeys, writeJson } from "./jsonStorage";
import { storageKeyPrefixes, storageKeys } from "./storageKeys";

const storedVolumeSchema = z.object({
  volume: volumeSchema,
  content: volumeContentSchema,
  etag: z.string().optional(),
});

export type StoredVolume = z.infer<typeof storedVolumeSchema>;

/** `volumes` lacks each volume of `manifest` whose stored value is missing or corrupt. */
export type StoredCatalog = { manifest: ContentManifest; volumes: StoredVolume[] };

export class CatalogWriteError extends Error {}

function getVolumeKey(volumeId: string): string {
  return storageKeyPrefixes.volume + volumeId;
}

export async function readStoredCatalog(): Promise<StoredCatalog | null> {
  const manifest = contentManifestSchema.safeParse(await readJson(storageKeys.manifest)).data;
  if (!manifest) return null;
  const values = await Promise.all(manifest.volumes.map(({ id }) => readJson(getVolumeKey(id))));
  const schema = compileSchema(storedVolumeSchema);
  const volumes = values.flatMap((value) => schema.safeParse(value).data ?? []);
  return volumes.length > 0 ? { manifest, volumes } : null;
}

/** Writes the manifest last, so an interrupted write keeps the old version and is repeated. */
export async function writeStoredCatalog({ manifest, volumes }: StoredCatalog): Promise<void> {
  try {
    for (const storedVolume of volumes) {
      await writeJson(getVolumeKey(storedVolume.volume.id), storedVolume);
    }
    await writeJson(storageKeys.manifest, manifest);
  } catch (cause) {
    throw new CatalogWriteError(`Cannot store catalog version ${manifest.version}`, { cause });
  }
  const volumeKeys = manifest.volumes.map(({ id }) => getVolumeKey(id));
  await removeKeys((key) => key.startsWith(storageKeyPrefixes.volume) && !volumeKeys.includes(key));
}
