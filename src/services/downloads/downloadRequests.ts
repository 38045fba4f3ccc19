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

/** Returns a request for each complete volume, and for each complete track of the other volumes. */
export function recoverRequests(
  catalog: Catalog,
  hasFile: (url: string) => boolean,
): DownloadRequest[] {
  function isDownloaded(request: DownloadRequest): boolean {
    return listRequestUrls(catalog, request).every(hasFile);
  }

  return catalog.volumes.flatMap((volume) => {
    const volumeRequest: DownloadRequest = { type: "volume", id: volume.id };
    if (isDownloaded(volumeRequest)) return [volumeRequest];
    return [
      ...volume.videos.map(({ id }): DownloadRequest => ({ type: "video", id })),
      ...volume.audioExercises.map(({ id }): DownloadRequest => ({ type: "audioExercise", id })),
    ].filter(isDownloaded);
  });
}
