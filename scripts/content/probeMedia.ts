import path from "node:path";

import { fileTypeFromBuffer } from "file-type";
import { BufferSource, Input, MP4, QTFF } from "mediabunny";

import { CommandError } from "@/scripts/command/CommandError";
import { decodeText } from "@/scripts/sources/sourceFiles";
import { parseCues } from "@/src/data/cues";

/** A WebP file starts with "RIFF" and the count of the bytes that follow this header. */
const RIFF_HEADER = { countOffset: 4, sizeBytes: 8 };
const DURATION_TOLERANCE_SEC = 0.2;

async function assertValidPicture(bytes: Buffer): Promise<void> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType?.ext !== "webp") throw new Error(`found ${fileType?.mime ?? "an unknown format"}`);

  const declaredBytes = RIFF_HEADER.sizeBytes + bytes.readUInt32LE(RIFF_HEADER.countOffset);
  if (bytes.length < declaredBytes) {
    throw new Error(`truncated after ${bytes.length} of ${declaredBytes} bytes`);
  }
}

async function readDurationSec(bytes: Buffer): Promise<number> {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF] });
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new Error("found no audio track");

  const endSec = await track.computeDuration();
  const declaredEndSec = await track.getDurationFromMetadata();
  if (declaredEndSec && endSec < declaredEndSec - DURATION_TOLERANCE_SEC) {
    throw new Error(`truncated after ${endSec.toFixed(1)} of ${declaredEndSec.toFixed(1)} s`);
  }
  return Math.max(1, Math.round(endSec - (await track.getFirstTimestamp())));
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
