import {
  createCourseSources,
  MODULE_PATH,
  replaceInFile,
  runScript,
  writeFixtureFile,
} from "@/scripts/sources/__tests__/courseFixture";

const SCRIPT_PATH = "scripts/spelling/main.ts";

test("accepts marks, lone endings, speakers' names, ids and translations", () => {
  const source = createCourseSources();
  replaceInFile(source, MODULE_PATH, "[gern].", "ge[rn] {das:Emres} Spiel mit -_ung_.");

  expect(runScript(SCRIPT_PATH, source)).toMatchObject({ exitCode: 0, errorLines: [] });
});

describe("a course with unknown words", () => {
  let result: ReturnType<typeof runScript>;

  beforeAll(() => {
    const source = createCourseSources();
    replaceInFile(source, MODULE_PATH, "In der Schule", "In der Strasse");
    replaceInFile(source, MODULE_PATH, "Unsere Klasse", "Unsere katze");
    replaceInFile(source, MODULE_PATH, "spiel_st_", "schpiel_st_");
    replaceInFile(source, "a1-1/volume.yaml", "Band", "Wuffelino");
    replaceInFile(source, "a1-2/volume.yaml", "Band", "Wuffelino");
    writeFixtureFile(source, "a1-1/spelling.txt", "\uFEFFWuffelino\r\n");
    result = runScript(SCRIPT_PATH, source);
  });

  test("exits with code 1", () => {
    expect(result.exitCode).toBe(1);
  });

  test("reports each misspelled word with its file, line and field", () => {
    const moduleLines = result.errorLines.filter((line) => line.includes("/modules/"));

    expect(moduleLines.map((line) => line.split(";")[0])).toEqual([
      'a1-1/modules/01.yaml:3: title: unknown word "Strasse"',
      'a1-1/modules/01.yaml:13: pages[0].title: unknown word "katze"',
      'a1-1/modules/01.yaml:21: pages[0].blocks[0].items[0]: unknown word "schpielst"',
    ]);
  });

  test("accepts a word of spelling.txt in that volume only", () => {
    expect(result.errorLines.filter((line) => line.includes("volume.yaml"))).toEqual([
      'a1-2/volume.yaml:2: title: unknown word "Wuffelino"; correct it or add it to a1-2/spelling.txt',
    ]);
  });
});
