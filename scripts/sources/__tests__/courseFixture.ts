import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const MODULE_PATH = "a1-1/modules/01.yaml";

export const MODULE_YAML = `id: schule
number: 1
title: In der Schule
words:
  - id: tuer
    article: die
    lemma: Tür
    plural: Türen
    picture: noto:door
    translations: { en: door }
pages:
  - number: 2
    title: Unsere Klasse
    words: [tuer]
    videos: [artikel]
    audioExercises: [gruss]
    blocks:
      - type: gaps
        instruction: Hör zu.
        audioExercise: gruss
        items: ["Du spiel_st_ [gern]."]
  - { number: 3, title: Die Pause, audioExercises: [pause] }
audioExercises:
  - { id: pause, title: Im Hof, lines: [{ speaker: mia, text: Komm mit! }] }
  - id: gruss
    title: Am Morgen
    lines:
      - { speaker: mia, text: Hallo! }
      - { speaker: emre, text: Guten Tag! }
videos:
  - { id: artikel, title: Die Artikel }
selfChecks:
  - statement: Ich kann grüßen.
    questions:
      - { id: q1, type: choice, prompt: Was passt?, options: [der, die], answer: die }
      - { id: q2, type: build, prompt: Antworte., tiles: [hier., Ich bin], answer: Ich bin hier. }
`;

const SOURCE_FILES = {
  "cast.yaml": `- { id: mia, name: Mia, voice: girl, picture: "noto:girl" }
- { id: emre, name: Emre, voice: boy, picture: "noto:boy" }
- { id: lea, name: Lea, voice: girl, picture: "noto:child" }
`,
  "a1-1/volume.yaml": "code: A1.1\ntitle: Band eins\n",
  [MODULE_PATH]: MODULE_YAML,
  "a1-2/volume.yaml": "code: A1.2\ntitle: Band zwei\n",
  "a1-2/modules/01.yaml": `id: tiere
number: 1
title: Tiere
words: [{ id: hund, lemma: Hund, picture: "noto:dog", translations: { en: dog } }]
pages: [{ number: 1, title: Im Park, words: [hund] }]
`,
};

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "buchfink-"));
  temporaryDirectories.push(directory);
  return directory;
}

export function writeFixtureFile(
  directory: string,
  relativePath: string,
  data: string | Uint8Array,
) {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}

export function replaceInFile(
  directory: string,
  relativePath: string,
  search: string,
  replacement: string,
) {
  const text = readFileSync(path.join(directory, relativePath), "utf8");
  writeFixtureFile(directory, relativePath, text.replaceAll(search, replacement));
}

/** Returns a temporary directory with the YAML files of a valid two-volume course. */
export function createCourseSources() {
  const directory = createTemporaryDirectory();
  for (const [relativePath, text] of Object.entries(SOURCE_FILES)) {
    writeFixtureFile(directory, relativePath, text);
  }
  return directory;
}

export function removeDirectoryPrefix(text: string, directory: string) {
  return text.replaceAll(directory + path.sep, "");
}

/** Uses a child process because Jest cannot load the ES modules that the commands import. */
export function runScript(scriptPath: string, sourceDirectory: string, options: string[] = []) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", scriptPath, "--source", sourceDirectory, ...options],
    { encoding: "utf8" },
  );
  const errorLines = removeDirectoryPrefix(stderr, sourceDirectory).split("\n").filter(Boolean);
  return { exitCode: status, stdout, errorLines };
}
