import { execFile } from "node:child_process";
import { promisify } from "node:util";

import which from "which";

import { CommandError } from "@/scripts/command/CommandError";

/** `faststart` puts the index first, so that a player can start and seek before the download ends. */
const CONTAINER_ARGUMENTS = ["-movflags", "+faststart", "-bitexact"];

/** Runs ffmpeg with `encodingArguments` and writes an MP4 or M4A file to `outputPath`. */
export async function encodeMp4(encodingArguments: string[], outputPath: string): Promise<void> {
  const ffmpegPath = await which("ffmpeg", { nothrow: true });
  if (!ffmpegPath) {
    throw new CommandError(["ffmpeg not found on PATH. Install it to render speech and videos."]);
  }
  const allArguments = ["-v", "error", ...encodingArguments, ...CONTAINER_ARGUMENTS, outputPath];
  await promisify(execFile)(ffmpegPath, allArguments);
}
