import * as yup from 'yup';

import { MAX_OPTION_COUNT } from '@/constants/limits';
import type { BackupAttachment, EncryptedChunk } from '@/types/backup';
import { type Field, FIELD_TYPES } from '@/types/field';
import { type Library, VIEW_TYPES } from '@/types/library';
import type { LibraryRecord, RecordValues } from '@/types/record';

import { isEmptyValue } from '../fieldValues';
import { isValidId } from '../ids';
import { normalizeFieldDefinition } from '../libraryValidation';
import { InvalidBackupError } from './format';
import { normalizeTimestamp } from './timestamps';

const MAX_NAME_LENGTH = 255;
const MAX_PIXEL_COUNT = 1_000_000;

const idSchema = yup.string().required().test(isValidId);
const optionalTextSchema = yup.string().max(MAX_NAME_LENGTH).nullable();
const integerSchema = yup.number().integer().required();
const dimensionSchema = integerSchema.min(0).max(MAX_PIXEL_COUNT);
const sha256Schema = yup.string().matches(/^[0-9a-f]{64}$/, { excludeEmptyString: true });

const librarySchema = yup.object({
  id: idSchema,
  name: yup.string().required(),
  icon: yup.string().max(MAX_NAME_LENGTH).defined(),
  sortOrder: integerSchema,
  defaultView: yup.string().oneOf(VIEW_TYPES).required(),
  calendarFieldId: optionalTextSchema,
  graphXFieldId: optionalTextSchema,
  graphYFieldId: optionalTextSchema,
  lockHash: sha256Schema.nullable(),
  lockSalt: optionalTextSchema,
  templateKey: optionalTextSchema,
  createdAt: yup.string().required(),
  updatedAt: yup.string().required(),
});

const fieldSchema = yup.object({
  id: idSchema,
  libraryId: idSchema,
  label: yup.string().required(),
  type: yup.string().oneOf(FIELD_TYPES).required(),
  required: yup.boolean().nullable(),
  options: yup.array(yup.string().defined()).max(MAX_OPTION_COUNT).nullable(),
  position: integerSchema,
});

const attachmentSchema = yup.object({
  id: idSchema,
  recordId: idSchema,
  mimeType: yup.string().max(MAX_NAME_LENGTH).required(),
  width: dimensionSchema,
  height: dimensionSchema,
  data: yup.string().defined(),
});

const chunkSchema = yup.object({
  libraryId: idSchema,
  chunkIndex: integerSchema,
  isLastChunk: yup.boolean().required(),
  sha256: sha256Schema.required(),
  ciphertext: yup.string().required(),
});

function rejectEntity(entityName: string, propertyName?: string): never {
  const detail = propertyName ? ` Its “${propertyName}” is missing or wrong.` : '';
  throw new InvalidBackupError(`${entityName} in it is damaged.${detail}`);
}

function validateShape<Shape>(schema: yup.Schema<Shape>, value: unknown, entityName: string): Shape {
  try {
    return schema.validateSync(value, { strict: true });
  } catch (error) {
    // The message of a yup error can quote the value, so only its path is used.
    if (yup.ValidationError.isError(error)) rejectEntity(entityName, error.path);
    throw error;
  }
}

function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function toOptionalText(text: string | null | undefined): string | null {
  return text === undefined || text === '' ? null : text;
}

export function parseLibrary(value: unknown): Library {
  const library = validateShape(librarySchema, value, 'A library');
  return {
    id: library.id,
    name: library.name.trim(),
    icon: library.icon,
    sortOrder: library.sortOrder,
    defaultView: library.defaultView,
    calendarFieldId: toOptionalText(library.calendarFieldId),
    graphXFieldId: toOptionalText(library.graphXFieldId),
    graphYFieldId: toOptionalText(library.graphYFieldId),
    lockHash: toOptionalText(library.lockHash),
    lockSalt: toOptionalText(library.lockSalt),
    templateKey: toOptionalText(library.templateKey),
    createdAt: normalizeTimestamp(library.createdAt) ?? rejectEntity('A library', 'createdAt'),
    updatedAt: normalizeTimestamp(library.updatedAt) ?? rejectEntity('A library', 'updatedAt'),
  };
}

export function parseField(value: unknown): Field {
  const { id, libraryId, position, label, type, required, options } = validateShape(
    fieldSchema,
    value,
    'A field',
  );
  const definition = { label, type, required: required ?? false, options: options ?? [] };
  return { ...normalizeFieldDefinition(definition), id, libraryId, position };
}

/**
 * Checks a record without yup, which is too slow for 100,000 of them, and drops its empty values.
 * The values are checked later, since their fields can follow them in the file.
 */
export function parseRecord(value: unknown): LibraryRecord {
  if (!isPlainObject(value)) rejectEntity('An entry');
  const { id, libraryId, values, createdAt, updatedAt } = value;
  if (!isValidId(id)) rejectEntity('An entry', 'id');
  if (!isValidId(libraryId)) rejectEntity('An entry', 'libraryId');
  if (!isPlainObject(values)) rejectEntity('An entry', 'values');
  const nonEmptyValues = Object.values(values).some(isEmptyValue)
    ? Object.fromEntries(Object.entries(values).filter(([, fieldValue]) => !isEmptyValue(fieldValue)))
    : values;
  return {
    id,
    libraryId,
    values: nonEmptyValues as RecordValues,
    createdAt: normalizeTimestamp(createdAt) ?? rejectEntity('An entry', 'createdAt'),
    updatedAt: normalizeTimestamp(updatedAt) ?? rejectEntity('An entry', 'updatedAt'),
  };
}

/** Omits `fileName`: a name from a file never reaches the file system. */
export function parseAttachment(value: unknown): Omit<BackupAttachment, 'fileName'> {
  const { id, recordId, mimeType, width, height, data } = validateShape(attachmentSchema, value, 'A photo');
  return { id, recordId, mimeType, width, height, data };
}

export function parseChunk(value: unknown): EncryptedChunk {
  const chunk = validateShape(chunkSchema, value, 'A locked library');
  const { libraryId, chunkIndex, isLastChunk, sha256, ciphertext } = chunk;
  return { libraryId, chunkIndex, isLastChunk, sha256, ciphertext };
}
