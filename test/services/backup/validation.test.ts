import { INVALID_BACKUP_MESSAGE } from '@/domain/backup/format';
import { getLibrary } from '@/services/libraries';
import { unlockLibrary } from '@/services/locks/unlock';

import { ALL_TYPE_FIELDS, ALL_TYPE_VALUES } from '../../support/allFieldTypes';
import {
  type BackupFile,
  createBackupText,
  readStorage,
  restoreOnNewPhone,
  stageContents,
} from '../../support/backups';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  listRecords,
  type TestContext,
  type TestLibrary,
} from '../../support/builders';

let context: TestContext;
let plainLibrary: TestLibrary;
let lockedLibrary: TestLibrary;
let backupText: string;

beforeAll(async () => {
  context = await createTestContext();
  const contents = { fields: ALL_TYPE_FIELDS, records: [ALL_TYPE_VALUES] };
  plainLibrary = await createTestLibrary(context, contents);
  lockedLibrary = await createTestLibrary(context, { ...contents, password: 'abcd' });
  backupText = await createBackupText(context);
});

function editBackup(applyEdit: (file: BackupFile) => unknown) {
  const file = JSON.parse(backupText) as BackupFile;
  applyEdit(file);
  return JSON.stringify(file);
}

function editValue(label: string, value: unknown) {
  return editBackup(({ records }) =>
    Object.assign(records[0].values, { [plainLibrary.getField(label).id]: value }),
  );
}

/** Reverses the keys of every object, so that records precede their fields and the format comes last. */
function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('an equivalent file', () => {
  test.each<[string, () => string]>([
    ['indentation', () => JSON.stringify(JSON.parse(backupText), null, '\t')],
    ['CRLF line ends', () => backupText.replaceAll('\n', '\r\n')],
    ['a byte order mark', () => `\ufeff${backupText}`],
    ['reversed keys', () => JSON.stringify(JSON.parse(backupText), reverseKeys)],
    ['escaped slashes', () => backupText.replaceAll('/', '\\/')],
    ['unknown properties', () => editBackup((file) => Object.assign(file, { notes: [{ a: 1 }], app: {} }))],
    [
      'absent optional properties',
      () => JSON.stringify(JSON.parse(backupText), (_key, value) => value ?? undefined),
    ],
    ['timestamps without milliseconds', () => backupText.replaceAll('.000Z', 'Z')],
    ['a space between day and time', () => backupText.replace(/(-\d\d)T(\d\d:)/g, '$1 $2')],
    ['a date-time with milliseconds', () => editValue('Moment', '2025-03-31T00:30:00.000+09:00')],
    ['chunks in reverse order', () => editBackup((file) => file.encryptedChunks.reverse())],
    [
      'no encryptedChunks',
      () =>
        editBackup((file) =>
          Object.assign(file, { libraries: [file.libraries[0]], encryptedChunks: undefined }),
        ),
    ],
  ])('restores with %s', async (_name, buildText) => {
    const newPhone = await restoreOnNewPhone(buildText());

    expect(await listLabelledValues(newPhone, plainLibrary.id)).toEqual([ALL_TYPE_VALUES]);
  });

  test.each([
    ['Done', false],
    ['Name', ''],
    ['Amount', null],
    ['Colours', []],
  ])('reads %s of %j as absent', async (label, value) => {
    const newPhone = await restoreOnNewPhone(editValue(label, value));

    expect((await listLabelledValues(newPhone, plainLibrary.id))[0]).not.toHaveProperty(label);
  });

  test('converts a timestamp with an offset to UTC', async () => {
    const text = editBackup(({ records }) => (records[0].updatedAt = '2026-01-01T01:30:00.123456+02:00'));

    const [record] = await listRecords(await restoreOnNewPhone(text), plainLibrary.id);

    expect(record.updatedAt).toBe('2025-12-31T23:30:00.123Z');
  });

  test('repoints a view whose field does not exist', async () => {
    const text = editBackup(({ libraries }) => (libraries[0].calendarFieldId = 'unknown'));

    const library = await getLibrary(await restoreOnNewPhone(text), plainLibrary.id);

    expect(library.calendarFieldId).toBe(plainLibrary.getField('Day').id);
  });

  test('never uses a file name from the backup', async () => {
    const text = editBackup(({ attachments }) => (attachments[0].fileName = '../fieldkeep-1.db'));

    const newPhone = await restoreOnNewPhone(text);

    expect([...newPhone.platform.files.contents.keys()].join()).not.toContain('..');
  });
});

describe('an invalid file', () => {
  test.each<[string, () => string | Uint8Array<ArrayBuffer>]>([
    ['no bytes', () => ''],
    ['a photo', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10)],
    ['other JSON', () => '{"name":"shopping list","items":[]}'],
    ['Latin-1 text', () => new Uint8Array(Buffer.from(backupText, 'latin1'))],
    ['a truncated end', () => backupText.slice(0, -3)],
    ['another format', () => editBackup((file) => (file.format = 'other'))],
    ['version 2', () => editBackup((file) => (file.version = 2))],
    ['no records array', () => editBackup((file) => Object.assign(file, { records: undefined }))],
    ['a repeated array', () => backupText.replace('"fields":', '"records":[],"fields":')],
    ['a duplicate library id', () => editBackup(({ libraries }) => libraries.push(libraries[0]))],
    ['a duplicate field id', () => editBackup(({ fields }) => fields.push({ ...fields[0], label: 'Copy' }))],
    ['a duplicate record id', () => editBackup(({ records }) => records.push({ ...records[0], values: {} }))],
    ['a duplicate attachment id', () => editBackup(({ attachments }) => attachments.push(attachments[0]))],
    ['a duplicate label', () => editBackup(({ fields }) => (fields[1].label = fields[0].label))],
    ['a name of 61 characters', () => editBackup(({ libraries }) => (libraries[1].name = 'x'.repeat(61)))],
    ['an unknown field type', () => backupText.replace('"longText"', '"video"')],
    ['an id with SQL in it', () => backupText.replaceAll(plainLibrary.getField('Name').id, "a'); --")],
    [
      'an impossible timestamp',
      () => editBackup(({ records }) => (records[0].createdAt = '2026-02-30T00:00:00Z')),
    ],
    ['text in a number field', () => editValue('Amount', 'abc')],
    ['a rating of 6', () => editValue('Rating', 6)],
    ['a choice that is no option', () => editValue('Size', 'Huge')],
    ['a URL with another scheme', () => editValue('Website', 'javascript:void(0)')],
    ['a value of an unknown field', () => editBackup(({ records }) => (records[0].values.unknown = 1))],
    ['a record of an unknown library', () => editBackup(({ records }) => (records[0].libraryId = 'unknown'))],
    ['a missing attachment', () => editBackup(({ attachments }) => attachments.pop())],
    [
      'an attachment of no record',
      () => editBackup(({ attachments }) => attachments.push({ ...attachments[0], id: 'a', recordId: 'b' })),
    ],
    ['photo data that is not base64', () => editBackup(({ attachments }) => (attachments[0].data = '@@@@'))],
    [
      'a removed lock',
      () => editBackup(({ libraries }) => Object.assign(libraries[1], { lockHash: null, lockSalt: null })),
    ],
    ['a lock without its hash', () => editBackup(({ libraries }) => (libraries[1].lockHash = null))],
    ['unknown KDF parameters', () => backupText.replace('$600000$', '$1$')],
    ['no chunks for a locked library', () => editBackup((file) => (file.encryptedChunks = []))],
    ['a dropped first chunk', () => editBackup(({ encryptedChunks }) => encryptedChunks.shift())],
    ['a dropped middle chunk', () => editBackup(({ encryptedChunks }) => encryptedChunks.splice(1, 1))],
    ['a dropped last chunk', () => editBackup(({ encryptedChunks }) => encryptedChunks.pop())],
    [
      'a wrong checksum',
      () => editBackup(({ encryptedChunks }) => (encryptedChunks[0].sha256 = '0'.repeat(64))),
    ],
    [
      'a chunk of a plain library',
      () =>
        editBackup(({ encryptedChunks }) =>
          encryptedChunks.push({ ...encryptedChunks[0], libraryId: plainLibrary.id }),
        ),
    ],
    [
      'a plain record in a locked library',
      () =>
        editBackup(({ records }) =>
          records.push({ ...records[0], id: 'a', libraryId: lockedLibrary.id, values: {} }),
        ),
    ],
  ])('with %s is refused and changes nothing', async (_name, buildContents) => {
    const storage = readStorage(context);

    await expect(stageContents(context, buildContents())).rejects.toThrow(`${INVALID_BACKUP_MESSAGE}\n`);

    expect(readStorage(context)).toEqual(storage);
  });

  test('names a newer version as the cause', async () => {
    await expect(
      stageContents(
        context,
        editBackup((file) => (file.version = 2)),
      ),
    ).rejects.toThrow('newer version');
  });

  test('is not the diagnosis of an I/O error', async () => {
    const newPhone = await createTestContext();
    newPhone.platform.faults.failMatching(/^read /, new Error('EIO'));

    await expect(stageContents(newPhone, backupText)).rejects.toThrow('EIO');
  });
});

describe('an edit that passes validation', () => {
  test.each<[string, (file: BackupFile) => unknown]>([
    [
      'swapped chunks',
      ({ encryptedChunks }) => {
        encryptedChunks[1].chunkIndex = 2;
        encryptedChunks[2].chunkIndex = 1;
      },
    ],
    [
      'a shortened sequence with a new last chunk',
      ({ encryptedChunks }) => {
        encryptedChunks.pop();
        encryptedChunks.at(-1)!.isLastChunk = true;
      },
    ],
    [
      'chunks moved to another library id',
      ({ libraries, encryptedChunks }) => {
        libraries[1].id = 'other';
        for (const chunk of encryptedChunks) chunk.libraryId = 'other';
      },
    ],
  ])('fails the first unlock, and keeps the chunks, with %s', async (_name, applyEdit) => {
    const text = editBackup(applyEdit);
    const newPhone = await restoreOnNewPhone(text);
    const storage = readStorage(newPhone);

    await expect(unlockLibrary(newPhone, JSON.parse(text).libraries[1].id, 'abcd')).rejects.toThrow(
      'damaged or edited',
    );

    expect(readStorage(newPhone)).toEqual(storage);
  });
});
