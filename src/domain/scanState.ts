import type { Page } from "@/src/data/contentSchemas";

import { isPageInFrame, matchPages, type TextBox } from "./pageMatching";
import { hasDigitalContent } from "./pages";

/** A camera that restarts delivers a few dark or blurred frames of a page that has not moved. */
const ABSENT_FRAMES_UNTIL_REOPEN = 3;
/** Offers outlast the page, because a child moves the phone to tap one. */
const ABSENT_FRAMES_UNTIL_OFFER_ENDS = 10;

type ScanState = {
  /** The latest match: one page or two facing pages. */
  matchedPages: Page[];
  /** The number of consecutive frames that showed none of `matchedPages`. */
  absentFrameCount: number;
  /** The page that was opened and has not left the frame since. */
  openedPageId: string | null;
};

export const initialScanState: ScanState = {
  matchedPages: [],
  absentFrameCount: 0,
  openedPageId: null,
};

export function markPageOpened(state: ScanState, pageId: string): ScanState {
  return { ...state, absentFrameCount: 0, openedPageId: pageId };
}

/** For a page that was opened without the camera, which may still be above that page. */
export function assumePageInFrame(state: ScanState, page: Page): ScanState {
  if (state.openedPageId !== null) return state;
  return { matchedPages: [page], absentFrameCount: 0, openedPageId: page.id };
}

export function applyFrame(state: ScanState, textBoxes: TextBox[], pages: Page[]): ScanState {
  const matchedPages = matchPages(textBoxes, pages);
  if (matchedPages.length > 0) return { ...state, matchedPages, absentFrameCount: 0 };
  if (state.matchedPages.length === 0) return state;
  if (state.matchedPages.some((page) => isPageInFrame(textBoxes, page))) return state;

  const absentFrameCount = state.absentFrameCount + 1;
  if (absentFrameCount >= ABSENT_FRAMES_UNTIL_OFFER_ENDS) return initialScanState;
  const hasLeftFrame = absentFrameCount >= ABSENT_FRAMES_UNTIL_REOPEN;
  return { ...state, absentFrameCount, openedPageId: hasLeftFrame ? null : state.openedPageId };
}

/** Returns the page that opens without a tap: a single, current match with content. */
export function getPageToOpen(state: ScanState): Page | null {
  if (state.matchedPages.length !== 1 || state.absentFrameCount > 0) return null;
  const [page] = state.matchedPages;
  return hasDigitalContent(page) && page.id !== state.openedPageId ? page : null;
}
