import { writeFile } from "node:fs/promises";

import type { ModuleContext } from "@/scripts/media/moduleContext";
import type { RenderJob } from "@/scripts/media/renderJob";
import { createSoundtrack, type SoundtrackSettings } from "@/scripts/media/speech/soundtrack";
import { formatWebVtt } from "@/scripts/media/speech/subtitles";
import { createUtterance } from "@/scripts/media/speech/utterance";
import { getMediaPath } from "@/scripts/sources/mediaPaths";
import type { VideoSource } from "@/scripts/sources/sourceSchemas";

import { captureSlides } from "./captureSlides";
import { encodeVideo, VIDEO_ARGUMENTS } from "./encodeVideo";
import { renderSlides } from "./renderSlides";

/** The title slide is shown during the lead-in. */
const NARRATION_SETTINGS: SoundtrackSettings = {
  leadInSec: 1.6,
  pauseSec: 0.9,
  bitrate: "24k",
  expectedDuration: { minSec: 30, maxSec: 50 },
};

/** Returns no job for a video without `scenes`, whose files an editor supplies. */
export function createVideoJobs(context: ModuleContext): RenderJob[] {
  return context.module.videos
    .filter((video) => video.scenes.length > 0)
    .map((video) => createVideoJob(context, video));
}

function createVideoJob(context: ModuleContext, video: VideoSource): RenderJob {
  const { volume, speakersById, applyLexicon, synthesizeSpeech } = context;
  const utterances = video.scenes.flatMap(({ steps }) =>
    steps.map(({ say, speaker }) =>
      createUtterance(say, speakersById[speaker].voice, applyLexicon),
    ),
  );
  const script = { utterances, settings: NARRATION_SETTINGS };
  const html = renderSlides(context, video);
  return {
    outputPaths: [
      getMediaPath(volume, "video", video.id),
      getMediaPath(volume, "videoSubtitles", video.id),
    ],
    inputs: { script, html, videoArguments: VIDEO_ARGUMENTS },
    render: async ({ temporaryPaths, scratchDirectory, getPage, reportWarning }) => {
      const [videoPath, subtitlePath] = temporaryPaths;
      const soundtrack = await createSoundtrack(script, synthesizeSpeech, reportWarning);
      const slides = await captureSlides(await getPage(), html, reportWarning);
      await encodeVideo({ slides, soundtrack, scratchDirectory, videoPath });
      await writeFile(subtitlePath, formatWebVtt(soundtrack.clips));
    },
  };
}
