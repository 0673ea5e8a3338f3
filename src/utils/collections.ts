const ITEMS_PER_SLICE = 2000;

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns `items` without `item` if it is present, and with `item` appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Visits every item, and awaits `yieldIfDue` between slices, so that a long list does not block the interface. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  yieldIfDue: () => Promise<void>,
  visitItem: (item: Item, index: number) => unknown,
): Promise<void> {
  for (let index = 0; index < items.length; index += 1) {
    if (index % ITEMS_PER_SLICE === 0) await yieldIfDue();
    visitItem(items[index] as Item, index);
  }
}
