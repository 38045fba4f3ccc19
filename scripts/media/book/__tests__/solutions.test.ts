import { shuffleTexts } from "@/scripts/media/book/shuffleTexts";
import { formatSolution } from "@/scripts/media/book/solutions";

test.each([
  ["dialogue", { lines: [{ text: "Ich [bin] _neu_." }, { text: "Du [bist] da." }] }, "bin, bist"],
  ["text", { paragraphs: ["Mila [malt]."] }, "malt"],
  ["pictures", { items: [{ caption: "[der] Tisch" }, { caption: "[das] Buch" }] }, "der, das"],
  ["gaps", { items: ["Ich [stehe] [auf].", "Du spiel[st]."] }, "a) stehe, auf b) st"],
  ["choice", { items: [{ answer: "rot" }, { answer: "blau" }] }, "a) rot b) blau"],
  ["sentences", { items: [{ answer: "Er singt." }] }, "a) Er singt."],
  ["trueFalse", { items: [{ isTrue: false }, { isTrue: true }] }, "a) falsch b) richtig"],
  ["match", { pairs: [{ right: "{die:eine} Schere" }] }, "a) eine Schere"],
  ["speak", { bubbles: ["Hallo!"] }, ""],
  ["write", {}, ""],
])("formats the solution of a %s task", (type, fields, expected) => {
  expect(formatSolution({ type, ...fields }).replaceAll("\u00a0", " ")).toBe(expected);
});

test("lists a sequence's numbers in the printed order of its items", () => {
  const items = ["1", "2", "3", "4", "5"];

  expect(formatSolution({ type: "sequence", items })).toBe(shuffleTexts(items).join(", "));
});
