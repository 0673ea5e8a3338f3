import { createHash, pbkdf2Sync } from 'node:crypto';

import { LOCKOUT_DURATION_MS } from '@/domain/lockState';
import { getLibrary } from '@/services/libraries';
import { isLibraryLocked, lockLibrary } from '@/services/locks/lockSession';
import { changePassword, removePassword, setPassword } from '@/services/locks/passwords';
import { unlockLibrary } from '@/services/locks/unlock';

import { createTestContext, createTestLibrary, type TestContext } from '../../support/builders';

async function createLockedLibrary(password = 'abcd') {
  const context = await createTestContext();
  const { id } = await createTestLibrary(context, { password });
  return { context, id };
}

async function failAttempts(context: TestContext, id: string, attemptCount: number) {
  await Promise.allSettled(Array.from({ length: attemptCount }, () => unlockLibrary(context, id, 'wxyz')));
}

async function getIsLocked(context: TestContext, id: string) {
  return isLibraryLocked(context, await getLibrary(context, id));
}

test('stores the SHA-256 of the salt and the PBKDF2 key', async () => {
  const { context, id } = await createLockedLibrary();

  const { lockHash, lockSalt } = await getLibrary(context, id);

  const salt = Buffer.from(lockSalt!.replace('pbkdf2-sha256$600000$', ''), 'base64');
  const key = pbkdf2Sync('abcd', salt, 600_000, 32, 'sha256');
  expect(lockHash).toBe(createHash('sha256').update(salt).update(key).digest('hex'));
});

test.each(['abc', 'x'.repeat(65)])('rejects a password of invalid length: %s', async (password) => {
  const context = await createTestContext();
  const { id } = await createTestLibrary(context);

  await expect(setPassword(context, id, password)).rejects.toThrow('Use 4 to 64 characters');
});

test('accepts the decomposed form of a composed password', async () => {
  const { context, id } = await createLockedLibrary('caf\u00e9');

  await unlockLibrary(context, id, 'cafe\u0301');

  expect(await getIsLocked(context, id)).toBe(false);
});

test('setPassword does not replace an existing password', async () => {
  const { context, id } = await createLockedLibrary();
  await unlockLibrary(context, id, 'abcd');

  await expect(setPassword(context, id, 'efgh')).rejects.toThrow('Unexpected lockHash');
});

test('changePassword invalidates the previous password', async () => {
  const { context, id } = await createLockedLibrary();
  await unlockLibrary(context, id, 'abcd');

  await changePassword(context, id, 'abcd', 'efgh');
  lockLibrary(context, id);

  await expect(unlockLibrary(context, id, 'abcd')).rejects.toThrow('Wrong password');
  await expect(unlockLibrary(context, id, 'efgh')).resolves.toBeUndefined();
});

test('removePassword requires the current password', async () => {
  const { context, id } = await createLockedLibrary();
  await unlockLibrary(context, id, 'abcd');

  await expect(removePassword(context, id, 'wxyz')).rejects.toThrow('Wrong password');
});

test('removePassword deletes the backup key', async () => {
  const { context, id } = await createLockedLibrary();
  await unlockLibrary(context, id, 'abcd');

  await removePassword(context, id, 'abcd');

  expect(await context.repository.read((tables) => tables.backupKeys.get(id))).toBeNull();
});

test('every prompt shares one failure counter', async () => {
  const { context, id } = await createLockedLibrary();
  await failAttempts(context, id, 4);

  await expect(removePassword(context, id, 'wxyz')).rejects.toThrow('Too many wrong tries');
});

test('setting the wall clock forward does not end a lockout', async () => {
  const { context, id } = await createLockedLibrary();
  await failAttempts(context, id, 5);

  context.platform.clock.shiftWallClock(LOCKOUT_DURATION_MS);

  await expect(unlockLibrary(context, id, 'abcd')).rejects.toThrow('Too many wrong tries');
});

test('a successful unlock resets the failure counter', async () => {
  const { context, id } = await createLockedLibrary();
  await failAttempts(context, id, 2);

  await unlockLibrary(context, id, 'abcd');

  await expect(unlockLibrary(context, id, 'wxyz')).rejects.toThrow('4 tries left');
});
