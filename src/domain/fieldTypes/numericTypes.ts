import { MAX_RATING, MAX_SIGNIFICANT_DIGITS } from '@/constants/limits';

import { formatNumber, formatPlainNumber, parseNumber } from '../values/numberText';
import { type FieldTypeDefinition, RANGE_OPERATORS } from './definition';

function isRating(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 1 && value <= MAX_RATING;
}

export const numberType: FieldTypeDefinition<number> = {
  label: 'Number',
  icon: 'tag',
  comparison: 'number',
  operators: RANGE_OPERATORS,
  invalidMessage: `Enter a number of up to ${MAX_SIGNIFICANT_DIGITS} digits`,
  isValid: (value) => Number.isFinite(value),
  parse: parseNumber,
  serialize: formatPlainNumber,
  format: formatNumber,
};

export const ratingType: FieldTypeDefinition<number> = {
  ...numberType,
  label: 'Rating',
  icon: 'star-outline',
  invalidMessage: `Choose 1 to ${MAX_RATING} stars`,
  isValid: isRating,
  parse: (text, format) => {
    const value = parseNumber(text, format);
    return isRating(value) ? value : null;
  },
  format: (value) => `${value} of ${MAX_RATING} stars`,
};
