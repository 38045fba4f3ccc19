import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import path from "node:path";

import kebabCase from "lodash/kebabCase";

import { assertNoErrors, collectRejection, CommandError } from "@/scripts/command/CommandError";
import { getMediaPath, type MediaKind } from "@/scripts/sources/mediaPaths";
import { readSourceFile } from "@/scripts/sources/sourceFiles";
import type { VolumeSource } from "@/scripts/sources/sourceSchemas";

import { listMediaReferences, type MediaReference } from "./listMediaReferences";
import { probeMedia } from "./probeMedia";

const URL_HASH_LENGTH = 8;

export type MediaFile = { sourcePath: string; url: string; sizeBytes: number; durationSec: number };

export type VolumeMedia = {
  files: MediaFile[];
  getFile: (kind: MediaKind, id: string) => MediaFile;
  getOptionalFile: (kind: MediaKind, id: string) => MediaFile | undefined;
};

async function readMediaFile(reference: MediaReference): Promise<MediaFile> {
  const { kind, id, sourcePath, source, fieldPath } = reference;
  if (!existsSync(sourcePath)) {
    throw new CommandError([
      `${source.formatLocation(fieldPath)}: missing media file ${sourcePath}`,
    ]);
  }
  const bytes = readSourceFile(sourcePath);
  const { durationSec } = await probeMedia(sourcePath, bytes);
  const contentHash = hash("sha256", bytes).slice(0, URL_HASH_LENGTH);
  const url = `media/${kebabCase(kind)}-${id}.${contentHash}${path.extname(sourcePath)}`;
  return { sourcePath, url, sizeBytes: bytes.length, durationSec };
}

/** Throws one `CommandError` for all missing, empty and unreadable media files of `volume`. */
export async function readVolumeMedia(volume: VolumeSource): Promise<VolumeMedia> {
  const errorMessages: string[] = [];
  const files: MediaFile[] = [];
  for (const reference of listMediaReferences(volume)) {
    const file = await collectRejection(readMediaFile(reference), errorMessages);
    if (file) files.push(file);
  }
  assertNoErrors(errorMessages.sort());

  const filesByPath = new Map(files.map((file) => [file.sourcePath, file]));

  function getOptionalFile(kind: MediaKind, id: string): MediaFile | undefined {
    return filesByPath.get(getMediaPath(volume, kind, id));
  }

  function getFile(kind: MediaKind, id: string): MediaFile {
    const file = getOptionalFile(kind, id);
    if (!file) throw new Error(`Volume ${volume.id} has no file of kind ${kind} for id "${id}"`);
    return file;
  }

  return { files, getFile, getOptionalFile };
}
