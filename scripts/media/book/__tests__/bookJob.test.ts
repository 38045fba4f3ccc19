import { extractText, renderBook } from "./renderBook";

function createPage(fields) {
  return { number: 4, title: "Im Rucksack", ...fields };
}

function createListeningTask(audioExercise) {
  return { type: "write", instruction: `Hör ${audioExercise}.`, audioExercise };
}

test("prints markup characters as text", () => {
  const blocks = [{ type: "gaps", instruction: "Ergänze.", items: ["_<b>_ & [Co]"] }];

  const pages = renderBook({ pages: [createPage({ title: "<b>Mila</b> & Jonas", blocks })] });

  expect(pages[4]).toContain("<h1>&lt;b&gt;Mila&lt;/b&gt; &amp; Jonas</h1>");
  expect(pages.join("")).not.toContain("<b>");
});

test("numbers track badges across modules in the order of each page's exercises", () => {
  const blocks = [createListeningTask("c"), createListeningTask("b")];

  const pages = renderBook(
    { pages: [createPage({ audioExercises: ["a"] })] },
    { pages: [createPage({ number: 5, audioExercises: ["b", "c"], blocks })] },
  );

  expect(extractText(pages[5])).toContain("1 Hör c. Track 3 2 Hör b. Track 2");
});

describe("a gap after a box and an open task", () => {
  const blocks = [
    { type: "box", kind: "tip", title: "Artikel" },
    { type: "write", instruction: "Schreib." },
    { type: "gaps", instruction: "Ergänze.", items: ["Das ist ein [Lineal]."] },
  ];
  const pages = renderBook({ pages: [createPage({ blocks })] });

  test("has no solution on its page", () => {
    expect(pages[4]).toContain("Das ist ein");
    expect(pages[4]).not.toContain("Lineal");
  });

  test("has its solution in the answer key under its task number", () => {
    expect(extractText(pages[5])).toContain("Seite 4 2 a) Lineal");
  });
});

test("prints the sentence of a build question only in the answer key", () => {
  const answer = "Ich bin Mila.";
  const questions = [
    { id: "q1", type: "build", prompt: "Wer bist du?", tiles: ["Mila.", "Ich", "bin"], answer },
  ];

  const pages = renderBook({
    pages: [createPage({ blocks: [{ type: "selfCheck" }] })],
    selfChecks: [{ statement: "Ich kann grüßen.", questions }],
  });

  expect(extractText(pages[4])).not.toContain("Ich bin Mila.");
  expect(extractText(pages[5])).toContain("a) Ich bin Mila.");
});

test("sorts the word list by German collation", () => {
  const words = [
    { id: "zahl", article: "die", lemma: "Zahl", plural: "Zahlen", translations: { en: "number" } },
    { id: "ueben", lemma: "üben", translations: { en: "to practise" } },
  ];

  const pages = renderBook({ words, pages: [createPage({ words: ["zahl", "ueben"] })] });

  expect(extractText(pages[5])).toContain("U üben to practise 4 Z die Zahl die Zahlen number 4");
});

test("lists a reflexive verb under the verb's initial", () => {
  const words = [
    { id: "lachen", lemma: "lachen", translations: { en: "to laugh" } },
    { id: "freuen", lemma: "sich freuen", translations: { en: "to be glad" } },
  ];

  const pages = renderBook({ words, pages: [createPage({ words: ["lachen", "freuen"] })] });

  expect(extractText(pages[5])).toContain("F sich freuen to be glad 4 L lachen");
});
