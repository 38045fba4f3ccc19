import { isUtf8 } from "node:buffer";
import path from "node:path";

import { fileTypeFromBuffer } from "file-type";
import { parseBuffer } from "music-metadata";
import { WebVTTParser } from "webvtt-parser";

import { SourceError } from "@/scripts/sources/SourceError";

async function validatePicture(bytes: Buffer): Promise<void> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType?.ext !== "webp") throw new Error(`found ${fileType?.mime ?? "an unknown format"}`);
}

function validateSubtitles(bytes: Buffer): void {
  if (!isUtf8(bytes)) throw new Error("expected UTF-8");
  const { cues } = new WebVTTParser().parse(new TextDecoder().decode(bytes));
  if (cues.length === 0) throw new Error("found no WebVTT cue");
}

async function readDurationSec(bytes: Buffer): Promise<number> {
  const { format } = await parseBuffer(bytes, "audio/mp4", { skipCovers: true });
  if (!format.duration) throw new Error("found no MP4 audio track");
  return Math.max(1, Math.round(format.duration));
}

/**
 * Throws a `SourceError` unless `bytes` has the format that the extension of `filePath` names.
 * `durationSec` is 0 for pictures and subtitles.
 */
export async function probeMedia(filePath: string, bytes: Buffer): Promise<{ durationSec: number }> {
  if (bytes.length === 0) throw new SourceError([`${filePath}: is empty`]);
  const extension = path.extname(filePath);
  try {
    switch (extension) {
      case ".webp":
        await validatePicture(bytes);
        return { durationSec: 0 };
      case ".vtt":
        validateSubtitles(bytes);
        return { durationSec: 0 };
      default:
        return { durationSec: await readDurationSec(bytes) };
    }
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new SourceError([`${filePath}: is not a readable ${extension} file (${cause})`]);
  }
}
