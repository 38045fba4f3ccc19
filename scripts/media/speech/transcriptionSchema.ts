import { textSchema } from "@/scripts/sources/fieldSchemas";

const CONSONANTS = "? b d g k p t N m n C R S Z f h s v x z j l d_Z p_f t_S t_s".split(" ");
const GLIDES = "6_^ i_^ o_^ u_^".split(" ");
const NUCLEI = [
  ..."2 6 9 @ E I O U Y a e i o u y 2: E: a: e: i: o: u: y:".split(" "),
  ..."9~: E~: a~: o~: O_Y a_I a_U l= m= n=".split(" "),
];
const PICO_SYMBOLS = [...CONSONANTS, ...GLIDES, ...NUCLEI];

const STRESS_MARK_PATTERN = /^["%]/;
/** One character with its X-SAMPA modifiers. */
const SYMBOL_PATTERN = /.(?:_.|[~:=])*/gu;

function findSyllableErrors(syllable: string): string[] {
  const symbols: string[] = syllable.replace(STRESS_MARK_PATTERN, "").match(SYMBOL_PATTERN) ?? [];
  const unknownSymbol = symbols.find((symbol) => !PICO_SYMBOLS.includes(symbol));
  if (unknownSymbol) return [`unknown phoneme '${unknownSymbol}' in syllable '${syllable}'`];
  const nucleusCount = symbols.filter((symbol) => NUCLEI.includes(symbol)).length;
  if (nucleusCount === 1) return [];
  return [`expected one vowel in syllable '${syllable}', found ${nucleusCount}`];
}

/** X-SAMPA in the symbols of Pico's German voice, which silently drops any other symbol. */
export const transcriptionSchema = textSchema.superRefine((transcription, context) => {
  for (const message of transcription.split(/[. ]/).flatMap(findSyllableErrors)) {
    context.addIssue({ code: "custom", message });
  }
});
