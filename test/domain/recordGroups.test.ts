import { groupRecordKeys } from '@/domain/recordGroups';
import type { Field } from '@/types/field';
import type { FieldValue } from '@/types/record';

import { buildField } from '../support/builders';

/** Each value's index is its record key. */
function listGroups(field: Field, values: (FieldValue | null)[], direction: 'asc' | 'desc' = 'asc') {
  const groups = groupRecordKeys([...values.keys()], new Map(values.entries()), field, direction);
  return groups.map(({ title, keys }) => `${title}: ${keys.join()}`);
}

test('orders choice groups by option, with empty values last', () => {
  const field = buildField('singleChoice', { label: 'Size', options: ['Small', 'Medium', 'Large'] });

  expect(listGroups(field, [null, 'Large', 'Small', 'Large'])).toEqual([
    'Small: 2',
    'Large: 1,3',
    'No Size: 0',
  ]);
});

test('puts a multi-choice record in the group of each option', () => {
  const field = buildField('multiChoice', { options: ['Red', 'Blue'] });

  expect(listGroups(field, [['Blue', 'Red'], ['Blue']])).toEqual(['Red: 0', 'Blue: 0,1']);
});

test('treats an unset checkbox as unchecked', () => {
  expect(listGroups(buildField('checkbox', { label: 'Done' }), [true, null])).toEqual([
    'Done: No: 1',
    'Done: Yes: 0',
  ]);
});

test('groups date-times by recorded month', () => {
  const values = ['2025-03-31T23:30:00-11:00', '2025-04-01T00:30:00+09:00'];

  expect(listGroups(buildField('dateTime'), values, 'desc')).toEqual(['April 2025: 1', 'March 2025: 0']);
});

test('keeps empty values last when descending', () => {
  const field = buildField('rating', { label: 'Rating' });

  expect(listGroups(field, [1, null, 5], 'desc')).toEqual(['5 stars: 2', '1 star: 0', 'No Rating: 1']);
});
