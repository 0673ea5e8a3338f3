import { MAX_VALUE_LENGTH } from '@/constants/limits';
import { formatInteger } from '@/utils/phrases';

import { exceedsLength, extractDigits, foldCase } from '../text';
import {
  addMissingScheme,
  isEmailAddress,
  isPhoneNumber,
  isWebUrl,
  removeDirectionMarks,
} from '../values/contactText';
import type { FieldTypeDefinition } from './definition';

export const SECRET_MASK = '••••••••';

function isStorableText(value: unknown): value is string {
  return typeof value === 'string' && value !== '' && !exceedsLength(value, MAX_VALUE_LENGTH);
}

function defineTextRules(
  normalizeText: (text: string) => string,
  isWellFormed: (text: string) => boolean = () => true,
): Pick<FieldTypeDefinition<string>, 'isValid' | 'parse'> {
  const isValid = (value: unknown): boolean => isStorableText(value) && isWellFormed(value);
  return {
    isValid,
    parse: (text) => {
      const value = normalizeText(text);
      return isValid(value) ? value : null;
    },
  };
}

export const textType: FieldTypeDefinition<string> = {
  label: 'Text',
  icon: 'short-text',
  comparison: 'text',
  operators: ['contains', 'equals'],
  invalidMessage: `Use at most ${formatInteger(MAX_VALUE_LENGTH)} characters`,
  ...defineTextRules((text) => text.trim()),
  serialize: (value) => value,
  format: (value) => value,
  getSearchText: (value) => value,
  getMatchText: foldCase,
};

export const longTextType: FieldTypeDefinition<string> = { ...textType, label: 'Long text', icon: 'notes' };

export const urlType: FieldTypeDefinition<string> = {
  ...textType,
  label: 'URL',
  icon: 'link',
  invalidMessage: 'Enter a web address that starts with http:// or https://',
  ...defineTextRules(addMissingScheme, isWebUrl),
  format: (value) => value.replace(/^https:\/\/|\/$/gi, ''),
};

export const emailType: FieldTypeDefinition<string> = {
  ...textType,
  label: 'E-mail',
  icon: 'mail-outline',
  invalidMessage: 'Enter an e-mail address, like name@example.com',
  ...defineTextRules((text) => text.trim(), isEmailAddress),
};

export const phoneType: FieldTypeDefinition<string> = {
  ...textType,
  label: 'Phone',
  icon: 'phone',
  comparison: 'digits',
  invalidMessage: 'Enter a phone number, like +1 202 555 0143',
  ...defineTextRules((text) => removeDirectionMarks(text).trim(), isPhoneNumber),
  getSearchText: (value) => `${value} ${extractDigits(value)}`,
  getMatchText: extractDigits,
};

export const secretType: FieldTypeDefinition<string> = {
  label: 'Secret',
  icon: 'password',
  comparison: 'presence',
  operators: ['isSet', 'isEmpty'],
  invalidMessage: textType.invalidMessage,
  ...defineTextRules((text) => text),
  serialize: (value) => value,
  format: () => SECRET_MASK,
};
