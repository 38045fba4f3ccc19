import times from "lodash/times";

import type { Page } from "@/src/data/contentSchemas";
import { isPageInFrame, matchPages } from "@/src/domain/pageMatching";

function createPage(number: number, volumeId = "a"): Page {
  return {
    id: `${volumeId}-p${number}`,
    volumeId,
    number,
    moduleId: null,
    textFingerprint: times(20, (index) => `${volumeId}${number}token${index}`),
    videoIds: [],
    audioIds: [],
    wordIds: [],
  };
}

/** Returns a box in the middle of the frame with `tokenCount` of the 20 tokens of `page`. */
function createTextBox(page: Page, tokenCount: number) {
  const text = page.textFingerprint.slice(0, tokenCount).join(", ").toUpperCase();
  return { text, x: 0.3, y: 0.3, width: 0.4, height: 0.4 };
}

function createCornerBox(text: string) {
  return { text, x: 0.3, y: 0.7, width: 0.02, height: 0.02 };
}

const page4 = createPage(4);
const page5 = createPage(5);
const page6 = createPage(6);
const otherVolumePage5 = createPage(5, "b");
const pages = [page6, page5, page4, otherVolumePage5, { ...createPage(1), textFingerprint: [] }];

describe("matchPages", () => {
  test("matches a page at a score of 0.6", () => {
    expect(matchPages([createTextBox(page4, 12)], pages)).toEqual([page4]);
  });

  test("matches no page at a score of 0.55", () => {
    expect(matchPages([createTextBox(page4, 11)], pages)).toEqual([]);
  });

  test("matches no page in an empty frame", () => {
    expect(matchPages([], pages)).toEqual([]);
  });

  test("matches a page that leads by exactly 0.15", () => {
    const frame = [createTextBox(page4, 19), createTextBox(page6, 16)];

    expect(matchPages(frame, pages)).toEqual([page4]);
  });

  test("returns two facing pages within the margin, the left one first", () => {
    const frame = [createTextBox(page4, 18), createTextBox(page5, 20)];

    expect(matchPages(frame, pages)).toEqual([page4, page5]);
  });

  test.each([
    ["the two sides of one sheet", [page5, page6]],
    ["consecutive numbers of two volumes", [page4, otherVolumePage5]],
    ["facing pages and a third page", [page4, page5, page6]],
  ])("matches no page in a tie between %s", (_, tiedPages) => {
    const frame = tiedPages.map((page) => createTextBox(page, 20));

    expect(matchPages(frame, pages)).toEqual([]);
  });

  test("matches no page if the facing page within the margin is under 0.6", () => {
    const frame = [createTextBox(page4, 12), createTextBox(page5, 11), createCornerBox("5")];

    expect(matchPages(frame, pages)).toEqual([]);
  });

  describe("in a tie", () => {
    const tiedBoxes = [createTextBox(page4, 20), createTextBox(page6, 18)];

    test("selects the page whose number is in a corner of the text", () => {
      expect(matchPages([...tiedBoxes, createCornerBox("6")], pages)).toEqual([page6]);
    });

    test("ignores a number in the middle of an edge", () => {
      expect(matchPages([...tiedBoxes, { ...createCornerBox("6"), y: 0.5 }], pages)).toEqual([]);
    });

    test("matches no page if both numbers are in a corner", () => {
      expect(matchPages([...tiedBoxes, createCornerBox("4 6")], pages)).toEqual([]);
    });
  });
});

describe("isPageInFrame", () => {
  test("is true at a score of 0.3", () => {
    expect(isPageInFrame([createTextBox(page4, 6)], page4)).toBe(true);
  });

  test("is false at a score of 0.25", () => {
    expect(isPageInFrame([createTextBox(page4, 5)], page4)).toBe(false);
  });
});
