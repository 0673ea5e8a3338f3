import { MAX_OPTION_COUNT } from '@/constants/limits';
import { suggestOptions } from '@/domain/optionSuggestions';

import { ENGLISH, GERMAN } from '../fakes/locales';
import { buildField } from '../support/builders';

test('suggests distinct values ignoring case, in locale order', () => {
  const values = ['Oslo', null, 'bergen', 'OSLO'];

  expect(suggestOptions(buildField('text'), values, 'singleChoice', ENGLISH)).toEqual(['bergen', 'Oslo']);
});

test('splits lists for a multi choice', () => {
  const values = ['red, green', 'green'];

  expect(suggestOptions(buildField('text'), values, 'multiChoice', ENGLISH)).toEqual(['green', 'red']);
});

test('does not split a number at its decimal comma', () => {
  expect(suggestOptions(buildField('number'), [1.5], 'multiChoice', GERMAN)).toEqual(['1,5']);
});

test('keeps the most used values past the option limit', () => {
  const rareValues = Array.from({ length: MAX_OPTION_COUNT }, (_, index) => `Rare ${index}`);

  const names = suggestOptions(
    buildField('text'),
    [...rareValues, 'Usual', 'Usual'],
    'singleChoice',
    ENGLISH,
  );

  expect(names).toHaveLength(MAX_OPTION_COUNT);
  expect(names).toContain('Usual');
});
