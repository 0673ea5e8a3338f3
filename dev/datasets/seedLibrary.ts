import { findTemplate } from '@/constants/templates';
import { setValue } from '@/domain/fieldValues';
import { MS_PER_DAY } from '@/domain/values/dates';
import { commitChange } from '@/services/access';
import { generateId, type ServiceContext } from '@/services/context';
import { insertLibrary, type LibraryDefinition } from '@/services/libraries';
import { generatePhotoFileName, getPhotoPath, PHOTO_MIME_TYPE } from '@/services/photoFiles';
import type { Attachment, FieldValue, LibraryRecord, RecordValues } from '@/types/record';

import { drawLandscape, LANDSCAPE_SIZE } from './landscape';

/** Values in field order. An image field takes the seeds of the pictures to draw. */
export type SeedRow = (FieldValue | number[] | undefined)[];

export function getTemplateDefinition(templateKey: string): LibraryDefinition {
  const template = findTemplate(templateKey);
  if (!template) throw new Error(`Unknown template: templateKey=${templateKey}`);
  return { ...template, templateKey };
}

/** Creates a library whose first row is its newest record, and returns the library's id. */
export function seedLibrary(
  context: ServiceContext,
  definition: LibraryDefinition,
  rows: SeedRow[],
): Promise<string> {
  const fileNamesBySeed = new Map<number, string>();
  const attachments: Attachment[] = [];

  async function addPhoto(recordId: string, seed: number): Promise<string> {
    let fileName = fileNamesBySeed.get(seed);
    if (fileName === undefined) {
      fileName = generatePhotoFileName(context);
      fileNamesBySeed.set(seed, fileName);
      await context.platform.files.write(getPhotoPath(context, fileName), await drawLandscape(seed));
    }
    const id = generateId(context);
    attachments.push({ id, recordId, fileName, mimeType: PHOTO_MIME_TYPE, ...LANDSCAPE_SIZE });
    return id;
  }

  return commitChange(context, null, async (tables) => {
    const storedLibrary = await insertLibrary(context, tables, definition);
    const libraryId = storedLibrary.library.id;
    const records: LibraryRecord[] = [];
    for (const [rowIndex, row] of rows.entries()) {
      const id = generateId(context);
      let values: RecordValues = {};
      for (const [fieldIndex, field] of storedLibrary.fields.entries()) {
        const cell = row[fieldIndex];
        const value =
          field.type === 'image' && cell !== undefined
            ? await Promise.all((cell as number[]).map((seed) => addPhoto(id, seed)))
            : (cell as FieldValue | undefined);
        values = setValue(values, field.id, value);
      }
      const createdAt = new Date(context.platform.clock.getTimeMs() - rowIndex * MS_PER_DAY).toISOString();
      records.push({ id, libraryId, values, createdAt, updatedAt: createdAt });
    }
    await tables.records.save(storedLibrary, records.reverse());
    await tables.attachments.insert(attachments);
    return libraryId;
  });
}
