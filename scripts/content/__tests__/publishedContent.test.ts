import { statSync } from "node:fs";
import path from "node:path";

import mapValues from "lodash/mapValues";
import sum from "lodash/sum";

import {
  type ContentManifest,
  contentManifestSchema,
  type VolumeContent,
  volumeContentSchema,
} from "@/src/data/contentSchemas";

import { createBuildDirectories, readJson, runBuild } from "./buildFixture";

let outputDirectory: string;
let result: ReturnType<typeof runBuild>;
let manifest: ContentManifest;
let content: VolumeContent;

beforeAll(async () => {
  const { source, output } = await createBuildDirectories();
  outputDirectory = output;
  result = runBuild(source, output);
  manifest = contentManifestSchema.parse(readJson(output, "manifest.json"));
  content = volumeContentSchema.parse(readJson(output, "volumes/a1-1/content.json"));
});

test("prints the totals per volume and overall, and no warning", () => {
  expect(result).toMatchObject({ exitCode: 0, errorLines: [] });
  expect(result.stdout.split("\n").slice(0, 3)).toEqual([
    "A1.1: modules 1, words 1, videos 1, listening exercises 2, quiz questions 2",
    "A1.2: modules 1, words 1, videos 0, listening exercises 0, quiz questions 0",
    "Total: modules 2, words 2, videos 1, listening exercises 2, quiz questions 2",
  ]);
});

test("lists the volumes in a manifest of version 1", () => {
  expect(manifest).toMatchObject({
    version: 1,
    volumes: [
      { id: "a1-1", code: "A1.1", pageCount: 3, moduleIds: ["schule"] },
      { id: "a1-2", code: "A1.2", pageCount: 1, moduleIds: ["tiere"] },
    ],
  });
});

test("gives every PDF page a record", () => {
  expect(content.pages).toMatchObject([
    { id: "a1-1-p1", moduleId: null, textFingerprint: [] },
    { id: "a1-1-p2", moduleId: "schule", wordIds: ["tuer"], videoIds: ["artikel"] },
    { id: "a1-1-p3", moduleId: "schule", audioIds: ["pause"] },
  ]);
});

test("takes a page's fingerprint from the PDF", () => {
  expect(content.pages[1].textFingerprint.join(" ")).toBe(
    "unsere klasse lernt heute viele neue wörter zusammen",
  );
});

test("numbers the tracks in page order", () => {
  expect(content.audioExercises).toMatchObject([
    { id: "gruss", trackNumber: 1 },
    { id: "pause", trackNumber: 2 },
  ]);
});

test("names the speakers in a transcript", () => {
  expect(content.audioExercises[0].transcript).toBe("Mia: Hallo!\nEmre: Guten Tag!");
});

test("reads durations from the media files", () => {
  expect(content.audioExercises[0].durationSec).toBe(2);
  expect(content.videos[0].durationSec).toBe(3);
});

test("links subtitles only where their file exists", () => {
  expect(content.audioExercises.map(({ subtitleUrl }) => subtitleUrl)).toEqual([
    "media/exercise-subtitles-gruss.49e45f49.vtt",
    undefined,
  ]);
});

test("turns the self-checks into quiz questions", () => {
  expect(content.quizQuestions).toMatchObject([
    { id: "q1", promptText: "Was passt?", options: ["der", "die"], correctIndex: 1 },
    { id: "q2", tokens: ["hier.", "Ich bin"], answer: "Ich bin hier." },
  ]);
});

test("records the size of each published media file and their sum", () => {
  const fileSizes = mapValues(
    content.mediaSizes,
    (_, url) => statSync(path.join(outputDirectory, url)).size,
  );

  expect(Object.keys(fileSizes)).toHaveLength(10);
  expect(content.mediaSizes).toEqual(fileSizes);
  expect(manifest.volumes[0].sizeBytes).toBe(sum(Object.values(fileSizes)));
});
