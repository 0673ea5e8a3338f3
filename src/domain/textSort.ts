import type { RecordKey } from '@/types/record';
import type { SortDirection } from '@/types/viewState';
import { sortInSlices } from '@/utils/sortInSlices';

const collators = new Map<string, Intl.Collator>();

export type TextSortRow = [key: RecordKey, text: string, createdAt: string];

/** Constructing a collator is slow on Hermes, so there is one for each language. */
export function getCollator(languageTag: string): Intl.Collator {
  const collator =
    collators.get(languageTag) ?? new Intl.Collator(languageTag, { numeric: true, sensitivity: 'accent' });
  collators.set(languageTag, collator);
  return collator;
}

function compareNewestFirst(first: TextSortRow, second: TextSortRow): number {
  if (first[2] === second[2]) return second[0] - first[0];
  return first[2] > second[2] ? -1 : 1;
}

/** Sorts keys by their text in locale order, with ties newest first. It is fastest for nearly sorted `rows`. */
export async function sortKeysByText(
  rows: readonly TextSortRow[],
  direction: SortDirection,
  languageTag: string,
  yieldIfDue: () => Promise<void>,
): Promise<RecordKey[]> {
  const { compare } = getCollator(languageTag);
  const sign = direction === 'asc' ? 1 : -1;
  // Rows are indexed, not destructured: array destructuring allocates an iterator on an engine without a JIT.
  const compareRows = (first: TextSortRow, second: TextSortRow): number =>
    (first[1] === second[1] ? 0 : sign * compare(first[1], second[1])) || compareNewestFirst(first, second);
  const sortedRows = await sortInSlices(rows, compareRows, yieldIfDue);
  return sortedRows.map((row) => row[0]);
}
