import { ALL_RECORDS } from '@/domain/filters';
import type { FilePath } from '@/platform/fileSystem';
import { generateId, type ServiceContext } from '@/services/context';
import { createLibrary, getLibrarySchema, type LibraryDefinition } from '@/services/libraries';
import { lockLibrary } from '@/services/locks/lockSession';
import { setPassword } from '@/services/locks/passwords';
import { generatePhotoFileName, getPhotoPath, PHOTO_MIME_TYPE } from '@/services/photoFiles';
import { getRecordsByKeys, listRecordKeys } from '@/services/recordQueries';
import { saveRecord } from '@/services/records';
import { openStorage } from '@/services/startup';
import type { Field, FieldDefinition, FieldType } from '@/types/field';
import type { LibrarySchema } from '@/types/library';
import type { FieldValue, Photo, RecordValues } from '@/types/record';
import type { RecordQuery } from '@/types/viewState';

import { createFakePlatform, type FakePlatform } from '../fakes/fakePlatform';

export type TestContext = ServiceContext & { platform: FakePlatform };

/** Values by field label. An image field takes the contents of its photo files. */
export type LabelledValues = Record<string, FieldValue | undefined>;

export interface TestLibrary extends LibrarySchema {
  id: string;
  getField: (label: string) => Field;
}

interface TestLibraryOptions extends Partial<Omit<LibraryDefinition, 'fields'>> {
  /** A type or a partial definition for each label. */
  fields?: Record<string, FieldType | Partial<FieldDefinition>>;
  /** Saved in order, so the last one is the newest. */
  records?: LabelledValues[];
  /** Sets this password, and leaves the library locked. */
  password?: string;
}

/** Opens the storage of `platform`, as a launch of the app does. */
export async function createTestContext(platform = createFakePlatform()): Promise<TestContext> {
  const result = await openStorage(platform);
  if (result.status === 'failed') throw new Error(`openStorage failed: failure=${result.failure}`);
  return { ...result.context, platform };
}

export function buildField(type: FieldType, overrides: Partial<Field> = {}): Field {
  return {
    id: type,
    libraryId: 'library',
    label: type,
    type,
    required: false,
    options: [],
    position: 0,
    ...overrides,
  };
}

export async function createTestPhoto(context: ServiceContext, contents: string): Promise<Photo> {
  const fileName = generatePhotoFileName(context);
  await context.platform.files.write(getPhotoPath(context, fileName), new TextEncoder().encode(contents));
  return { id: generateId(context), fileName, mimeType: PHOTO_MIME_TYPE, width: 40, height: 30 };
}

/** Saves a new record, or with `id` replaces an existing record's values. */
export async function saveTestRecord(
  context: ServiceContext,
  library: TestLibrary,
  labelledValues: LabelledValues,
  id = generateId(context),
) {
  const values: RecordValues = {};
  const newPhotos: Photo[] = [];
  for (const [label, value] of Object.entries(labelledValues)) {
    if (value === undefined) continue;
    const field = library.getField(label);
    const photos =
      field.type === 'image'
        ? await Promise.all((value as string[]).map((contents) => createTestPhoto(context, contents)))
        : null;
    newPhotos.push(...(photos ?? []));
    values[field.id] = photos?.map((photo) => photo.id) ?? value;
  }
  return saveRecord(context, library.id, { id, values, newPhotos });
}

export function toTestLibrary(schema: LibrarySchema): TestLibrary {
  return {
    ...schema,
    id: schema.library.id,
    getField(label) {
      const field = schema.fields.find((candidate) => candidate.label === label);
      if (!field) throw new Error(`Unknown field: label=${label}`);
      return field;
    },
  };
}

export async function createTestLibrary(
  context: ServiceContext,
  options: TestLibraryOptions = {},
): Promise<TestLibrary> {
  const { fields = { Name: 'text' }, records = [], password, ...definition } = options;
  const schema = await createLibrary(context, {
    name: 'Items',
    icon: 'folder',
    ...definition,
    fields: Object.entries(fields).map(([label, field]) =>
      buildField('text', { label, ...(typeof field === 'string' ? { type: field } : field) }),
    ),
  });
  const library = toTestLibrary(schema);
  for (const values of records) await saveTestRecord(context, library, values);
  if (password !== undefined) {
    await setPassword(context, library.id, password);
    lockLibrary(context, library.id);
  }
  return library;
}

/** Returns a library's matching records in display order: newest first by default. */
export async function listRecords(
  context: ServiceContext,
  libraryId: string,
  query: Partial<RecordQuery> = {},
) {
  const keys = await listRecordKeys(context, libraryId, {
    ...ALL_RECORDS,
    sortFieldId: null,
    sortDir: 'asc',
    ...query,
  });
  return getRecordsByKeys(context, libraryId, keys);
}

function readPhoto({ platform }: ServiceContext, uri = '') {
  return platform.files.read(uri.replace('file:///', '') as FilePath).then(
    (bytes) => Buffer.from(bytes).toString(),
    () => 'missing file',
  );
}

/** Like `listRecords`, as values by label, with each photo replaced by the contents of its file. */
export async function listLabelledValues(
  context: ServiceContext,
  libraryId: string,
  query: Partial<RecordQuery> = {},
) {
  const { fields } = await getLibrarySchema(context, libraryId);
  const records = await listRecords(context, libraryId, query);
  return Promise.all(
    records.map(async ({ values, photoUris }) => {
      const labelledValues: LabelledValues = {};
      for (const { id, label, type } of fields) {
        const value = values[id];
        if (value === undefined) continue;
        labelledValues[label] =
          type === 'image'
            ? await Promise.all((value as string[]).map((photoId) => readPhoto(context, photoUris[photoId])))
            : value;
      }
      return labelledValues;
    }),
  );
}
