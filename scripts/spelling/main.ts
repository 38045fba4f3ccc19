import { parseArgs } from "node:util";

import { inspectCourse } from "@/scripts/sources/loadCourse";
import { runCommand } from "@/scripts/sources/runCommand";
import { assertNoProblems } from "@/scripts/sources/SourceError";

import { checkSpelling } from "./checkSpelling";

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      source: { type: "string", default: "content" },
      volume: { type: "string", multiple: true },
    },
  });
  const { course, problems } = await inspectCourse(values.source, values.volume);
  for (const volume of course.volumes) {
    problems.push(...(await checkSpelling(volume, course.cast)));
  }
  assertNoProblems(problems);
  console.log(`No spelling errors in ${course.volumes.map(({ id }) => id).join(", ")}`);
});
