import compact from "lodash/compact";
import sumBy from "lodash/sumBy";

/**
 * Splits `items` into pages of similar length. `linesPerPage` limits the average, so a page can
 * exceed it by up to one item.
 */
export function paginateItems<Item>(
  items: Item[],
  linesPerPage: number,
  countLines: (item: Item) => number,
): Item[][] {
  const totalLineCount = sumBy(items, countLines);
  const averageLineCount = totalLineCount / Math.ceil(totalLineCount / linesPerPage);
  const pages: Item[][] = [];
  let lineOffset = 0;
  for (const item of items) {
    const lineCount = countLines(item);
    const pageIndex = Math.floor((lineOffset + lineCount / 2) / averageLineCount);
    pages[pageIndex] ??= [];
    pages[pageIndex].push(item);
    lineOffset += lineCount;
  }
  // An item that is longer than a page skips a `pageIndex`.
  return compact(pages);
}
