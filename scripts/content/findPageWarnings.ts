import maxBy from "lodash/maxBy";

import { getBookPath } from "@/scripts/sources/mediaPaths";
import type { Page } from "@/src/data/contentSchemas";
import { matchPages, scorePage, tokenizeFrame } from "@/src/domain/pageMatching";

import type { CompiledVolume } from "./compileVolume";
import { MIN_FINGERPRINT_TOKEN_COUNT } from "./fingerprints";

function findMismatchCause(page: Page, text: string, coursePages: Page[]): string | undefined {
  if (page.textFingerprint.length === 0) {
    return `has fewer than ${MIN_FINGERPRINT_TOKEN_COUNT} distinct tokens`;
  }
  const textBoxes = [{ text, x: 0, y: 0, width: 1, height: 1 }];
  const matches = matchPages(textBoxes, coursePages);
  if (matches.length === 1 && matches[0] === page) return undefined;

  const tokens = tokenizeFrame(textBoxes);
  const otherPages = coursePages.filter((other) => other !== page);
  const similarPage = maxBy(otherPages, (other) => scorePage(other, tokens));
  return `is too similar to page ${similarPage?.number} of ${similarPage?.volumeId}`;
}

/** Returns a warning for each lesson page that its own text does not identify among all `volumes`. */
export function findPageWarnings(volumes: CompiledVolume[]): string[] {
  const coursePages = volumes.flatMap(({ content }) => content.pages);
  return volumes.flatMap(({ source, content, pageTexts }) =>
    content.pages.flatMap((page, index) => {
      if (page.moduleId === null) return [];
      const cause = findMismatchCause(page, pageTexts[index], coursePages);
      if (!cause) return [];
      return `${getBookPath(source.directory)}: page ${page.number} ${cause}, so a scan cannot identify it`;
    }),
  );
}
