import { tokenizeText } from "@/src/domain/tokenize";

test("lowercases, splits on punctuation and keeps umlauts", () => {
  expect(tokenizeText("„Grüß dich!“ T-Shirt, 12")).toEqual(["grüß", "dich", "t", "shirt", "12"]);
});

test("composes a decomposed umlaut", () => {
  expect(tokenizeText("Tu\u0308r")).toEqual(["tür"]);
});

test("expands a ligature", () => {
  expect(tokenizeText("\uFB01nden")).toEqual(["finden"]);
});

test("returns no token for punctuation alone", () => {
  expect(tokenizeText(" – ?! ")).toEqual([]);
});
