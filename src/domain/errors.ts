/** An error whose `message` is written for the user and is displayed unchanged. */
export class UserFacingError extends Error {}

export class LibraryLockedError extends Error {
  constructor(libraryId: string) {
    super(`Library is locked: libraryId=${libraryId}`);
  }
}

export class LibraryNotFoundError extends Error {
  constructor(libraryId: string) {
    super(`Library not found: libraryId=${libraryId}`);
  }
}

export class TaskCancelledError extends Error {
  constructor() {
    super('Task cancelled: signal.aborted=true');
  }
}

// SQLite, Android, iOS and browsers each report a full disk with a different message.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && STORAGE_FULL_PATTERN.test(error.message);
}

/** Returns text for the user. An unexpected error yields `fallbackMessage`, never its own message. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof LibraryLockedError) return 'This library is locked. Unlock it and try again.';
  if (error instanceof LibraryNotFoundError) return 'This library no longer exists.';
  if (isStorageFullError(error)) return 'This phone is out of storage. Free some space and try again.';
  return fallbackMessage;
}
