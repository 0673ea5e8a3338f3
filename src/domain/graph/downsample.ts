import { removeDuplicates } from '@/utils/collections';

/**
 * Returns the ascending indexes of the points to draw across `columnCount` pixel columns. With more points than
 * columns, each column keeps its first, lowest, highest and last point, which draws the same line as all of them.
 */
export function selectDrawnIndexes(times: Float64Array, values: Float64Array, columnCount: number): number[] {
  const pointCount = times.length;
  if (pointCount <= columnCount) return Array.from(times, (_time, index) => index);

  const firstTime = times[0] ?? 0;
  const columnDurationMs = ((times[pointCount - 1] ?? 0) - firstTime) / columnCount || 1;
  const drawnIndexes: number[] = [];
  let index = 0;
  while (index < pointCount) {
    const firstIndex = index;
    const columnIndex = Math.floor(((times[index] ?? 0) - firstTime) / columnDurationMs);
    const columnEndTime = firstTime + (columnIndex + 1) * columnDurationMs;
    let lowestIndex = index;
    let highestIndex = index;
    for (index += 1; (times[index] ?? Infinity) < columnEndTime; index += 1) {
      const value = values[index] ?? 0;
      if (value < (values[lowestIndex] ?? 0)) lowestIndex = index;
      else if (value > (values[highestIndex] ?? 0)) highestIndex = index;
    }
    drawnIndexes.push(
      firstIndex,
      Math.min(lowestIndex, highestIndex),
      Math.max(lowestIndex, highestIndex),
      index - 1,
    );
  }
  return removeDuplicates(drawnIndexes);
}
