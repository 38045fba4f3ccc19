import { estimateWordWidthEm } from "@/src/theme/wordWidth";

test.each([
  ["Book", 2.43],
  ["Hörübungen", 5.91],
  ["Wurm", 3.01],
])("the estimate for %s is 0 to 15%% above its width of %d em in the font", (word, widthEm) => {
  const ratio = estimateWordWidthEm(word) / widthEm;

  expect(ratio).toBeGreaterThanOrEqual(1);
  expect(ratio).toBeLessThan(1.15);
});
