import { createDecipheriv, createHash, pbkdf2Sync } from 'node:crypto';

import { LibraryLockedError } from '@/domain/errors';
import { getBackupStatus } from '@/services/backup/backupStatus';
import { deriveLock, generateLockSalt } from '@/services/locks/passwordHash';
import { unlockLibrary } from '@/services/locks/unlock';

import {
  type BackupFile,
  createBackupFile,
  createBackupText,
  mergeContents,
  replaceWithContents,
} from '../../support/backups';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  listRecords,
  type TestContext,
  type TestLibrary,
} from '../../support/builders';

const MARKER = 'zq-marker-4417';
const PASSWORD = 'cafe\u0301 lantern';
const RECORD = {
  [`${MARKER} label`]: `${MARKER} value`,
  Kind: `${MARKER} option`,
  Photos: [`${MARKER} photo`],
};

let context: TestContext;
let library: TestLibrary;

beforeEach(async () => {
  context = await createTestContext();
  library = await createTestLibrary(context, {
    fields: {
      [`${MARKER} label`]: 'secret',
      Kind: { type: 'singleChoice', options: [`${MARKER} option`] },
      Photos: 'image',
    },
    records: [RECORD],
    password: PASSWORD,
  });
});

/** Returns the text, with every run of base64 characters in it decoded at each of the four alignments. */
function appendDecodedBase64(text: string) {
  const runs = text.match(/[A-Za-z0-9+/]{8,}/g) ?? [];
  const decodedRuns = runs.flatMap((run) =>
    [0, 1, 2, 3].map((start) => Buffer.from(run.slice(start), 'base64')),
  );
  return [text, ...decodedRuns].join('\n');
}

/** Follows docs/backup-format.md, with no code of the app. */
function decryptAsDocumented(backup: BackupFile, password: string) {
  const { lockSalt, lockHash } = backup.libraries[0];
  const [, iterations, encodedSalt] = lockSalt!.split('$');
  const salt = Buffer.from(encodedSalt, 'base64');
  const key = pbkdf2Sync(password.normalize('NFC'), salt, Number(iterations), 32, 'sha256');
  expect(createHash('sha256').update(salt).update(key).digest('hex')).toBe(lockHash);

  return backup.encryptedChunks.map(({ libraryId, chunkIndex, isLastChunk, sha256, ciphertext }) => {
    const bytes = Buffer.from(ciphertext, 'base64');
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
    const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
    decipher.setAAD(Buffer.from(`${libraryId}:${chunkIndex}:${isLastChunk}`));
    decipher.setAuthTag(bytes.subarray(-16));
    return JSON.parse(Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString());
  });
}

test('a backup holds no marker of a locked library, raw or in base64', async () => {
  expect(appendDecodedBase64(await createBackupText(context))).not.toContain(MARKER);
});

test('a backup holds no marker of a protected library that is unlocked', async () => {
  await unlockLibrary(context, library.id, PASSWORD);

  expect(appendDecodedBase64(await createBackupText(context))).not.toContain(MARKER);
});

test('a backup does not hold the backup key', async () => {
  const backupKey = await context.repository.read((tables) => tables.backupKeys.get(library.id));

  expect(await createBackupText(context)).not.toContain(backupKey);
});

test('node:crypto decrypts a backup as the format page describes', async () => {
  const plaintexts = decryptAsDocumented(await createBackupFile(context), PASSWORD);

  expect(plaintexts).toMatchObject([
    { fields: library.fields, records: [], attachments: [] },
    { fields: [], records: [{ values: { [library.fields[0].id]: `${MARKER} value` } }], attachments: [] },
    { fields: [], records: [], attachments: [{ data: Buffer.from(`${MARKER} photo`).toString('base64') }] },
  ]);
});

test('no two chunks share a nonce', async () => {
  const files = [await createBackupFile(context), await createBackupFile(context)];

  const nonces = files.flatMap((file) =>
    file.encryptedChunks.map(({ ciphertext }) => ciphertext.slice(0, 16)),
  );

  expect(new Set(nonces).size).toBe(6);
});

test('a substituted lock does not open the contents after Replace', async () => {
  const file = await createBackupFile(context);
  const { lockHash, lockSalt } = await deriveLock(
    context.platform,
    'wxyz',
    generateLockSalt(context.platform),
  );
  Object.assign(file.libraries[0], { lockHash, lockSalt });
  await replaceWithContents(context, file);

  await expect(unlockLibrary(context, library.id, 'wxyz')).rejects.toThrow('damaged or edited');

  await expect(listRecords(context, library.id)).rejects.toThrow(LibraryLockedError);
});

describe('an edited file that claims an id of a locked library', () => {
  async function createClaimingFile(applyClaim: (text: string, file: BackupFile) => string) {
    const otherPhone = await createTestContext();
    await createTestLibrary(otherPhone, {
      fields: { Photos: 'image' },
      records: [{ Photos: ['own photo'] }],
    });
    const file = await createBackupFile(otherPhone);
    return applyClaim(JSON.stringify(file), file);
  }

  test.each(['field', 'record', 'attachment', 'library'] as const)(
    'cannot take over its %s',
    async (kind) => {
      await unlockLibrary(context, library.id, PASSWORD);
      const [record] = await listRecords(context, library.id);
      const text = await createClaimingFile((fileText, { libraries, fields, records, attachments }) => {
        const [ownId, claimedId] = {
          library: [libraries[0].id, library.id],
          field: [fields[0].id, library.fields[0].id],
          record: [records[0].id, record.id],
          attachment: [attachments[0].id, Object.keys(record.photoUris)[0]],
        }[kind];
        return fileText.replaceAll(ownId, claimedId);
      });

      const { skippedLibraries } = await mergeContents(context, text);

      expect(skippedLibraries).toHaveLength(1);
      await unlockLibrary(context, library.id, PASSWORD);
      expect(await listLabelledValues(context, library.id)).toEqual([RECORD]);
    },
  );
});

test('the backup status lists only libraries that hold a secret and have no password', async () => {
  await createTestLibrary(context, {
    name: 'Unfilled',
    fields: { Name: 'text', PIN: 'secret' },
    records: [{ Name: 'a' }],
  });
  await createTestLibrary(context, {
    name: 'Exposed',
    fields: { PIN: 'secret' },
    records: [{ PIN: '0042' }],
  });

  expect((await getBackupStatus(context)).exposedLibraries).toMatchObject([{ name: 'Exposed' }]);
});
