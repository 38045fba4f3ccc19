import path from "node:path";

import pick from "lodash/pick";

import { assertNoErrors } from "@/scripts/command/CommandError";
import type { ModuleSource } from "@/scripts/sources/sourceSchemas";

import { createBookJob } from "./book/bookJob";
import { findPictureErrors } from "./findPictureErrors";
import { createModuleContext, type VolumeContext } from "./moduleContext";
import { JOB_GROUPS, type JobFilter, type JobGroup } from "./options";
import { createPictureJobs } from "./pictureJobs";
import type { RenderJob } from "./renderJob";
import { createSpeechJobs } from "./speech/speechJobs";
import { createVideoJobs } from "./video/videoJobs";

/** Returns the volume's jobs that pass `filter`. The book is not part of any one module. */
export async function planJobs(context: VolumeContext, filter: JobFilter): Promise<RenderJob[]> {
  const { course, volume } = context;
  const { moduleNumber, group } = filter;
  const modules = volume.modules.filter(({ number }) => !moduleNumber || number === moduleNumber);
  if (modules.length === 0) return [];
  await assertValidPictures(context, modules);

  const moduleContexts = modules.map((module) => createModuleContext(context, module));
  const words = modules.flatMap((module) => module.words);
  const jobFactories: Record<JobGroup, () => RenderJob[]> = {
    pictures: () => [
      ...createPictureJobs(context, "volumePicture", [volume]),
      ...createPictureJobs(context, "modulePicture", modules),
      ...createPictureJobs(context, "wordPicture", words),
    ],
    speech: () => moduleContexts.flatMap(createSpeechJobs),
    videos: () => moduleContexts.flatMap(createVideoJobs),
    book: () => (moduleNumber ? [] : [createBookJob(course, volume)]),
  };
  return (group ? [group] : JOB_GROUPS).flatMap((name) => jobFactories[name]());
}

async function assertValidPictures(
  { course, volume }: VolumeContext,
  modules: ModuleSource[],
): Promise<void> {
  const { directory, cast } = course;
  const volumeFilePath = path.join(volume.directory, "volume.yaml");
  const errorMessages = await Promise.all([
    findPictureErrors(directory, path.join(directory, "cast.yaml"), cast),
    findPictureErrors(directory, volumeFilePath, pick(volume, "picture")),
    ...modules.map((module) => findPictureErrors(directory, module.filePath, module)),
  ]);
  assertNoErrors(errorMessages.flat());
}
