import { removeDuplicates } from '@/utils/collections';

import { foldCase } from '../text';

// A backslash escapes a separator or a backslash that is part of an option.
const LIST_ITEM_PATTERN = /(?:\\[\\,;|]|[^,;|])+/g;

// Converting or importing a column looks up each of its values in the same list, of up to 500 options.
const foldedOptionsCache = new WeakMap<readonly string[], string[]>();

function getFoldedOptions(options: readonly string[]): string[] {
  const foldedOptions = foldedOptionsCache.get(options) ?? options.map(foldCase);
  foldedOptionsCache.set(options, foldedOptions);
  return foldedOptions;
}

/** Returns the option that equals `text`, ignoring case and surrounding spaces. */
export function findOption(text: string, options: readonly string[]): string | undefined {
  const trimmedText = text.trim();
  if (options.includes(trimmedText)) return trimmedText;
  return options[getFoldedOptions(options).indexOf(foldCase(trimmedText))];
}

/** Joins options so that `splitChoiceList` returns them unchanged. */
export function joinChoiceList(choices: readonly string[]): string {
  return choices.map((choice) => choice.replace(/[\\,;|]/g, '\\$&')).join(', ');
}

/** Splits at commas, semicolons and vertical bars. */
export function splitChoiceList(text: string): string[] {
  const items = text.match(LIST_ITEM_PATTERN) ?? [];
  return items.map((item) => item.replace(/\\([\\,;|])/g, '$1').trim()).filter(Boolean);
}

/** Returns the options that `text` lists, or null when any item is not an option. */
export function parseChoiceList(text: string, options: readonly string[]): string[] | null {
  const choices = splitChoiceList(text).map((item) => findOption(item, options));
  if (choices.length > 0 && choices.every((choice) => choice !== undefined)) return removeDuplicates(choices);
  // Text from elsewhere does not escape the separators inside an option.
  const singleOption = findOption(text, options);
  return singleOption === undefined ? null : [singleOption];
}
