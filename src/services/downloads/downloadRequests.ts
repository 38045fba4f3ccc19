import type { Catalog } from "@/src/data/catalog";
import { listTrackUrls } from "@/src/data/volumeReferences";
import type { DownloadRequest } from "@/src/storage/recordSchemas";

export function getRequestKey({ type, id }: DownloadRequest): string {
  return `${type}:${id}`;
}

/** Returns the media URLs that `request` covers, or none if an update removed its record. */
export function listRequestUrls(catalog: Catalog, { type, id }: DownloadRequest): string[] {
  if (type === "volume") return Object.keys(catalog.volumesById.get(id)?.mediaSizes ?? {});
  const track = (type === "video" ? catalog.videosById : catalog.audioExercisesById).get(id);
  return track ? listTrackUrls(track) : [];
}
