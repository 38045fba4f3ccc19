import range from "lodash/range";

import {
  applyFrame,
  getPageToOpen,
  initialScanState,
  markPageOpened,
} from "@/src/domain/scanState";

const PAGES = [4, 5].map((number) => ({
  id: `page-${number}`,
  volumeId: "a1-1",
  number,
  textFingerprint: range(10).map((index) => `seite${number}wort${index}`),
  videoIds: [],
  audioIds: [],
  wordIds: ["word"],
}));
const [LEFT_TOKENS, RIGHT_TOKENS] = PAGES.map((page) => page.textFingerprint);

function applyFrames(state, frames) {
  return frames.reduce((currentState, tokens) => {
    const textBoxes = [{ text: tokens.join(" "), x: 0, y: 0, width: 1, height: 1 }];
    return applyFrame(currentState, textBoxes, PAGES);
  }, state);
}

const openedState = markPageOpened(applyFrames(initialScanState, [LEFT_TOKENS]), "page-4");

test("does not reopen a page after two unreadable frames", () => {
  const state = applyFrames(openedState, [[], [], LEFT_TOKENS]);

  expect(getPageToOpen(state)).toBeNull();
});

test("reopens a page that was absent for three frames", () => {
  const state = applyFrames(openedState, [[], [], [], LEFT_TOKENS]);

  expect(getPageToOpen(state).id).toBe("page-4");
});

test("does not count a partly readable page as absent", () => {
  const someTokens = LEFT_TOKENS.slice(0, 4);

  const state = applyFrames(openedState, [someTokens, someTokens, someTokens, LEFT_TOKENS]);

  expect(getPageToOpen(state)).toBeNull();
});

test("opens another page at once", () => {
  const state = applyFrames(openedState, [RIGHT_TOKENS]);

  expect(getPageToOpen(state).id).toBe("page-5");
});

test("opens one of two offered pages when it alone is in the frame", () => {
  const state = applyFrames(initialScanState, [[...LEFT_TOKENS, ...RIGHT_TOKENS], RIGHT_TOKENS]);

  expect(getPageToOpen(state).id).toBe("page-5");
});

test("ends an offer after ten frames without its page", () => {
  const state = applyFrames(openedState, Array(10).fill([]));

  expect(state.matchedPages).toEqual([]);
});
