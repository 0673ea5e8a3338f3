const COMPARISONS_PER_SLICE = 1000;

type Comparator<Item> = (first: Item, second: Item) => number;

/** Returns the index of the first of `sortedItems` that sorts after `item`. */
function findUpperBound<Item>(sortedItems: readonly Item[], item: Item, compare: Comparator<Item>): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sortedItems[middle] as Item, item) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * A stable merge sort that awaits `yieldIfDue` between slices, and needs few comparisons for nearly sorted input.
 * Hermes's `Array.prototype.sort` does neither.
 */
export async function sortInSlices<Item>(
  items: readonly Item[],
  compare: Comparator<Item>,
  yieldIfDue: () => Promise<void>,
): Promise<Item[]> {
  let comparisonCount = 0;

  async function splitIntoSortedRuns(): Promise<Item[][]> {
    const runs: Item[][] = [];
    let start = 0;
    for (let end = 1; end <= items.length; end += 1) {
      if (end === items.length || compare(items[end - 1] as Item, items[end] as Item) > 0) {
        runs.push(items.slice(start, end));
        start = end;
      }
      if (++comparisonCount % COMPARISONS_PER_SLICE === 0) await yieldIfDue();
    }
    return runs;
  }

  async function mergeRuns(left: Item[], right: Item[]): Promise<Item[]> {
    let leftIndex = findUpperBound(left, right[0] as Item, compare);
    let rightIndex = 0;
    const merged = left.slice(0, leftIndex);
    while (leftIndex < left.length && rightIndex < right.length) {
      const isLeftFirst = compare(left[leftIndex] as Item, right[rightIndex] as Item) <= 0;
      merged.push((isLeftFirst ? left[leftIndex++] : right[rightIndex++]) as Item);
      if (++comparisonCount % COMPARISONS_PER_SLICE === 0) await yieldIfDue();
    }
    return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
  }

  let runs = await splitIntoSortedRuns();
  while (runs.length > 1) {
    const mergedRuns: Item[][] = [];
    for (let index = 0; index < runs.length; index += 2) {
      const left = runs[index] ?? [];
      const right = runs[index + 1];
      mergedRuns.push(right ? await mergeRuns(left, right) : left);
    }
    runs = mergedRuns;
  }
  return runs[0] ?? [];
}
