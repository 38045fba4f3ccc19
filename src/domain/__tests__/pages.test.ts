import { lookUpPage } from "@/src/domain/pages";

const PAGES = [[], ["word"], [], ["word"]].map((wordIds, index) => ({
  number: index + 1,
  videoIds: [],
  audioIds: [],
  wordIds,
}));

test.each([0, -1, 1.5, 5, NaN])("rejects page number %d of four pages", (pageNumber) => {
  expect(lookUpPage(PAGES, 4, pageNumber)).toEqual({ type: "outOfRange" });
});

test("finds the last page", () => {
  expect(lookUpPage(PAGES, 4, 4)).toMatchObject({ type: "found", page: { number: 4 } });
});

test("offers only a later page for the cover", () => {
  expect(lookUpPage(PAGES, 4, 1)).toMatchObject({ nearestPages: [{ number: 2 }] });
});
