import { MAX_PHOTOS_PER_FIELD } from '@/constants/limits';
import { formatCount } from '@/utils/phrases';

import { isValidId } from '../ids';
import { parseBoolean } from '../values/booleanText';
import { findOption, joinChoiceList, parseChoiceList } from '../values/choiceText';
import type { FieldTypeDefinition } from './definition';

function isUniqueList(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.length > 0 && new Set(value).size === value.length;
}

function isOption(value: unknown, options: readonly string[]): boolean {
  return typeof value === 'string' && options.includes(value);
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export const checkboxType: FieldTypeDefinition<boolean> = {
  label: 'Checkbox',
  icon: 'check-box',
  comparison: 'boolean',
  operators: ['isTrue', 'isFalse'],
  invalidMessage: 'Enter yes or no',
  isValid: (value) => value === true,
  parse: parseBoolean,
  serialize: formatBoolean,
  format: formatBoolean,
};

export const singleChoiceType: FieldTypeDefinition<string> = {
  label: 'Single choice',
  icon: 'radio-button-checked',
  comparison: 'option',
  operators: ['isAnyOf'],
  invalidMessage: 'Choose one of the options',
  isValid: isOption,
  parse: (text, _format, options) => findOption(text, options) ?? null,
  serialize: (value) => value,
  format: (value) => value,
  getSearchText: (value) => value,
};

export const multiChoiceType: FieldTypeDefinition<string[]> = {
  label: 'Multi choice',
  icon: 'checklist',
  comparison: 'optionList',
  operators: ['isAnyOf'],
  invalidMessage: 'Choose from the options',
  isValid: (value, options) => isUniqueList(value) && value.every((choice) => isOption(choice, options)),
  parse: (text, _format, options) => parseChoiceList(text, options),
  serialize: joinChoiceList,
  format: (value) => value.join(', '),
  getSearchText: (value) => value.join('\n'),
};

export const imageType: FieldTypeDefinition<string[]> = {
  label: 'Image',
  icon: 'image',
  comparison: 'count',
  operators: ['hasPhoto', 'hasNoPhoto'],
  invalidMessage: `Use at most ${MAX_PHOTOS_PER_FIELD} photos`,
  isValid: (value) => isUniqueList(value) && value.length <= MAX_PHOTOS_PER_FIELD && value.every(isValidId),
  // Photos have no text form.
  parse: () => null,
  serialize: () => '',
  format: (value) => formatCount(value.length, 'photo'),
};
