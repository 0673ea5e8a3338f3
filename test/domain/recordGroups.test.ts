import { groupRecordKeys } from '@/domain/recordGroups';
import type { Field } from '@/types/field';
import type { FieldValue } from '@/types/record';

import { buildField } from '../support/builders';

/** Each value's index is its record key. */
async function listGroups(field: Field, values: (FieldValue | null)[], direction: 'asc' | 'desc' = 'asc') {
  const groups = await groupRecordKeys([...values.keys()], new Map(values.entries()), field, direction, () =>
    Promise.resolve(),
  );
  return groups.map(({ title, keys }) => `${title}: ${keys.join()}`);
}

test('orders choice groups by option, with empty values last', async () => {
  const field = buildField('singleChoice', { label: 'Size', options: ['Small', 'Medium', 'Large'] });

  expect(await listGroups(field, [null, 'Large', 'Small', 'Large'])).toEqual([
    'Small: 2',
    'Large: 1,3',
    'No Size: 0',
  ]);
});

test('puts a multi-choice record in the group of each option', async () => {
  const field = buildField('multiChoice', { options: ['Red', 'Blue'] });

  expect(await listGroups(field, [['Blue', 'Red'], ['Blue']])).toEqual(['Red: 0', 'Blue: 0,1']);
});

test('treats an unset checkbox as unchecked', async () => {
  expect(await listGroups(buildField('checkbox', { label: 'Done' }), [true, null])).toEqual([
    'Done: No: 1',
    'Done: Yes: 0',
  ]);
});

test('groups date-times by recorded month', async () => {
  const values = ['2025-03-31T23:30:00-11:00', '2025-04-01T00:30:00+09:00'];

  expect(await listGroups(buildField('dateTime'), values, 'desc')).toEqual([
    'April 2025: 1',
    'March 2025: 0',
  ]);
});

test('keeps empty values last when descending', async () => {
  const field = buildField('rating', { label: 'Rating' });

  expect(await listGroups(field, [1, null, 5], 'desc')).toEqual(['5 stars: 2', '1 star: 0', 'No Rating: 1']);
});
