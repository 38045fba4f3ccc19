import { array, assert, constantFrom, property, string, uniqueArray } from "fast-check";

import { shuffleTexts } from "@/scripts/media/book/shuffleTexts";

const distinctTexts = uniqueArray(string(), { minLength: 2 });

test("keeps every item", () => {
  assert(
    property(array(string()), (texts) => {
      expect(shuffleTexts(texts).toSorted()).toEqual(texts.toSorted());
    }),
    { seed: 1 },
  );
});

test("leaves no item at its solution index", () => {
  assert(
    property(distinctTexts, (texts) => {
      expect(shuffleTexts(texts).filter((text, index) => text === texts[index])).toEqual([]);
    }),
    { seed: 1 },
  );
});

test("does not reverse four or more items", () => {
  assert(
    property(uniqueArray(string(), { minLength: 4, maxLength: 6 }), (texts) => {
      expect(shuffleTexts(texts)).not.toEqual(texts.toReversed());
    }),
    { seed: 1 },
  );
});

test("changes the order of texts with duplicates", () => {
  assert(
    property(array(constantFrom("die", "Katze"), { maxLength: 4 }), (duplicates) => {
      const texts = ["die", "Katze", ...duplicates];
      expect(shuffleTexts(texts)).not.toEqual(texts);
    }),
    { seed: 1 },
  );
});
