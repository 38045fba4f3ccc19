import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import difference from "lodash/difference";

import { computeHash } from "./files";
import type { OutputStore } from "./OutputStore";
import type { RenderContext, RenderJob } from "./renderJob";

type RunOptions = Pick<RenderContext, "getPage" | "reportWarning"> & { store: OutputStore };

export type JobResult = "rendered" | "current" | "supplied";

/** Renders `job` if one of its outputs is missing or outdated. Supplied files stay as they are. */
export async function runJob(job: RenderJob, options: RunOptions): Promise<JobResult> {
  const { store, reportWarning } = options;
  const inputHash = computeHash(JSON.stringify(job.inputs));
  const statuses = job.outputPaths.map((outputPath) => store.getStatus(outputPath, inputHash));
  const writablePaths = job.outputPaths.filter((_, index) => statuses[index] !== "supplied");

  if (statuses[0] === "supplied") {
    // Rendered subtitles have the timings of the synthetic voice, not those of the supplied file.
    for (const outputPath of writablePaths) {
      store.removeOutput(outputPath);
      reportWarning(`is a supplied file, so ${path.basename(outputPath)} must be supplied too`);
    }
    return "supplied";
  }
  if (!statuses.includes("missing") && !statuses.includes("outdated")) return "current";

  const outputs = await renderOutputs(job, options);
  job.outputPaths.forEach((outputPath, index) => {
    if (writablePaths.includes(outputPath)) {
      store.writeOutput(outputPath, outputs[index], inputHash);
    } else {
      reportWarning(
        `was rendered, so check the timings of the supplied ${path.basename(outputPath)}`,
      );
    }
  });
  return "rendered";
}

/** Removes the rendered files that none of `jobs`, which must be all of a volume's jobs, produces. */
export function removeOrphans(jobs: RenderJob[], store: OutputStore): void {
  const outputPaths = jobs.flatMap((job) => job.outputPaths);
  for (const orphanPath of difference(store.listRecordedPaths(), outputPaths)) {
    store.removeOutput(orphanPath);
  }
}

async function renderOutputs(
  job: RenderJob,
  { getPage, reportWarning }: RunOptions,
): Promise<Buffer[]> {
  const scratchDirectory = await mkdtemp(path.join(tmpdir(), "buchfink-media-"));
  const temporaryPaths = job.outputPaths.map((outputPath) =>
    path.join(scratchDirectory, path.basename(outputPath)),
  );
  try {
    await job.render({ temporaryPaths, scratchDirectory, getPage, reportWarning });
    return await Promise.all(temporaryPaths.map((temporaryPath) => readFile(temporaryPath)));
  } finally {
    await rm(scratchDirectory, { recursive: true });
  }
}
