import { writeFileSync } from "node:fs";
import path from "node:path";

import { encodeMp4 } from "@/scripts/media/ffmpeg";
import { prepareAudioArguments, type Soundtrack } from "@/scripts/media/speech/soundtrack";

/** H.264 High 3.1 in 4:2:0 at a constant frame rate, which iOS and Android decode in hardware. */
export const VIDEO_ARGUMENTS = [
  ["-vf", "scale=out_color_matrix=bt709:out_range=tv,format=yuv420p,fps=5"],
  ["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"],
  ["-c:v", "libx264", "-profile:v", "high", "-level:v", "3.1"],
  ["-preset", "veryfast", "-tune", "stillimage", "-crf", "32", "-g", "150"],
  // On still slides, B-frames and threads double the CPU time and save no bytes.
  ["-bf", "0", "-threads", "1"],
].flat();

type EncodeOptions = {
  /** PNG images: the title slide, then one for each clip of `soundtrack`. */
  slides: Buffer[];
  soundtrack: Soundtrack;
  scratchDirectory: string;
  videoPath: string;
};

export async function encodeVideo(options: EncodeOptions): Promise<void> {
  const { soundtrack, scratchDirectory, videoPath } = options;
  const audio = prepareAudioArguments(soundtrack, scratchDirectory);
  const encodingArguments = [
    audio.inputArguments,
    ["-f", "concat", "-i", writeConcatScript(options)],
    audio.outputArguments,
    VIDEO_ARGUMENTS,
  ].flat();
  await encodeMp4(encodingArguments, videoPath);
}

/** Writes the slides and a script with their durations, and returns the script's path. */
function writeConcatScript({ slides, soundtrack, scratchDirectory }: EncodeOptions): string {
  const { clips, settings } = soundtrack;
  const durationsSec = [settings.leadInSec, ...clips.map((clip) => clip.endSec - clip.startSec)];
  const fileNames = slides.map((slide, index) => {
    const fileName = `slide-${index}.png`;
    writeFileSync(path.join(scratchDirectory, fileName), slide);
    return fileName;
  });
  const entries = fileNames.map((name, index) => `file ${name}\nduration ${durationsSec[index]}`);
  const scriptPath = path.join(scratchDirectory, "slides.ffconcat");
  // ffmpeg ignores the duration of the last entry, so the last slide is listed twice.
  writeFileSync(scriptPath, [...entries, `file ${fileNames.at(-1)}`].join("\n"));
  return scriptPath;
}
