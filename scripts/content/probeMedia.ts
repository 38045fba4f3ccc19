import path from "node:path";

import { fileTypeFromBuffer } from "file-type";
import { parseBuffer } from "music-metadata";

import { CommandError } from "@/scripts/command/CommandError";
import { decodeText } from "@/scripts/sources/sourceFiles";
import { parseCues } from "@/src/data/cues";

async function assertValidPicture(bytes: Buffer): Promise<void> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType?.ext !== "webp") throw new Error(`found ${fileType?.mime ?? "an unknown format"}`);
}

async function readDurationSec(bytes: Buffer): Promise<number> {
  const { format } = await parseBuffer(bytes, "audio/mp4", { skipCovers: true });
  if (!format.duration) throw new Error("found no MP4 audio track");
  return Math.max(1, Math.round(format.duration));
}

/**
 * Throws a `CommandError` unless `bytes` has the format that the extension of `filePath` names.
 * `durationSec` is 0 for pictures and subtitles.
 */
export async function probeMedia(
  filePath: string,
  bytes: Buffer,
): Promise<{ durationSec: number }> {
  if (bytes.length === 0) throw new CommandError([`${filePath}: is empty`]);
  const extension = path.extname(filePath);
  try {
    switch (extension) {
      case ".webp":
        await assertValidPicture(bytes);
        return { durationSec: 0 };
      case ".vtt":
        parseCues(decodeText(filePath, bytes));
        return { durationSec: 0 };
      default:
        return { durationSec: await readDurationSec(bytes) };
    }
  } catch (error) {
    if (error instanceof CommandError) throw error;
    const cause = error instanceof Error ? error.message : String(error);
    throw new CommandError([`${filePath}: is not a readable ${extension} file (${cause})`]);
  }
}
