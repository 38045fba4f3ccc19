import { rmSync } from "node:fs";
import path from "node:path";

import { MODULE_PATH, replaceInFile } from "@/scripts/sources/__tests__/courseFixture";

import { createBuildDirectories, readJson, readModificationTimes, runBuild } from "./buildFixture";

let source: string;
let output: string;
let initialTimes: Record<string, number>;

beforeEach(async () => {
  ({ source, output } = await createBuildDirectories());
  runBuild(source, output);
  initialTimes = readModificationTimes(output);
});

function listChangedFiles() {
  const times = readModificationTimes(output);
  return Object.keys({ ...initialTimes, ...times }).filter(
    (name) => times[name] !== initialTimes[name],
  );
}

test("a corrected translation changes only its volume's JSON and the manifest", () => {
  replaceInFile(source, MODULE_PATH, "en: door", "en: the door");

  runBuild(source, output);

  expect(listChangedFiles()).toEqual(["manifest.json", "volumes/a1-1/content.json"]);
  expect(readJson(output, "manifest.json").version).toBe(2);
});

test("a failed build leaves the previous output intact", () => {
  replaceInFile(source, MODULE_PATH, "en: door", "en: the door");
  rmSync(path.join(source, "a1-2/book.pdf"));

  expect(runBuild(source, output).exitCode).toBe(1);

  expect(listChangedFiles()).toEqual([]);
  expect(readJson(source, "release.json").version).toBe(1);
});
