import type { Page } from "@/src/data/contentSchemas";

type AdjacentPages = { previousPage?: Page; nextPage?: Page };

export function hasDigitalContent(page: Page): boolean {
  return page.videoIds.length + page.audioIds.length + page.wordIds.length > 0;
}

/** Returns the nearest pages with content on either side of `pageNumber`. `pages` are in order. */
export function findAdjacentPages(pages: Page[], pageNumber: number): AdjacentPages {
  const contentPages = pages.filter(hasDigitalContent);
  return {
    previousPage: contentPages.findLast((page) => page.number < pageNumber),
    nextPage: contentPages.find((page) => page.number > pageNumber),
  };
}

type PageLookup =
  | { type: "found"; page: Page }
  | { type: "outOfRange" }
  | { type: "noContent"; nearestPages: Page[] };

export function lookUpPage(pages: Page[], pageCount: number, pageNumber: number): PageLookup {
  if (!Number.isInteger(pageNumber) || pageNumber < 1 || pageNumber > pageCount) {
    return { type: "outOfRange" };
  }
  const page = pages.find(({ number }) => number === pageNumber);
  if (page && hasDigitalContent(page)) return { type: "found", page };

  const { previousPage, nextPage } = findAdjacentPages(pages, pageNumber);
  const nearestPages = [previousPage, nextPage].filter((nearPage) => nearPage !== undefined);
  return { type: "noContent", nearestPages };
}
