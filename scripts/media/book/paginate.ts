import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";

/**
 * Splits `items` into pages of similar length. `linesPerPage` limits the average, so a page can
 * exceed it by up to one item.
 */
export function paginate<Item>(
  items: Item[],
  linesPerPage: number,
  countLines: (item: Item) => number,
): Item[][] {
  const totalLineCount = sumBy(items, countLines);
  const averageLineCount = totalLineCount / Math.ceil(totalLineCount / linesPerPage);
  let lineCount = 0;
  const itemsByPageIndex = groupBy(items, (item) => {
    lineCount += countLines(item);
    return Math.floor((lineCount - countLines(item) / 2) / averageLineCount);
  });
  return Object.values(itemsByPageIndex);
}
