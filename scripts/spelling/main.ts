import { parseArgs } from "node:util";

import { assertNoErrors } from "@/scripts/command/CommandError";
import { runCommand } from "@/scripts/command/runCommand";
import { SOURCE_DIRECTORY } from "@/scripts/directories";
import { inspectCourse } from "@/scripts/sources/loadCourse";

import { checkSpelling } from "./checkSpelling";

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      source: { type: "string", default: SOURCE_DIRECTORY },
      volume: { type: "string", multiple: true },
    },
  });
  const { course, errorMessages } = inspectCourse(values.source, values.volume);
  for (const volume of course.volumes) {
    errorMessages.push(...(await checkSpelling(volume, course.cast)));
  }
  assertNoErrors(errorMessages);
  console.log(`No spelling errors in ${course.volumes.map(({ id }) => id).join(", ")}`);
});
