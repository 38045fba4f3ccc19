/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Removes one item from the non-empty array `items` and returns it. */
export function removeRandomItem<Item>(items: Item[], random: RandomSource): Item {
  const [item] = items.splice(Math.floor(random() * items.length), 1);
  return item;
}

/** Returns up to `count` of `items` in random order. Each selection and order is equally likely. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: RandomSource,
): Item[] {
  const remainingItems = [...items];
  const sample: Item[] = [];
  while (sample.length < count && remainingItems.length > 0) {
    sample.push(removeRandomItem(remainingItems, random));
  }
  return sample;
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sampleItems(items, items.length, random);
}
