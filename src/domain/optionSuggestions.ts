import { MAX_OPTION_COUNT } from '@/constants/limits';
import type { Field, FieldType } from '@/types/field';
import type { Locale } from '@/types/locale';
import type { FieldValue } from '@/types/record';

import { isChoiceField, isImageField, isSecretField } from './fieldTypes';
import { serializeValue } from './fieldValues';
import { foldCase } from './text';
import { getCollator } from './textSort';
import { splitChoiceList } from './values/choiceText';

/** Secrets must not become option names, photos have no text, and a choice field already has options. */
export function canSuggestOptions(field: Field): boolean {
  return !isSecretField(field) && !isImageField(field) && !isChoiceField(field);
}

/** Returns the distinct texts of `values`, ignoring case, in locale order. Past the limit, the most used stay. */
export function suggestOptions(
  field: Field,
  values: readonly (FieldValue | null)[],
  targetType: FieldType,
  locale: Locale,
): string[] {
  const valueCounts = new Map<FieldValue, number>();
  for (const value of values) {
    if (value !== null) valueCounts.set(value, (valueCounts.get(value) ?? 0) + 1);
  }

  const suggestions = new Map<string, { name: string; count: number }>();
  for (const [value, count] of valueCounts) {
    const text = serializeValue(field, value, locale).trim();
    const isList = targetType === 'multiChoice' && typeof value === 'string';
    for (const name of isList ? splitChoiceList(text) : [text]) {
      const foldedName = foldCase(name);
      const suggestion = suggestions.get(foldedName) ?? { name, count: 0 };
      suggestion.count += count;
      suggestions.set(foldedName, suggestion);
    }
  }

  const collator = getCollator(locale.languageTag);
  return [...suggestions.values()]
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_OPTION_COUNT)
    .map(({ name }) => name)
    .sort((first, second) => collator.compare(first, second));
}
