import path from "node:path";

import { compileLexicon, loadLexicon } from "@/scripts/media/speech/lexicon";
import { transcriptionSchema } from "@/scripts/media/speech/transcriptionSchema";

const applyLexicon = compileLexicon({
  Wien: '"vi:n',
  weg: "vEk",
  Chat: "t_SEt",
  "Chat Room": "t_SEt Ru:m",
});

test.each([
  ["replaces a word and escapes its stress mark", "aus Wien.", 'aus <phoneme ph="\\"vi:n"/>.'],
  ["ignores a part of a word", "Wiener Fußweg", "Wiener Fußweg"],
  ["matches a lowercase entry at a sentence's start", "Oh! Weg!", 'Oh! <phoneme ph="vEk"/>!'],
  ["ignores a noun that is spelled like a lowercase entry", "der Weg", "der Weg"],
  ["prefers a phrase to its first word", "Chat Room", '<phoneme ph="t_SEt"/> <phoneme ph="Ru:m"/>'],
  ["drops the hyphen of a compound", "Klassen-Chat", 'Klassen <phoneme ph="t_SEt"/>'],
])("%s", (_, text, expected) => {
  expect(applyLexicon(text)).toBe(expected);
});

test.each([
  ['"Se:.r@', "unknown phoneme 'r' in syllable 'r@'"],
  ["S9:t", "unknown phoneme '9:' in syllable 'S9:t'"],
  ["haUs", "expected one vowel in syllable 'haUs', found 2"],
  ["ha:..lo", "expected one vowel in syllable '', found 0"],
])("rejects the transcription %s", (transcription, expected) => {
  const { error } = transcriptionSchema.safeParse(transcription);

  expect(error.issues.map((issue) => issue.message)).toEqual([expected]);
});

test("loads the course's lexicon", () => {
  const applyCourseLexicon = loadLexicon(path.join(__dirname, "../../../../content"));

  expect(applyCourseLexicon("Mila")).toBe('<phoneme ph="\\"mi:.la"/>');
});
