import { existsSync, rmSync, truncateSync } from "node:fs";
import path from "node:path";

import {
  MODULE_PATH,
  replaceInFile,
  writeFixtureFile,
} from "@/scripts/sources/__tests__/courseFixture";

import { createBuildDirectories, createPdf, readJson, runBuild } from "./buildFixture";

const LATIN1_SUBTITLES = Buffer.from("WEBVTT\n\n00:00.000 --> 00:01.000\nTschüss!\n", "latin1");

let source: string;
let output: string;

beforeEach(async () => {
  ({ source, output } = await createBuildDirectories());
});

test("lists the errors of sources, books and media at once, without a stack trace", async () => {
  replaceInFile(source, MODULE_PATH, "[tuer]", "[tuer, tor]");
  writeFixtureFile(source, "a1-1/book.pdf", await createPdf(["", ""]));
  writeFixtureFile(source, "a1-1/media/listening/gruss.vtt", "plain text");
  writeFixtureFile(source, "a1-1/media/listening/pause.vtt", LATIN1_SUBTITLES);
  writeFixtureFile(source, "a1-1/media/quiz/q1.m4a", "");
  writeFixtureFile(source, "a1-1/media/videos/artikel.mp4", "plain text");
  rmSync(path.join(source, "a1-1/media/words/tuer.m4a"));
  writeFixtureFile(source, "a1-1/media/words/tuer.webp", "plain text");
  writeFixtureFile(source, "a1-2/book.pdf", "plain text");

  const { exitCode, errorLines } = runBuild(source, output);

  expect(exitCode).toBe(1);
  expect(errorLines).toEqual([
    'a1-1/modules/01.yaml:14: pages[0].words[1]: unknown id "tor"',
    "a1-1/modules/01.yaml:22: pages[1].number: page 3 is beyond the PDF, whose last page is 2",
    "a1-1/book.pdf: has no text; export it with a text layer, not as images",
    expect.stringContaining(
      "a1-1/media/listening/gruss.vtt: is not a readable .vtt file (webVttText has no cues",
    ),
    "a1-1/media/listening/pause.vtt:4: invalid encoding; save it as UTF-8",
    "a1-1/media/quiz/q1.m4a: is empty",
    expect.stringContaining("a1-1/media/videos/artikel.mp4: is not a readable .mp4 file"),
    "a1-1/media/words/tuer.webp: is not a readable .webp file (found an unknown format)",
    "a1-1/modules/01.yaml:5: words[0].id: missing media file a1-1/media/words/tuer.m4a",
    "a1-2/book.pdf: is not a readable PDF (File not in PDF format or corrupted)",
    "Errors found: 10",
  ]);
});

test("refuses media files whose copy was interrupted", () => {
  truncateSync(path.join(source, "a1-1/media/videos/artikel.mp4"), 500);
  truncateSync(path.join(source, "a1-1/media/words/tuer.m4a"), 770);
  truncateSync(path.join(source, "a1-1/media/words/tuer.webp"), 40);

  const { errorLines } = runBuild(source, output);

  expect(errorLines).toEqual([
    expect.stringMatching(/^a1-1\/media\/videos\/artikel.mp4: .* invalid or incomplete/),
    "a1-1/media/words/tuer.m4a: is not a readable .m4a file (truncated after 0.0 of 2.1 s)",
    "a1-1/media/words/tuer.webp: is not a readable .webp file (truncated after 40 of 44 bytes)",
    "Errors found: 3",
  ]);
});

test("saves no version when the output directory is refused", () => {
  writeFixtureFile(output, "manifest.json", '{ "name": "School website" }');

  const { errorLines } = runBuild(source, output);

  expect(errorLines[0]).toContain("manifest.json: the build did not write this file");
  expect(readJson(output, "manifest.json")).toEqual({ name: "School website" });
  expect(existsSync(path.join(source, "release.json"))).toBe(false);
});
