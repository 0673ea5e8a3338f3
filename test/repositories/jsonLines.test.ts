import { aggregateJsonLines, parseJsonLines } from '@/repositories/jsonLines';

import { createSqliteConnection } from '../fakes/sqliteConnection';

async function passThroughSqlite(items: unknown[]) {
  const [{ lines }] = await createSqliteConnection().query<{ lines: string | null }>(
    `SELECT ${aggregateJsonLines('json_quote(value)')} AS lines FROM json_each(?)`,
    [JSON.stringify(items)],
  );
  return parseJsonLines(lines, () => Promise.resolve());
}

test('returns an empty array for no rows', async () => {
  expect(await passThroughSqlite([])).toEqual([]);
});

test('preserves items that contain the separator across slices', async () => {
  const items = Array.from({ length: 20_000 }, (_item, index) => [index, `first,\nsecond ${index}`]);

  expect(await passThroughSqlite(items)).toEqual(items);
});

test('preserves an item that is longer than a slice', async () => {
  const items = ['a'.repeat(250_000), null, 'b'];

  expect(await passThroughSqlite(items)).toEqual(items);
});
