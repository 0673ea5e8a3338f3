import { buildSearchExcerpt, type TextSegment } from '@/domain/searchExcerpts';
import { getSearchWords } from '@/domain/text';
import type { RecordValues } from '@/types/record';

import { ENGLISH } from '../fakes/locales';
import { buildField } from '../support/builders';

const FIELDS = [
  buildField('text'),
  buildField('secret'),
  buildField('number'),
  buildField('longText'),
  buildField('phone'),
];

function markMatches(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

/** Returns the title and the details, with each match in square brackets. */
function listLines(values: RecordValues, searchText: string) {
  const { title, details } = buildSearchExcerpt(FIELDS, values, getSearchWords(searchText), ENGLISH);
  return [title, ...details].map(markMatches);
}

test.each([
  ['Café Débito', 'DEBITO', 'Café [Débito]'],
  ['Cafe\u0301 noir', 'café', '[Cafe\u0301] noir'],
  ['Große Straße', 'strasse', 'Große [Straße]'],
  ['🎉 北京烤鸭', '京', '🎉 北[京]烤鸭'],
  ['50% (off)', '% (', '50[%] [(]off)'],
  ['banana bread', 'ana br', 'b[anana] [br]ead'],
])('highlights the title %s for the search %s', (text, searchText, expectedTitle) => {
  expect(listLines({ text }, searchText)).toEqual([expectedTitle]);
});

test('a match outside the title gets a labelled snippet', () => {
  expect(listLines({ text: 'Trip', longText: 'Take the\nferry' }, 'ferry')).toEqual([
    'Trip',
    'longText: Take the [ferry]',
  ]);
});

test('a snippet starts shortly before a match that follows text whose folded length differs', () => {
  const longText = `${'Große Straße '.repeat(5000)}needle ${'after '.repeat(100)}`;

  const [, snippet] = listLines({ text: 'Trip', longText }, 'needle');

  expect(snippet).toMatch(/^longText: …(Große |Straße ){1,4}\[needle\] after.{100,140}…$/);
});

test('a match deep in a long title gets a snippet', () => {
  const [, snippet] = listLines({ text: `${'word '.repeat(100)}needle` }, 'needle');

  expect(snippet).toMatch(/^text: ….*\[needle\]$/);
});

test('a phone number that matches by its digits is highlighted whole', () => {
  expect(listLines({ text: 'Ada', phone: '+1 202 555' }, '202555')).toEqual(['Ada', 'phone: [+1 202 555]']);
});

test('a match in the title is followed by the next values, with a secret masked', () => {
  expect(listLines({ text: 'Door', secret: 'door-code', number: 4 }, 'door')).toEqual([
    '[Door]',
    '•••••••• · number 4',
  ]);
});

test('a secret that contains the word yields no snippet', () => {
  expect(listLines({ text: 'Bank', secret: 'ferry', longText: 'ferry' }, 'ferry')).toEqual([
    'Bank',
    'longText: [ferry]',
  ]);
});
