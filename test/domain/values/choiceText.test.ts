import { findOption, joinChoiceList, parseChoiceList } from '@/domain/values/choiceText';

const OPTIONS = ['Red', 'Blue', 'Red, Blue', 'Salt; pepper', 'a\\|b'];

test('finds an option ignoring case and surrounding spaces', () => {
  expect(findOption(' RED ', OPTIONS)).toBe('Red');
});

test.each(['red, blue', 'Red;Blue', 'Red | Blue | red'])('splits "%s" into options', (text) => {
  expect(parseChoiceList(text, OPTIONS)).toEqual(['Red', 'Blue']);
});

test('rejects a list with an unknown item', () => {
  expect(parseChoiceList('Red, Green', OPTIONS)).toBeNull();
});

test('accepts one option whose separator is not escaped', () => {
  expect(parseChoiceList('Salt; pepper', OPTIONS)).toEqual(['Salt; pepper']);
});

test.each([[['Red', 'Blue']], [['Red, Blue']], [OPTIONS]])(
  'parses the joined list %j back unchanged',
  (choices) => {
    expect(parseChoiceList(joinChoiceList(choices), OPTIONS)).toEqual(choices);
  },
);
