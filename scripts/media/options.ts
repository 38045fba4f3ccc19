import { parseArgs } from "node:util";

import { z } from "zod";

import { CommandError } from "@/scripts/command/CommandError";
import { SOURCE_DIRECTORY } from "@/scripts/directories";

export const JOB_GROUPS = ["pictures", "speech", "videos", "book"] as const;

export type JobGroup = (typeof JOB_GROUPS)[number];
export type JobFilter = { moduleNumber?: number; group?: JobGroup };
type RenderOptions = { sourceDirectory: string; volumeIds?: string[]; filter: JobFilter };

const valuesSchema = z
  .object({
    source: z.string().default(SOURCE_DIRECTORY),
    volume: z.array(z.string()).optional(),
    module: z.coerce.number("expected a module number").int().positive().optional(),
    only: z.enum(JOB_GROUPS).optional(),
  })
  .refine(({ module, only }) => !module || only !== "book", {
    path: ["module"],
    error: "cannot be combined with --only book, because a book contains all modules",
  });

export function parseOptions(args: string[]): RenderOptions {
  const { values } = parseArgs({
    args,
    options: {
      source: { type: "string" },
      volume: { type: "string", multiple: true },
      module: { type: "string" },
      only: { type: "string" },
    },
  });
  const { data, error } = valuesSchema.safeParse(values);
  if (error) {
    throw new CommandError(error.issues.map(({ path, message }) => `--${path.join()}: ${message}`));
  }
  const filter = { moduleNumber: data.module, group: data.only };
  return { sourceDirectory: data.source, volumeIds: data.volume, filter };
}
