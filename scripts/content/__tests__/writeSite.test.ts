import { readdirSync, utimesSync } from "node:fs";
import path from "node:path";

import { assertOutputWritable, writeSite } from "@/scripts/content/writeSite";
import {
  createTemporaryDirectory,
  writeFixtureFile,
} from "@/scripts/sources/__tests__/courseFixture";

import { readModificationTimes } from "./buildFixture";

const MANIFEST = { version: 1 };

function createVolumes(urls) {
  const files = urls.map((url) => ({ url, sourcePath: require.resolve("./fixtures/sample.vtt") }));
  return [{ source: { id: "a1-1" }, content: {}, media: { files } }];
}

test("rewrites no file of an unchanged site", () => {
  const output = createTemporaryDirectory();
  writeSite(output, MANIFEST, createVolumes(["media/gruss.vtt"]));
  for (const relativePath of Object.keys(readModificationTimes(output))) {
    utimesSync(path.join(output, relativePath), 0, 0);
  }

  writeSite(output, MANIFEST, createVolumes(["media/gruss.vtt"]));

  expect(readModificationTimes(output)).toEqual({
    ".build-files": 0,
    "manifest.json": 0,
    "media/gruss.vtt": 0,
    "volumes/a1-1/content.json": 0,
  });
});

test("deletes its own obsolete file and keeps a file that it did not write", () => {
  const output = createTemporaryDirectory();
  writeSite(output, MANIFEST, createVolumes(["media/gruss.vtt"]));
  writeFixtureFile(output, "media/trailer.vtt", "WEBVTT");

  writeSite(output, MANIFEST, createVolumes([]));

  expect(readdirSync(path.join(output, "media"))).toEqual(["trailer.vtt"]);
});

test("refuses a build record with a path outside the output directory", () => {
  const output = createTemporaryDirectory();
  writeFixtureFile(output, ".build-files", "../notes.json");

  expect(() => assertOutputWritable(output, [])).toThrow(
    '.build-files: invalid path "../notes.json"',
  );
});
