import { findPageWarnings } from "@/scripts/content/findPageWarnings";
import { findSizeErrors } from "@/scripts/content/findSizeErrors";
import { selectFingerprints } from "@/scripts/content/fingerprints";

import { BREAK_TEXT } from "./buildFixture";

/** Returns one volume with a single lesson page for each of `pageTexts`. */
function createVolumes(pageTexts) {
  return selectFingerprints(pageTexts).map((textFingerprint, index) => {
    const volumeId = `a1-${index + 1}`;
    const page = { id: `${volumeId}-p1`, volumeId, number: 1, moduleId: "schule", textFingerprint };
    return {
      source: { directory: volumeId },
      content: { pages: [page] },
      pageTexts: [pageTexts[index]],
    };
  });
}

test("warns about a lesson page with too little text", () => {
  expect(findPageWarnings(createVolumes(["Wenig Text", BREAK_TEXT]))).toEqual([
    "a1-1/book.pdf: page 1 has fewer than 8 distinct tokens, so a scan cannot identify it",
  ]);
});

test("warns about lesson pages of two volumes with the same text", () => {
  expect(findPageWarnings(createVolumes([BREAK_TEXT, BREAK_TEXT]))).toEqual([
    "a1-1/book.pdf: page 1 is too similar to page 1 of a1-2, so a scan cannot identify it",
    "a1-2/book.pdf: page 1 is too similar to page 1 of a1-1, so a scan cannot identify it",
  ]);
});

test("refuses a volume whose JSON exceeds the limit in bytes", () => {
  const volume = { source: { directory: "a1-1" }, content: { words: ["ö".repeat(750_000)] } };

  expect(findSizeErrors(volume)).toEqual([
    "a1-1: the volume's JSON has 1500014 bytes; a phone stores at most 1500000",
  ]);
});
