import { readFileSync } from "node:fs";
import path from "node:path";

import type { ContentManifest } from "@/src/data/contentSchemas";
import type { StoredCatalog } from "@/src/storage/catalogStorage";

/** Uses no schema, because validation would warm up the code that a benchmark measures cold. */
export function readSite(siteDirectory: string): StoredCatalog {
  const readText = (url: string): string => readFileSync(path.join(siteDirectory, url), "utf8");
  const manifest: ContentManifest = JSON.parse(readText("manifest.json"));
  const volumes = manifest.volumes.map((volume) => ({
    volume,
    content: JSON.parse(readText(`volumes/${volume.id}/content.json`)),
  }));
  return { manifest, volumes };
}
