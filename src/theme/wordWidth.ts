import sumBy from "lodash/sumBy";

/** The widest advance of each group of characters in Nunito ExtraBold, in em. */
const WIDTH_GROUPS = [
  { pattern: /[Iijl.,!]/, widthEm: 0.34 },
  { pattern: /[frt]/, widthEm: 0.42 },
  { pattern: /[csz]/, widthEm: 0.5 },
  { pattern: /[Mmw]/, widthEm: 0.9 },
  { pattern: /W/, widthEm: 1.13 },
  { pattern: /[\p{Lu}ß]/u, widthEm: 0.81 },
];
const DEFAULT_WIDTH_EM = 0.62;

function getCharacterWidthEm(character: string): number {
  return WIDTH_GROUPS.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_WIDTH_EM;
}

/** Returns an upper bound for the width of `word`, in multiples of the font size. */
export function estimateWordWidthEm(word: string): number {
  return sumBy([...word], getCharacterWidthEm);
}
