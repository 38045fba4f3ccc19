import type { TrackType } from "@/src/components/navigation/routes";
import { type Catalog, findRecords } from "@/src/data/catalog";
import type { Page, Video } from "@/src/data/contentSchemas";

/** A video or a listening exercise. */
export type Track = Video & { trackNumber?: number; transcript?: string };

export const TRACK_ARTWORK = { video: "video", audioExercise: "listening" } as const;

export function listPageTracks(catalog: Catalog, page: Page, trackType: TrackType): Track[] {
  return trackType === "video"
    ? findRecords(catalog.videosById, page.videoIds)
    : findRecords(catalog.audioExercisesById, page.audioIds);
}
