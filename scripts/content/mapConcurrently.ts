import PQueue from "p-queue";

/** Bounds the open file descriptors and the file contents in memory. */
const FILE_CONCURRENCY = 8;

export function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const queue = new PQueue({ concurrency: FILE_CONCURRENCY });
  return queue.addAll(items.map((item) => () => mapItem(item)));
}
