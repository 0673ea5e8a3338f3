import { UserFacingError } from '../errors';

export const BACKUP_FORMAT = 'library-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';
export const INVALID_BACKUP_MESSAGE = 'This file is not a valid backup';

/** The second line of the message, for causes that several checks share. */
export const INVALID_BACKUP_REASONS = {
  foreign: 'It wasn’t made by Fieldkeep, or it has been damaged.',
  oversized: 'Something in it is far larger than Fieldkeep can hold.',
  duplicateId: 'It holds the same item twice.',
  orphan: 'Something in it belongs to a library or entry that isn’t there.',
  damagedChunk: 'The contents of a locked library are damaged or incomplete.',
};

/** `reason` is written for the user, and never contains a record's values. */
export class InvalidBackupError extends UserFacingError {
  constructor(readonly reason: string) {
    super(`${INVALID_BACKUP_MESSAGE}\n${reason}`);
  }
}
