import * as yup from 'yup';

import {
  MAX_FIELD_COUNT,
  MAX_FIELD_LABEL_LENGTH,
  MAX_LIBRARY_NAME_LENGTH,
  MAX_OPTION_COUNT,
} from '@/constants/limits';
import { FIELD_TYPES, type FieldDefinition } from '@/types/field';

import { UserFacingError } from './errors';
import { isChoiceField } from './fieldTypes';
import { exceedsLength, foldCase } from './text';

function buildNameSchema(requiredMessage: string, maxLength: number): yup.StringSchema<string> {
  return yup
    .string()
    .trim()
    .required(requiredMessage)
    .test(
      'max-length',
      `Use at most ${maxLength} characters`,
      (text?: string) => !exceedsLength(text ?? '', maxLength),
    );
}

/** Returns the index of the first text that repeats an earlier one, ignoring case, or -1. */
function findDuplicateIndex(texts: readonly (string | undefined)[]): number {
  const foldedTexts = texts.map((text) => foldCase(text?.trim() ?? ''));
  return foldedTexts.findIndex((text, index) => text !== '' && foldedTexts.indexOf(text) < index);
}

export const libraryNameSchema = buildNameSchema('Give the library a name', MAX_LIBRARY_NAME_LENGTH);

const optionsSchema = yup
  .array(yup.string().trim().required('An option cannot be empty'))
  .min(1, 'Add at least one option')
  .max(MAX_OPTION_COUNT, `Use at most ${MAX_OPTION_COUNT} options`)
  .test('unique', 'Two options have the same name', (options) => findDuplicateIndex(options ?? []) === -1);

const fieldSchema = yup.object({
  label: buildNameSchema('Give the field a label', MAX_FIELD_LABEL_LENGTH),
  type: yup.string().oneOf(FIELD_TYPES).required(),
  options: yup.array().when('type', {
    is: (type: FieldDefinition['type']) => isChoiceField({ type }),
    then: () => optionsSchema,
  }),
});

/** Validates a library's name and fields, for the field editor and for services. */
export const libraryDefinitionSchema = yup.object({
  name: libraryNameSchema,
  fields: yup
    .array(fieldSchema)
    .required()
    .min(1, 'Add at least one field')
    .max(MAX_FIELD_COUNT, `A library can have at most ${MAX_FIELD_COUNT} fields`)
    .test('unique-labels', (fields, context) => {
      const index = findDuplicateIndex(fields.map((field) => field.label));
      return (
        index === -1 ||
        context.createError({ path: `fields[${index}].label`, message: 'Another field has this label' })
      );
    }),
});

/** Returns the first message when `value` does not satisfy `schema`. */
function getValidationMessage(schema: yup.Schema, value: unknown): string | undefined {
  try {
    schema.validateSync(value);
    return undefined;
  } catch (error) {
    if (yup.ValidationError.isError(error)) return error.message;
    throw error;
  }
}

export function getLibraryNameError(name: string): string | undefined {
  return getValidationMessage(libraryNameSchema, name);
}

/** Returns the message for adding the option `name` to a field that has `otherNames`. */
export function getOptionNameError(name: string, otherNames: readonly string[]): string | undefined {
  return getValidationMessage(optionsSchema, [...otherNames, name]);
}

/** Throws a `UserFacingError` with the first message when `value` does not satisfy `schema`. */
export function assertValid(schema: yup.Schema, value: unknown): void {
  const message = getValidationMessage(schema, value);
  if (message !== undefined) throw new UserFacingError(message);
}

/** Trims text, and resets the properties that do not apply to the field's type. */
export function normalizeFieldDefinition(field: FieldDefinition): FieldDefinition {
  return {
    label: field.label.trim(),
    type: field.type,
    required: field.required && field.type !== 'checkbox',
    options: isChoiceField(field) ? field.options.map((option) => option.trim()) : [],
  };
}
