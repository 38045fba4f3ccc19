import sharp from "sharp";

import { getMediaPath, type MediaKind } from "@/scripts/sources/mediaPaths";

import { readPictureSvg } from "./artwork";
import type { VolumeContext } from "./moduleContext";
import type { RenderJob } from "./renderJob";

const RESIZE_OPTIONS = {
  width: 512,
  height: 512,
  fit: "contain",
  background: "transparent",
} as const;
const WEBP_OPTIONS = { quality: 75, alphaQuality: 80 };

/** Returns no job for a record without a `picture`, whose file an editor supplies. */
export function createPictureJobs(
  { course, volume }: VolumeContext,
  kind: MediaKind,
  records: { id: string; picture?: string }[],
): RenderJob[] {
  return records.flatMap(({ id, picture }) =>
    picture
      ? createPictureJob(readPictureSvg(course.directory, picture), getMediaPath(volume, kind, id))
      : [],
  );
}

function createPictureJob(svg: string, outputPath: string): RenderJob {
  return {
    outputPaths: [outputPath],
    inputs: [svg, RESIZE_OPTIONS, WEBP_OPTIONS],
    render: async ({ temporaryPaths: [picturePath] }) => {
      await sharp(Buffer.from(svg)).resize(RESIZE_OPTIONS).webp(WEBP_OPTIONS).toFile(picturePath);
    },
  };
}
