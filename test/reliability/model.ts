import { convertValue } from '@/domain/conversion';
import type { Field } from '@/types/field';

import { ENGLISH } from '../fakes/locales';
import type { LabelledValues } from '../support/builders';

// What the app should hold, as plain data. Labels are never reused, so values are keyed by label.

export interface ModelRecord {
  values: LabelledValues;
  isDeleted: boolean;
}

export interface ModelLibrary {
  fields: Pick<Field, 'id' | 'label' | 'type' | 'options'>[];
  records: Record<string, ModelRecord>;
  hasPassword: boolean;
  isLocked: boolean;
}

export type ModelLibraries = Record<string, ModelLibrary>;

export interface Model {
  libraries: ModelLibraries;
  /** The latest backup, which is never newer than the phone's data. */
  backup: { text: string; libraries: ModelLibraries } | null;
}

export function convertModelValues(
  values: LabelledValues,
  sourceFields: ModelLibrary['fields'],
  targetFields: ModelLibrary['fields'],
) {
  const entries = targetFields.flatMap((target) => {
    const source = sourceFields.find(({ label }) => label === target.label);
    return source ? [[target.label, convertValue(values[target.label], source, target, ENGLISH)]] : [];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as LabelledValues;
}

/** Returns what a backup holds: no deleted records, and every protected library locked. */
export function copyForBackup(libraries: ModelLibraries): ModelLibraries {
  const copy: ModelLibraries = JSON.parse(JSON.stringify(libraries));
  for (const library of Object.values(copy)) {
    library.isLocked = library.hasPassword;
    library.records = Object.fromEntries(
      Object.entries(library.records).filter(([, record]) => !record.isDeleted),
    );
  }
  return copy;
}

/** The phone's copy wins throughout, so the file only returns what was deleted since the backup. */
function mergeLibrary(phone: ModelLibrary, file: ModelLibrary) {
  const returningFields = file.fields.filter((field) => !phone.fields.some(({ id }) => id === field.id));
  phone.fields.push(...returningFields);
  for (const [id, { values }] of Object.entries(file.records)) {
    const phoneRecord = phone.records[id];
    const fileValues = convertModelValues(values, file.fields, phoneRecord ? returningFields : phone.fields);
    phone.records[id] = { values: { ...phoneRecord?.values, ...fileValues }, isDeleted: false };
  }
}

export function mergeModelLibraries(libraries: ModelLibraries, backupLibraries: ModelLibraries) {
  for (const [id, file] of Object.entries(copyForBackup(backupLibraries))) {
    if (id in libraries) mergeLibrary(libraries[id], file);
    else libraries[id] = file;
  }
  for (const library of Object.values(libraries)) library.isLocked = library.hasPassword;
}
