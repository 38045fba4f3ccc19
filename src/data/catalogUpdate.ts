import { readStoredCatalog, writeStoredCatalog } from "@/src/storage/catalogStorage";

import { type Catalog, createCatalog } from "./catalog";
import type { ContentApi } from "./contentApi";
import type { ContentManifest } from "./contentSchemas";
import { assertReferencesResolve } from "./volumeReferences";

export async function loadCachedCatalog(): Promise<Catalog | null> {
  const storedCatalog = await readStoredCatalog();
  return storedCatalog && createCatalog(storedCatalog);
}

function isUpdateRequired(catalog: Catalog, manifest: ContentManifest): boolean {
  if (manifest.version === catalog.version) return !catalog.isComplete;
  return manifest.version > catalog.version;
}

/**
 * Returns the server's catalog if it is newer than `activeCatalog`, and `activeCatalog` otherwise.
 * Nothing is stored unless every volume is valid. `onProgress` receives a fraction from 0 to 1.
 */
export async function updateCatalog(
  contentApi: ContentApi,
  activeCatalog: Catalog | null,
  onProgress?: (fraction: number) => void,
): Promise<Catalog> {
  const manifest = await contentApi.fetchManifest();
  if (activeCatalog && !isUpdateRequired(activeCatalog, manifest)) return activeCatalog;

  let responseCount = 0;
  function reportResponse(): void {
    responseCount += 1;
    onProgress?.(responseCount / (manifest.volumes.length + 1));
  }
  reportResponse();

  const cachedVolumes = (await readStoredCatalog())?.volumes ?? [];
  const pendingVolumes = manifest.volumes.map(async (volume) => {
    const cachedVolume = cachedVolumes.find((cached) => cached.volume.id === volume.id);
    const storedVolume = await contentApi.fetchVolume(volume, manifest.version, cachedVolume);
    assertReferencesResolve(volume, storedVolume.content);
    reportResponse();
    return storedVolume;
  });
  // A request that outlived a failed update would report its progress during the next one.
  await Promise.allSettled(pendingVolumes);
  const volumes = await Promise.all(pendingVolumes);

  await writeStoredCatalog({ manifest, volumes });
  return createCatalog({ manifest, volumes });
}
