import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { OutputStore } from "@/scripts/media/OutputStore";
import { removeOrphans, runJob } from "@/scripts/media/runJob";

let directory, audioPath, subtitlePath, warnings;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "buchfink-test-"));
  audioPath = path.join(directory, "track.m4a");
  subtitlePath = path.join(directory, "track.vtt");
  warnings = [];
});

afterEach(() => rmSync(directory, { recursive: true }));

function createJob(text) {
  return {
    outputPaths: [audioPath, subtitlePath],
    inputs: text,
    render: async ({ temporaryPaths }) =>
      temporaryPaths.forEach((filePath) => writeFileSync(filePath, text)),
  };
}

function runWithNewStore(job) {
  const reportWarning = (message) => warnings.push(message);
  return runJob(job, { store: new OutputStore(directory), reportWarning });
}

function readOutputs() {
  return [audioPath, subtitlePath].map((filePath) =>
    existsSync(filePath) ? readFileSync(filePath, "utf8") : null,
  );
}

test("skips a job whose inputs are unchanged", async () => {
  await runWithNewStore(createJob("Hallo"));

  expect(await runWithNewStore(createJob("Hallo"))).toBe("current");
});

test("renders again when the inputs change", async () => {
  await runWithNewStore(createJob("Hallo"));

  await runWithNewStore(createJob("Tschüss"));

  expect(readOutputs()).toEqual(["Tschüss", "Tschüss"]);
});

test("renders again when one output is missing", async () => {
  await runWithNewStore(createJob("Hallo"));
  rmSync(subtitlePath);

  await runWithNewStore(createJob("Hallo"));

  expect(readOutputs()).toEqual(["Hallo", "Hallo"]);
});

test("keeps the previous outputs when rendering fails halfway", async () => {
  await runWithNewStore(createJob("Hallo"));
  const render = async ({ temporaryPaths }) => {
    writeFileSync(temporaryPaths[0], "Tsch");
    throw new Error("encoder failed");
  };

  await expect(runWithNewStore({ ...createJob("Tschüss"), render })).rejects.toThrow(
    "encoder failed",
  );

  expect(readOutputs()).toEqual(["Hallo", "Hallo"]);
});

test("keeps a supplied recording and gives it no subtitles", async () => {
  writeFileSync(audioPath, "studio");

  await runWithNewStore(createJob("Hallo"));

  expect(readOutputs()).toEqual(["studio", null]);
  expect(warnings).toEqual(["is a supplied file, so track.vtt must be supplied too"]);
});

test("removes the rendered subtitles when a recording replaces the rendered audio", async () => {
  await runWithNewStore(createJob("Hallo"));
  writeFileSync(audioPath, "studio");

  await runWithNewStore(createJob("Tschüss"));

  expect(readOutputs()).toEqual(["studio", null]);
});

test("keeps edited subtitles when their audio is rendered again", async () => {
  await runWithNewStore(createJob("Hallo"));
  writeFileSync(subtitlePath, "edited");

  await runWithNewStore(createJob("Tschüss"));

  expect(readOutputs()).toEqual(["Tschüss", "edited"]);
  expect(warnings).toEqual(["was rendered, so check the timings of the supplied track.vtt"]);
});

test("removes a rendered orphan but not a supplied one", async () => {
  await runWithNewStore(createJob("Hallo"));
  writeFileSync(audioPath, "studio");

  removeOrphans([], new OutputStore(directory));

  expect(readOutputs()).toEqual(["studio", null]);
});

test("does not treat the outputs of a planned job as orphans", async () => {
  await runWithNewStore(createJob("Hallo"));

  removeOrphans([createJob("Hallo")], new OutputStore(directory));

  expect(readOutputs()).toEqual(["Hallo", "Hallo"]);
});

test.each([
  ["a merge conflict", "<<<<<<< HEAD"],
  ["a path outside the volume", '{ "../cast.yaml": { "inputHash": "a", "fileHash": "b" } }'],
])("rejects a rendered.json with %s", (_, text) => {
  writeFileSync(path.join(directory, "rendered.json"), text);

  expect(() => new OutputStore(directory)).toThrow("rendered.json: invalid content");
});
