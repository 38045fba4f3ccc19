import { inspectCourse, loadCourse } from "@/scripts/sources/loadCourse";

import {
  createCourseSources,
  MODULE_PATH,
  MODULE_YAML,
  removeDirectoryPrefix,
  replaceInFile,
  writeFixtureFile,
} from "./courseFixture";

let directory: string;

beforeEach(() => {
  directory = createCourseSources();
});

function listErrors() {
  const { errorMessages } = inspectCourse(directory);
  return errorMessages.map((message) => removeDirectoryPrefix(message, directory));
}

function loadFirstModule() {
  const course = loadCourse(directory);
  return course.volumes[0].modules[0];
}

test.each([
  ["a byte order mark", `\uFEFF${MODULE_YAML}`],
  ["CRLF", MODULE_YAML.replaceAll("\n", "\r\n")],
  ["CR", MODULE_YAML.replaceAll("\n", "\r")],
  ["decomposed umlauts", MODULE_YAML.normalize("NFD")],
  ["a capitalized article", MODULE_YAML.replace("article: die", "article: Die")],
  ["no-break spaces", MODULE_YAML.replaceAll(": ", ":\u00A0")],
  ["stray spaces", MODULE_YAML.replace("In der Schule", '" In  der\u00A0Schule "  ')],
])("loads a file with %s like a clean one", (_, text) => {
  const expected = JSON.stringify(loadFirstModule());

  writeFixtureFile(directory, MODULE_PATH, text);

  expect(JSON.stringify(loadFirstModule())).toBe(expected);
});

test.each(["12", "7.30", "0171", "no", "True"])("keeps the unquoted text %s", (text) => {
  replaceInFile(directory, MODULE_PATH, "die], answer: die", `${text}], answer: ${text}`);

  const module = loadFirstModule();

  expect(module.selfChecks[0].questions[0]).toMatchObject({ options: ["der", text], answer: text });
});

test.each([
  ["plural: Türen", "lemma: Tor", "8: invalid YAML: Map keys must be unique"],
  ["Türen", "*Türen", "8: invalid YAML: unknown alias *Türen"],
  ["Türen", "!Viele Türen", "8: invalid YAML: Unresolved tag: !Viele"],
  ["plural:", "plurl:", "8: words[0].plurl: unknown field"],
  ["    lemma: Tür\n", "", "5: words[0].lemma: required field is missing"],
  ["Türen", "null", '8: words[0].plural: has no value; the word "null" needs quotes'],
  ["Türen", "Die Türen", '8: words[0].plural: expected no article (value: "Die Türen")'],
  ["lemma: Tür", "lemma: die Tür", "7: words[0].lemma: expected no article"],
  ["article: die", "article: der\n    isPluralOnly: true", '6: words[0].article: expected "die"'],
  ["[tuer]", "[tuer, tor]", '14: pages[0].words[1]: unknown id "tor"'],
  ["[tuer]", "[tuer, tuer]", '14: pages[0].words[1]: duplicate "tuer"'],
  ["[tuer]", "[]", '5: words[0].id: "tuer" is on no page'],
  ["[artikel]", "[]", '31: videos[0].id: "artikel" is on no page'],
  ["[pause]", "[]", '24: audioExercises[0].id: "pause" is on no page'],
  ["Exercise: gruss", "Exercise: x", '20: pages[0].blocks[0].audioExercise: unknown id "x"'],
  ["emre", "tom", '29: audioExercises[1].lines[1].speaker: unknown id "tom"'],
  ["emre", "lea", '29: audioExercises[1].lines[1].speaker: "lea" and "mia" have the same voice'],
  ["answer: die", "answer: das", '35: selfChecks[0].questions[0].answer: "das" is not among'],
  ["[der, die]", "[die, die]", '35: selfChecks[0].questions[0].options[1]: duplicate "die"'],
  ["[hier.,", "[hier,", "36: selfChecks[0].questions[1].tiles: the tiles cannot form the answer"],
  ["spiel_st_", "spiel_st", "21: pages[0].blocks[0].items[0]: expected balanced, unnested marks"],
])("reports replacing %j by %j as line %s", (search, replacement, expected) => {
  replaceInFile(directory, MODULE_PATH, search, replacement);

  expect(listErrors()).toEqual([expect.stringContaining(`${MODULE_PATH}:${expected}`)]);
});

test.each([
  ["hund", "tuer", 'id "tuer" in words (first at a1-1/modules/01.yaml:5: words[0].id)'],
  ["Hund", "Tür", 'lemma "Tür" (first at a1-1/modules/01.yaml:7: words[0].lemma)'],
  ["noto:dog", "noto:door", 'picture "noto:door" (first at a1-1/modules/01.yaml:9'],
  ["tiere", "schule", 'module id "schule" (first at a1-1/modules/01.yaml:1: id)'],
])("reports replacing %j by another volume's %j", (search, replacement, expected) => {
  replaceInFile(directory, "a1-2/modules/01.yaml", search, replacement);

  expect(listErrors()).toEqual([expect.stringContaining(`duplicate ${expected}`)]);
});

test("reports duplicate module and page numbers within a volume", () => {
  const text = "id: sport\nnumber: 1\ntitle: Sport\npages: [{ number: 3, title: Tor }]";
  writeFixtureFile(directory, "a1-1/modules/02.yaml", text);

  expect(listErrors()).toEqual([
    expect.stringContaining("02.yaml:2: number: duplicate module number 1"),
    expect.stringContaining("02.yaml:4: pages[0].number: duplicate page number 3"),
  ]);
});

test("reports a duplicate volume code", () => {
  replaceInFile(directory, "a1-2/volume.yaml", "A1.2", "A1.1");

  expect(listErrors()).toEqual([
    'a1-2/volume.yaml:1: code: duplicate volume code "A1.1" (first at a1-1/volume.yaml:1: code)',
  ]);
});

test("accepts a module's guest as a speaker", () => {
  const guests = 'guests: [{ id: tom, name: Tom, voice: man, picture: "noto:man" }]';
  writeFixtureFile(directory, MODULE_PATH, MODULE_YAML.replace("emre", "tom") + guests);

  expect(listErrors()).toEqual([]);
});

test.each([
  ["Latin-1", 7, Buffer.from(MODULE_YAML, "latin1")],
  ["Latin-1 with CR", 7, Buffer.from(MODULE_YAML.replaceAll("\n", "\r"), "latin1")],
  ["UTF-16", 1, Buffer.from(`\uFEFF${MODULE_YAML}`, "utf16le")],
])("reports a file in %s at line %i", (_, lineNumber, bytes) => {
  writeFixtureFile(directory, MODULE_PATH, bytes);

  expect(listErrors()).toEqual([
    `${MODULE_PATH}:${lineNumber}: invalid encoding; save it as UTF-8`,
  ]);
});

test("accepts a phrase that starts with an article", () => {
  replaceInFile(directory, "a1-2/modules/01.yaml", "Hund", "Das stimmt!");

  expect(listErrors()).toEqual([]);
});

test("reports an empty file", () => {
  writeFixtureFile(directory, MODULE_PATH, "");

  expect(listErrors()).toEqual([`${MODULE_PATH}: is empty`]);
});

test("reports a module file with the extension .yml", () => {
  writeFixtureFile(directory, "a1-1/modules/02.yml", "id: sport");

  expect(listErrors()).toEqual(["a1-1/modules/02.yml: expected the file extension .yaml"]);
});

test("throws the errors of all files at once", () => {
  replaceInFile(directory, MODULE_PATH, "plural:", "plurl:");
  replaceInFile(directory, "a1-2/modules/01.yaml", "[hund]", "[hund, katze]");

  expect(() => loadCourse(directory)).toThrow(/^.*unknown field\n.*unknown id "katze"$/);
});

test("ignores the errors of a volume outside volumeIds", () => {
  writeFixtureFile(directory, MODULE_PATH, "[");

  const course = loadCourse(directory, ["a1-2"]);

  expect(course.volumes.map(({ id }) => id)).toEqual(["a1-2"]);
});

test("rejects an unknown id in volumeIds", () => {
  expect(() => loadCourse(directory, ["b1"])).toThrow('unknown volume "b1"; expected a1-1, a1-2');
});
