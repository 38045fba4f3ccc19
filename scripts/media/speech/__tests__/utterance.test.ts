import { compileLexicon } from "@/scripts/media/speech/lexicon";
import { createUtterance } from "@/scripts/media/speech/utterance";
import { normalizeText } from "@/scripts/sources/fieldSchemas";

function getSpokenMarkup(text) {
  const { markup } = createUtterance(text, "narrator", compileLexicon({}));
  return normalizeText(markup.match(/<speed level="\d+">(.*)<\/speed>/)[1]);
}

test.each([
  ["reads a tag as text", "Tom & <b> Tim", "Tom & kleiner als b größer als Tim"],
  ["pauses at a gap", "Ich … Mila.", 'Ich <break time="700ms"/> Mila.'],
  ["separates the letters of a spelled word", "G-R-Ü-N", "G, R, Ü, N"],
  ["keeps the hyphen of a compound", "die U-Bahn", "die U-Bahn"],
  ["reads a slash and a dash as commas", "er/sie – es", "er, sie, es"],
])("%s", (_, text, expected) => {
  expect(getSpokenMarkup(text)).toBe(expected);
});
