import {
  getNewRecordValues,
  listChangedFieldIds,
  parseRecordInputs,
  toRecordInputs,
} from '@/domain/recordForm';
import type { Field } from '@/types/field';
import type { Library } from '@/types/library';

import { GERMAN } from '../fakes/locales';
import { buildField } from '../support/builders';

const NOW_MS = new Date(2026, 2, 15, 9, 30, 5).getTime();

function buildSchema(field: Field) {
  return { library: { calendarFieldId: field.id } as Library, fields: [field] };
}

test('starts a required date as today', () => {
  const schema = buildSchema(buildField('date', { required: true }));

  expect(getNewRecordValues(schema, NOW_MS)).toEqual({ date: '2026-03-15' });
});

test('starts an optional date empty', () => {
  expect(getNewRecordValues(buildSchema(buildField('date')), NOW_MS)).toEqual({});
});

test('starts a date-time calendar field on the selected day, at the current time', () => {
  const values = getNewRecordValues(buildSchema(buildField('dateTime')), NOW_MS, '2026-01-02');

  expect(values.dateTime).toMatch(/^2026-01-02T09:30:05[+-]/);
});

test.each([0, 0.1 + 0.2, -1234.567, 1e21])('returns the number %d unchanged from its input', (number) => {
  const fields = [buildField('number')];

  const { values } = parseRecordInputs(fields, toRecordInputs(fields, { number }, GERMAN), GERMAN);

  expect(values).toEqual({ number });
});

test('keeps text that does not parse as an invalid input', () => {
  const result = parseRecordInputs([buildField('email')], { email: 'name@' }, GERMAN);

  expect(result).toEqual({ values: {}, invalidInputs: { email: 'name@' } });
});

test('treats a checkbox that was checked and unchecked as unchanged', () => {
  expect(listChangedFieldIds([buildField('checkbox')], { checkbox: false }, {})).toEqual([]);
});
