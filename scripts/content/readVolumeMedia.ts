import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import path from "node:path";

import compact from "lodash/compact";
import kebabCase from "lodash/kebabCase";
import keyBy from "lodash/keyBy";

import { getMediaPath, type MediaKind } from "@/scripts/sources/mediaPaths";
import { assertNoProblems, collectProblems } from "@/scripts/sources/SourceError";
import { readSourceFile } from "@/scripts/sources/sourceFiles";
import type { VolumeSource } from "@/scripts/sources/sourceSchemas";

import { mapConcurrently } from "./mapConcurrently";
import { probeMedia } from "./probeMedia";

const URL_HASH_LENGTH = 8;
const OPTIONAL_KINDS: MediaKind[] = ["exerciseSubtitles", "videoSubtitles"];

type MediaReference = { kind: MediaKind; id: string; sourcePath: string };

export type MediaFile = { sourcePath: string; url: string; sizeBytes: number; durationSec: number };

export type VolumeMedia = {
  files: MediaFile[];
  getFile: (kind: MediaKind, id: string) => MediaFile;
  getOptionalFile: (kind: MediaKind, id: string) => MediaFile | undefined;
};

export function listMediaReferences(volume: VolumeSource): MediaReference[] {
  const createReferences = (records: { id: string }[], kinds: MediaKind[]): MediaReference[] =>
    records.flatMap(({ id }) =>
      kinds.map((kind) => ({ kind, id, sourcePath: getMediaPath(volume, kind, id) })),
    );
  const moduleReferences = volume.modules.flatMap((module) => [
    ...createReferences([module], ["modulePicture"]),
    ...createReferences(module.words, ["wordPicture", "wordAudio"]),
    ...createReferences(module.audioExercises, ["exerciseAudio", "exerciseSubtitles"]),
    ...createReferences(module.videos, ["video", "videoSubtitles"]),
    ...module.selfChecks.flatMap(({ questions }) => createReferences(questions, ["questionAudio"])),
  ]);
  return [...createReferences([volume], ["volumePicture"]), ...moduleReferences].filter(
    ({ kind, sourcePath }) => !OPTIONAL_KINDS.includes(kind) || existsSync(sourcePath),
  );
}

async function readMediaFile({ kind, id, sourcePath }: MediaReference): Promise<MediaFile> {
  const bytes = await readSourceFile(sourcePath);
  const { durationSec } = await probeMedia(sourcePath, bytes);
  const contentHash = hash("sha256", bytes).slice(0, URL_HASH_LENGTH);
  const url = `media/${kebabCase(kind)}-${id}.${contentHash}${path.extname(sourcePath)}`;
  return { sourcePath, url, sizeBytes: bytes.length, durationSec };
}

/** Throws one `SourceError` for all missing, empty and unreadable media files of `volume`. */
export async function readVolumeMedia(volume: VolumeSource): Promise<VolumeMedia> {
  const problems: string[] = [];
  const results = await mapConcurrently(listMediaReferences(volume), (reference) =>
    collectProblems(readMediaFile(reference), problems),
  );
  assertNoProblems(problems.sort());

  const files = compact(results);
  const filesByPath = keyBy(files, "sourcePath");
  const getFile = (kind: MediaKind, id: string): MediaFile =>
    filesByPath[getMediaPath(volume, kind, id)];
  return { files, getFile, getOptionalFile: getFile };
}
