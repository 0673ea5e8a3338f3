import type { Field } from '@/types/field';
import type { FieldValue } from '@/types/record';

import { isChoiceField, isNumberField } from './fieldTypes';
import { computeStatistics, type NumberStatistics } from './statistics';

export interface OptionCount {
  option: string;
  count: number;
}

export type FieldSummary =
  | { kind: 'number'; field: Field; statistics: NumberStatistics | null }
  | { kind: 'choice'; field: Field; optionCounts: OptionCount[]; emptyCount: number };

type Column = readonly (FieldValue | null)[];

export function isSummarizableField(field: Field): boolean {
  return isNumberField(field) || isChoiceField(field);
}

/** Lists every option, the most frequent first; ties keep the field's option order. */
function summarizeChoices(field: Field, column: Column): FieldSummary {
  const counts = new Map(field.options.map((option) => [option, 0]));
  const countOption = (option: string): void => void counts.set(option, (counts.get(option) ?? 0) + 1);
  let emptyCount = 0;
  column.forEach((value) => {
    if (typeof value === 'string') countOption(value);
    else if (Array.isArray(value)) value.forEach(countOption);
    else emptyCount += 1;
  });
  const optionCounts = Array.from(counts, ([option, count]) => ({ option, count }));
  optionCounts.sort((first, second) => second.count - first.count);
  return { kind: 'choice', field, optionCounts, emptyCount };
}

/** `column` holds the value of a number or choice field for each record; an empty value is null. */
export function summarizeColumn(field: Field, column: Column): FieldSummary {
  if (isChoiceField(field)) return summarizeChoices(field, column);
  const numbers = column.filter((value) => typeof value === 'number');
  return { kind: 'number', field, statistics: computeStatistics(numbers) };
}
