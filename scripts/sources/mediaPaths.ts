import path from "node:path";

import type { VolumeSource } from "./sourceSchemas";

const MEDIA_LOCATIONS = {
  volumePicture: { directoryName: "pictures", extension: ".webp" },
  modulePicture: { directoryName: "pictures", extension: ".webp" },
  wordPicture: { directoryName: "words", extension: ".webp" },
  wordAudio: { directoryName: "words", extension: ".m4a" },
  exerciseAudio: { directoryName: "listening", extension: ".m4a" },
  exerciseSubtitles: { directoryName: "listening", extension: ".vtt" },
  video: { directoryName: "videos", extension: ".mp4" },
  videoSubtitles: { directoryName: "videos", extension: ".vtt" },
  questionAudio: { directoryName: "quiz", extension: ".m4a" },
} as const;

export type MediaKind = keyof typeof MEDIA_LOCATIONS;

/** Returns the path of the `kind` file that belongs to the record `id` of `volume`. */
export function getMediaPath(volume: VolumeSource, kind: MediaKind, id: string): string {
  const { directoryName, extension } = MEDIA_LOCATIONS[kind];
  return path.join(volume.directory, "media", directoryName, id + extension);
}

export function getBookPath(volumeDirectory: string): string {
  return path.join(volumeDirectory, "book.pdf");
}
