import { parseArgs } from "node:util";

import { runCommand } from "@/scripts/command/runCommand";
import { OUTPUT_DIRECTORY, SOURCE_DIRECTORY } from "@/scripts/directories";

import { buildContent } from "./buildContent";
import { formatTotals } from "./formatTotals";

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      source: { type: "string", default: SOURCE_DIRECTORY },
      output: { type: "string", default: OUTPUT_DIRECTORY },
    },
  });
  const result = await buildContent({
    sourceDirectory: values.source,
    outputDirectory: values.output,
  });
  for (const warning of result.warnings) console.warn(`Warning: ${warning}`);
  console.log(formatTotals(result));
  console.log(`Content version ${result.manifest.version} is in ${values.output}`);
});
