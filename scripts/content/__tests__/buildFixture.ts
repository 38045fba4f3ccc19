import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { PDFDocument } from "pdf-lib";

import {
  createCourseSources,
  createTemporaryDirectory,
  runScript,
  writeFixtureFile,
} from "@/scripts/sources/__tests__/courseFixture";

const CLASSROOM_TEXT = "Unsere Klasse lernt heute viele neue Wörter zusammen";
export const BREAK_TEXT = "Nach zwei Stunden spielen alle Kinder draußen Fußball";
const PARK_TEXT = "Mein kleiner Hund läuft jeden Morgen durch Wiesen";

const MEDIA_PATHS = [
  "a1-1/media/pictures/a1-1.webp",
  "a1-1/media/pictures/schule.webp",
  "a1-1/media/words/tuer.webp",
  "a1-1/media/words/tuer.m4a",
  "a1-1/media/listening/gruss.m4a",
  "a1-1/media/listening/gruss.vtt",
  "a1-1/media/listening/pause.m4a",
  "a1-1/media/videos/artikel.mp4",
  "a1-1/media/quiz/q1.m4a",
  "a1-1/media/quiz/q2.m4a",
  "a1-2/media/pictures/a1-2.webp",
  "a1-2/media/pictures/tiere.webp",
  "a1-2/media/words/hund.webp",
  "a1-2/media/words/hund.m4a",
];

export async function createPdf(pageTexts: string[]) {
  const document = await PDFDocument.create();
  for (const text of pageTexts) document.addPage().drawText(text, { x: 20, y: 400, size: 10 });
  return document.save();
}

/** Returns a valid course with books and media, and an empty output directory. */
export async function createBuildDirectories() {
  const source = createCourseSources();
  for (const mediaPath of MEDIA_PATHS) {
    const samplePath = require.resolve(`./fixtures/sample${path.extname(mediaPath)}`);
    writeFixtureFile(source, mediaPath, readFileSync(samplePath));
  }
  writeFixtureFile(source, "a1-1/book.pdf", await createPdf(["Titel", CLASSROOM_TEXT, BREAK_TEXT]));
  writeFixtureFile(source, "a1-2/book.pdf", await createPdf([PARK_TEXT]));
  return { source, output: createTemporaryDirectory() };
}

export function runBuild(sourceDirectory: string, outputDirectory: string) {
  return runScript("scripts/content/main.ts", sourceDirectory, ["--output", outputDirectory]);
}

export function readJson(directory: string, relativePath: string) {
  return JSON.parse(readFileSync(path.join(directory, relativePath), "utf8"));
}

/** Maps the relative path of each file under `directory` to its modification time. */
export function readModificationTimes(directory: string) {
  const entries = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .sort()
    .map((relativePath) => ({ relativePath, stats: statSync(path.join(directory, relativePath)) }))
    .filter(({ stats }) => stats.isFile());
  return Object.fromEntries(
    entries.map(({ relativePath, stats }) => [relativePath, stats.mtimeMs]),
  );
}
