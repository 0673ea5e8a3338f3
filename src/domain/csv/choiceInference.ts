import { MAX_OPTION_COUNT } from '@/constants/limits';
import type { FieldType } from '@/types/field';

import { isChoiceField } from '../fieldTypes';
import { foldCase } from '../text';
import { getCollator } from '../textSort';
import { splitChoiceList } from '../values/choiceText';
import { parseDay } from '../values/dateText';
import { STEP_SIZE, type Steps } from './steps';
import type { CsvColumn } from './table';

interface CollectedOptions {
  options: string[];
  /** The number of choices in each of the column's `texts`. */
  choiceCounts: number[];
}

const MAX_INFERRED_OPTION_COUNT = 20;
const MIN_AVERAGE_USE_COUNT = 3;
/** A vertical bar is rare outside a list, so fewer repetitions are evidence enough. */
const MIN_AVERAGE_BAR_LIST_USE_COUNT = 2;
const MAX_INFERRED_OPTION_LENGTH = 60;
const DIGIT_CODE_PATTERN = /^[\d +\-/.,:]+$/;

function splitChoices(text: string, type: FieldType): string[] {
  return type === 'multiChoice' ? splitChoiceList(text) : [text].filter(Boolean);
}

/** Collects the choices of a column that differ by more than case, and stops at `maxCount`. */
function* collectOptions(column: CsvColumn, type: FieldType, maxCount: number): Steps<CollectedOptions> {
  const optionsByKey = new Map<string, string>();
  const choiceCounts: number[] = [];
  for (const text of column.texts) {
    if (optionsByKey.size >= maxCount) break;
    const choices = splitChoices(text, type);
    for (const choice of choices) {
      const key = foldCase(choice);
      if (!optionsByKey.has(key)) optionsByKey.set(key, choice);
    }
    choiceCounts.push(choices.length);
    if (choiceCounts.length % STEP_SIZE === 0) yield;
  }
  return { options: [...optionsByKey.values()].slice(0, maxCount), choiceCounts };
}

/** Returns the sorted options of a new field of `type`; none unless it is a choice type. */
export function* listOptions(column: CsvColumn, type: FieldType): Steps<string[]> {
  if (!isChoiceField({ type })) return [];
  const { options } = yield* collectOptions(column, type, MAX_OPTION_COUNT);
  return options.sort(getCollator('en').compare);
}

/** Codes, and dates without a year, repeat without being categories. */
function areCategories(options: readonly string[]): boolean {
  const isCodeOrDay = (option: string): boolean =>
    DIGIT_CODE_PATTERN.test(option) || parseDay(`${option} 2000`) !== null;
  return (
    !options.every(isCodeOrDay) &&
    options.every((option) => option.length <= MAX_INFERRED_OPTION_LENGTH && !option.includes('\n'))
  );
}

function* hasRepeatedChoices(column: CsvColumn, type: FieldType): Steps<boolean> {
  const { options, choiceCounts } = yield* collectOptions(column, type, MAX_INFERRED_OPTION_COUNT + 1);
  if (options.length > MAX_INFERRED_OPTION_COUNT || !areCategories(options)) return false;
  const useCount = column.cellIndexes.reduce((sum, cellIndex) => sum + (choiceCounts[cellIndex] ?? 0), 0);
  const isBarList = type === 'multiChoice' && column.texts.some((text) => text.includes('|'));
  return useCount >= (isBarList ? MIN_AVERAGE_BAR_LIST_USE_COUNT : MIN_AVERAGE_USE_COUNT) * options.length;
}

/** A comma can be part of one choice, as in "Portland, OR". It separates choices if an item also occurs alone. */
function hasChoiceLists({ texts }: CsvColumn): boolean {
  return texts.some((text) => {
    const choices = splitChoiceList(text);
    return choices.length > 1 && (/[|;]/.test(text) || choices.some((choice) => texts.includes(choice)));
  });
}

/** Returns the choice type that suits a column of a few repeated values, or null. */
export function* inferChoiceType(column: CsvColumn): Steps<FieldType | null> {
  const isSingleChoice = yield* hasRepeatedChoices(column, 'singleChoice');
  if (isSingleChoice && !hasChoiceLists(column)) return 'singleChoice';
  if (yield* hasRepeatedChoices(column, 'multiChoice')) return 'multiChoice';
  return isSingleChoice ? 'singleChoice' : null;
}
