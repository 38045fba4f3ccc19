import { CommandError } from "@/scripts/command/CommandError";
import { runCommand } from "@/scripts/command/runCommand";
import { loadCourse } from "@/scripts/sources/loadCourse";
import type { CourseSource } from "@/scripts/sources/sourceSchemas";

import { createLazyBrowser, type LazyBrowser } from "./lazyBrowser";
import type { VolumeContext } from "./moduleContext";
import { type JobFilter, parseOptions } from "./options";
import { OutputStore } from "./OutputStore";
import { planJobs } from "./planJobs";
import { type JobResult, removeOrphans, runJob } from "./runJob";
import { loadLexicon } from "./speech/lexicon";
import { createSynthesizer } from "./speech/synthesizer";

function assertModuleExists({ volumes }: CourseSource, moduleNumber: number): void {
  if (volumes.some(({ modules }) => modules.some(({ number }) => number === moduleNumber))) return;
  throw new CommandError([`--module: no selected volume has a module ${moduleNumber}`]);
}

async function renderVolume(
  context: VolumeContext,
  filter: JobFilter,
  { getPage }: LazyBrowser,
): Promise<void> {
  const store = new OutputStore(context.volume.directory);
  const jobs = await planJobs(context, filter);
  const counts: Record<JobResult, number> = { rendered: 0, current: 0, supplied: 0 };
  for (const job of jobs) {
    const [outputPath] = job.outputPaths;
    const reportWarning = (message: string): void =>
      console.warn(`Warning: ${outputPath}: ${message}`);
    const result = await runJob(job, { store, getPage, reportWarning });
    if (result === "rendered") console.log(`Rendered ${outputPath}`);
    counts[result] += 1;
  }
  if (!filter.moduleNumber && !filter.group) removeOrphans(jobs, store);
  const { rendered, current, supplied } = counts;
  console.log(
    `${context.volume.id}: ${rendered} rendered, ${current} up to date, ${supplied} supplied`,
  );
}

runCommand(async () => {
  const { sourceDirectory, volumeIds, filter } = parseOptions(process.argv.slice(2));
  const course = loadCourse(sourceDirectory, volumeIds);
  if (filter.moduleNumber) assertModuleExists(course, filter.moduleNumber);
  const applyLexicon = loadLexicon(sourceDirectory);
  const synthesizeSpeech = createSynthesizer();
  const browser = createLazyBrowser();
  try {
    for (const volume of course.volumes) {
      await renderVolume({ course, volume, applyLexicon, synthesizeSpeech }, filter, browser);
    }
  } finally {
    await browser.close();
  }
});
