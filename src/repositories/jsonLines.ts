const SLICE_LENGTH = 100_000;

/** Returns an aggregate that joins the JSON texts of `expression`. JSON escapes the line breaks in its strings. */
export function aggregateJsonLines(expression: string): string {
  return `group_concat(${expression}, ',' || char(10))`;
}

/**
 * Parses the result of `aggregateJsonLines`, which is null for no rows. One `JSON.parse` of a large library's
 * column would block the interface.
 */
export async function parseJsonLines<Item>(
  text: string | null | undefined,
  yieldIfDue: () => Promise<void>,
): Promise<Item[]> {
  const slices: Item[][] = [];
  for (let start = 0; text && start < text.length;) {
    const separatorIndex = text.indexOf(',\n', start + SLICE_LENGTH);
    const end = separatorIndex === -1 ? text.length : separatorIndex;
    slices.push(JSON.parse(`[${text.slice(start, end)}]`) as Item[]);
    start = end + 1;
    await yieldIfDue();
  }
  return ([] as Item[]).concat(...slices);
}
