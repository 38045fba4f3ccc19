import { rmSync } from "node:fs";
import path from "node:path";

import { MODULE_PATH, replaceInFile, runScript, writeFixtureFile } from "@/scripts/sources/__tests__/courseFixture";

import { BREAK_TEXT, createBuildDirectories, createPdf, readJson, runBuild } from "./buildFixture";

let source: string;
let output: string;

beforeEach(async () => {
  ({ source, output } = await createBuildDirectories());
});

test("lists the problems of sources, books and media at once, without a stack trace", async () => {
  replaceInFile(source, MODULE_PATH, "[tuer]", "[tuer, tor]");
  writeFixtureFile(source, "a1-1/book.pdf", await createPdf(["", ""]));
  writeFixtureFile(source, "a1-1/media/listening/gruss.vtt", "plain text");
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
    "a1-1/media/listening/gruss.vtt: is not a readable .vtt file (found no WebVTT cue)",
    "a1-1/media/quiz/q1.m4a: is empty",
    expect.stringContaining("a1-1/media/videos/artikel.mp4: is not a readable .mp4 file"),
    "a1-1/media/words/tuer.m4a: does not exist",
    "a1-1/media/words/tuer.webp: is not a readable .webp file (found an unknown format)",
    "a1-2/book.pdf: is not a readable PDF (File not in PDF format or corrupted)",
    "Problems found: 9",
  ]);
});

test("refuses a volume whose JSON exceeds the limit", () => {
  replaceInFile(source, MODULE_PATH, "en: door", `en: ${"o".repeat(1_500_000)}`);

  const { errorLines } = runBuild(source, output);

  expect(errorLines[0]).toMatch(/^a1-1: .* has \d+ bytes; a phone stores at most 1500000$/);
});

test("warns about lesson pages that their own text does not identify", async () => {
  writeFixtureFile(source, "a1-1/book.pdf", await createPdf(["Titel", "Wenig Text", BREAK_TEXT]));
  writeFixtureFile(source, "a1-2/book.pdf", await createPdf([BREAK_TEXT]));

  const { exitCode, errorLines } = runBuild(source, output);

  expect(exitCode).toBe(0);
  expect(errorLines).toEqual([
    "Warning: a1-1/book.pdf: page 2 has fewer than 8 distinct tokens, so a scan cannot identify it",
    "Warning: a1-1/book.pdf: page 3 is too similar to page 1 of a1-2, so a scan cannot identify it",
    "Warning: a1-2/book.pdf: page 1 is too similar to page 3 of a1-1, so a scan cannot identify it",
  ]);
});

test("does not replace a file that it did not write", () => {
  writeFixtureFile(output, "manifest.json", '{ "name": "School website" }');

  const { errorLines } = runBuild(source, output);

  expect(errorLines[0]).toContain("manifest.json: the build did not write this file");
  expect(readJson(output, "manifest.json")).toEqual({ name: "School website" });
});

test("refuses a build record with a path outside the output directory", () => {
  writeFixtureFile(output, "site/.build-files", "../notes.json");
  writeFixtureFile(output, "notes.json", "[1]");

  const { errorLines } = runBuild(source, path.join(output, "site"));

  expect(errorLines[0]).toContain('.build-files: invalid path "../notes.json"');
  expect(readJson(output, "notes.json")).toEqual([1]);
});

test("reports an unknown option in one line", () => {
  expect(runScript("scripts/content/main.ts", source, ["--out"])).toMatchObject({
    exitCode: 1,
    errorLines: ["Unknown option '--out'"],
  });
});
