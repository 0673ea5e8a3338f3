import type { SortDirection } from '@/types/viewState';

const collators = new Map<string, Intl.Collator>();

/** Constructing a collator is slow on Hermes, so there is one for each language. */
export function getCollator(languageTag: string): Intl.Collator {
  const collator =
    collators.get(languageTag) ?? new Intl.Collator(languageTag, { numeric: true, sensitivity: 'accent' });
  collators.set(languageTag, collator);
  return collator;
}

/** Sorts keys by their text in locale order. Keys without text come last; ties keep the input order. */
export function sortKeysByText<Key>(
  keys: readonly Key[],
  texts: readonly (string | null)[],
  direction: SortDirection,
  languageTag: string,
): Key[] {
  const { compare } = getCollator(languageTag);
  const sign = direction === 'asc' ? 1 : -1;
  const filledEntries: { key: Key; text: string }[] = [];
  const emptyKeys: Key[] = [];
  keys.forEach((key, index) => {
    const text = texts[index];
    if (typeof text === 'string') filledEntries.push({ key, text });
    else emptyKeys.push(key);
  });
  filledEntries.sort((first, second) => sign * compare(first.text, second.text));
  return filledEntries.map((entry) => entry.key).concat(emptyKeys);
}
