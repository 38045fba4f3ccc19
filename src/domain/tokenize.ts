const TOKEN_PATTERN = /[\p{L}\p{N}]+/gu;

/** Returns the lowercase words and numbers of `text`. NFKC composes umlauts and expands ligatures. */
export function tokenizeText(text: string): string[] {
  return text.normalize("NFKC").toLowerCase().match(TOKEN_PATTERN) ?? [];
}
