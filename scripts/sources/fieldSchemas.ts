import { z } from "zod";

import { hasValidMarks } from "./markedText";

/** Composes umlauts and collapses white space, so a text is the same however it was typed. */
export function normalizeText(text: string): string {
  return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

export const textSchema = z.string().overwrite(normalizeText).min(1, "expected text");

/**
 * Text for the book and the slides, with three marks: `spiel_st_` highlights, `{die:eine}` applies
 * an article's color, and `[bin]` is a gap whose solution is "bin". Marks do not nest.
 */
export const markedTextSchema = textSchema.refine(
  hasValidMarks,
  "expected balanced, unnested marks: _highlight_, [gap] or {der:text}",
);

/** `noto:<name>` is a Noto Emoji; `own:<name>` is the file `content/artwork/<name>.svg`. */
export const pictureSchema = textSchema.regex(
  /^(noto|own):[a-z0-9-]+$/,
  "expected noto:<name> or own:<name>",
);

export const voiceSchema = z.enum([
  "narrator",
  "girl",
  "teenGirl",
  "boy",
  "teenBoy",
  "woman",
  "man",
  "elderlyWoman",
  "elderlyMan",
]);

export type Voice = z.infer<typeof voiceSchema>;
