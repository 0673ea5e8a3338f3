import { MAX_FIELD_COUNT, MAX_OPTION_COUNT } from '@/constants/limits';
import { removeUnusedOptions, uniteFields } from '@/domain/backup/mergeFields';
import { type FieldMapping, isFileCopyNewer, mapFields } from '@/domain/backup/mergeRecords';
import { isChoiceField, isSecretField } from '@/domain/fieldTypes';
import { toStringList } from '@/domain/fieldValues';
import type { Field } from '@/types/field';

import { forEachMergedBatch, type LibraryMerge } from './recordMerge';

/** Counts of the file's records, and of the values that change type. */
export interface MergeCounts {
  added: number;
  updated: number;
  unchanged: number;
  convertedValues: number;
  clearedValues: number;
}

export type SkipReason = 'password' | 'tooManyFields' | 'tooManyOptions' | 'ownerConflict';

export interface MergePlan {
  fields: Field[];
  counts: MergeCounts;
  /** A secret field takes another type, so its values become visible. */
  revealsSecrets: boolean;
}

export function createMergeCounts(): MergeCounts {
  return { added: 0, updated: 0, unchanged: 0, convertedValues: 0, clearedValues: 0 };
}

function revealsSecret({ merged, phone, file }: FieldMapping): boolean {
  return !isSecretField(merged) && [phone, file].some((field) => field && isSecretField(field));
}

/** Computes the merged schema and the counts of one library, without writing. */
export async function planLibraryMerge(merge: LibraryMerge): Promise<MergePlan | SkipReason> {
  const { phone, file } = merge;
  const [newer, older] = isFileCopyNewer(phone.library, file.library) ? [file, phone] : [phone, file];
  const unitedFields = uniteFields(newer.fields, older.fields);
  if (unitedFields.length > MAX_FIELD_COUNT) return 'tooManyFields';

  const mappings = mapFields(unitedFields, { phone: phone.fields, file: file.fields });
  const usedOptions = new Map(unitedFields.filter(isChoiceField).map(({ id }) => [id, new Set<string>()]));
  const counts = createMergeCounts();
  await forEachMergedBatch(merge, mappings, (mergedRecords) => {
    for (const { record, status, convertedCount, clearedCount } of mergedRecords) {
      if (status !== 'phoneOnly') counts[status] += 1;
      counts.convertedValues += convertedCount;
      counts.clearedValues += clearedCount;
      for (const [fieldId, options] of usedOptions) {
        for (const option of toStringList(record.values[fieldId])) options.add(option);
      }
    }
  });

  const fields = removeUnusedOptions(unitedFields, newer.fields, usedOptions);
  if (fields.some((field) => field.options.length > MAX_OPTION_COUNT)) return 'tooManyOptions';
  return { fields, counts, revealsSecrets: mappings.some(revealsSecret) };
}
