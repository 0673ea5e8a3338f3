import { MAX_FIELD_COUNT } from '@/constants/limits';
import { INVALID_BACKUP_REASONS, InvalidBackupError } from '@/domain/backup/format';
import { isImageField } from '@/domain/fieldTypes';
import { isValidValue, listAttachmentIds } from '@/domain/fieldValues';
import { libraryDefinitionSchema, libraryNameSchema } from '@/domain/libraryValidation';
import type { StagedSchema } from '@/repositories/stagingTable';
import type { Tables } from '@/repositories/tables';
import type { Field } from '@/types/field';
import type { Library } from '@/types/library';

import type { ServiceContext } from '../context';
import { isSupportedLockSalt } from '../locks/passwordHash';
import { createProgressCounter, type ProgressCounter, type TaskControl } from '../task';
import {
  countStagedAttachments,
  countStagedRecords,
  forEachStagedBatch,
  type StagedLibrary,
} from './stagedRecords';
import type { StagingWriter } from './stagingWriter';

/** Returns each library with its fields in position order. */
function groupFields(
  stagingKey: number,
  libraries: readonly Library[],
  fields: readonly Field[],
): StagedSchema[] {
  const schemas = new Map<string, StagedSchema>(
    libraries.map((library) => [library.id, { stagingKey, library, fields: [] }]),
  );
  if (schemas.size < libraries.length || new Set(fields.map((field) => field.id)).size < fields.length) {
    throw new InvalidBackupError(INVALID_BACKUP_REASONS.duplicateId);
  }
  for (const field of [...fields].sort((first, second) => first.position - second.position)) {
    const schema = schemas.get(field.libraryId);
    if (!schema) throw new InvalidBackupError(INVALID_BACKUP_REASONS.orphan);
    schema.fields.push({ ...field, position: schema.fields.length });
  }
  return [...schemas.values()];
}

/** Returns the number of chunks. Rows outside the chunks are left uncounted, so they are rejected as orphans. */
async function validateEncryptedLibrary(tables: Tables, schema: StagedSchema): Promise<number> {
  const { name, lockHash, lockSalt } = schema.library;
  if (lockHash === null || lockSalt === null || !isSupportedLockSalt(lockSalt)) {
    throw new InvalidBackupError(`“${name}” has a kind of lock that Fieldkeep can’t open.`);
  }
  const chunks = await tables.staging.listChunks(schema);
  const isInSequence = chunks.every(
    ({ chunkIndex, isLastChunk }, index) =>
      chunkIndex === index && isLastChunk === (index === chunks.length - 1),
  );
  if (chunks.length === 0 || !isInSequence || schema.fields.length > 0) {
    throw new InvalidBackupError(INVALID_BACKUP_REASONS.damagedChunk);
  }
  return chunks.length;
}

async function validatePlainLibrary(
  tables: Tables,
  schema: StagedSchema,
  addProgress: ProgressCounter,
): Promise<StagedLibrary> {
  const { library, fields } = schema;
  if (
    fields.length > MAX_FIELD_COUNT ||
    !libraryDefinitionSchema.isValidSync({ name: library.name, fields })
  ) {
    throw new InvalidBackupError(`The fields of “${library.name}” are missing or damaged.`);
  }
  const fieldsById = new Map(fields.map((field) => [field.id, field]));
  const imageFields = fields.filter(isImageField);
  const stagedLibrary = { ...schema, recordCount: 0, attachmentCount: 0 };

  await forEachStagedBatch(tables, schema, async (records, attachments) => {
    const ownerIds = new Map(attachments.map(({ id, recordId }) => [id, recordId]));
    const referencedIds = new Set<string>();
    for (const { id, values } of records) {
      for (const fieldId in values) {
        const field = fieldsById.get(fieldId);
        if (!field)
          throw new InvalidBackupError(`An entry in “${library.name}” has a value without a field.`);
        if (!isValidValue(field, values[fieldId])) {
          throw new InvalidBackupError(
            `An entry in “${library.name}” has a value that doesn’t fit “${field.label}”.`,
          );
        }
      }
      for (const attachmentId of listAttachmentIds(imageFields, values)) {
        if (ownerIds.get(attachmentId) !== id) {
          throw new InvalidBackupError(`A photo of an entry in “${library.name}” is missing.`);
        }
        referencedIds.add(attachmentId);
      }
    }
    stagedLibrary.recordCount += records.length;
    stagedLibrary.attachmentCount += referencedIds.size;
    await addProgress(records.length);
  });
  return stagedLibrary;
}

/**
 * Checks that everything staged belongs to one of `libraries` and fits its schema. Libraries for which
 * `isEncrypted` is true must consist of chunks only, and the others must have none.
 */
export async function validateStaging(
  context: ServiceContext,
  tables: Tables,
  { stagingKey, fields, rowCounts }: StagingWriter,
  { libraries, isEncrypted }: { libraries: Library[]; isEncrypted: (library: Library) => boolean },
  control: TaskControl,
): Promise<StagedLibrary[]> {
  if (await tables.staging.hasDuplicateIds(stagingKey)) {
    throw new InvalidBackupError(INVALID_BACKUP_REASONS.duplicateId);
  }
  const addProgress = createProgressCounter(context, control, rowCounts.records + libraries.length);
  const stagedLibraries: StagedLibrary[] = [];
  let chunkCount = 0;
  for (const schema of groupFields(stagingKey, libraries, fields)) {
    if (!libraryNameSchema.isValidSync(schema.library.name)) {
      throw new InvalidBackupError('The name of a library in it is empty or too long.');
    }
    if (isEncrypted(schema.library)) {
      chunkCount += await validateEncryptedLibrary(tables, schema);
      stagedLibraries.push({ ...schema, recordCount: 0, attachmentCount: 0 });
    } else {
      stagedLibraries.push(await validatePlainLibrary(tables, schema, addProgress));
    }
    await addProgress(1);
  }

  const hasOrphans =
    countStagedRecords(stagedLibraries) < rowCounts.records ||
    countStagedAttachments(stagedLibraries) < rowCounts.attachments ||
    chunkCount < rowCounts.chunks;
  if (hasOrphans) throw new InvalidBackupError(INVALID_BACKUP_REASONS.orphan);
  return stagedLibraries;
}
