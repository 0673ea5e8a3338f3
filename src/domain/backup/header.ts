import { BACKUP_FORMAT, BACKUP_VERSION, INVALID_BACKUP_REASONS, InvalidBackupError } from './format';
import { normalizeTimestamp } from './timestamps';

const REQUIRED_ARRAYS = ['libraries', 'fields', 'records', 'attachments'];
const KNOWN_KEYS = ['format', 'version', 'createdAt', ...REQUIRED_ARRAYS, 'encryptedChunks'];

/** The top-level members of a backup that have been read. Arrays are empty, since their elements are streamed. */
export type BackupHeader = Map<string, unknown>;

/** Adds a top-level member, and rejects another format or version at once. Unknown members are ignored. */
export function addHeaderMember(header: BackupHeader, key: string, value: unknown): void {
  if (!KNOWN_KEYS.includes(key)) return;
  if (header.has(key) || (key === 'format' && value !== BACKUP_FORMAT)) {
    throw new InvalidBackupError(INVALID_BACKUP_REASONS.foreign);
  }
  header.set(key, value);
  const version = header.get('version');
  if (header.has('format') && typeof version === 'number' && version > BACKUP_VERSION) {
    throw new InvalidBackupError('A newer version of Fieldkeep made it. Update the app, then try again.');
  }
}

/** Checks the complete header, and returns the backup's `createdAt`. */
export function validateHeader(header: BackupHeader): string {
  const createdAt = normalizeTimestamp(header.get('createdAt'));
  const isValid =
    header.get('format') === BACKUP_FORMAT &&
    header.get('version') === BACKUP_VERSION &&
    REQUIRED_ARRAYS.every((key) => Array.isArray(header.get(key))) &&
    Array.isArray(header.get('encryptedChunks') ?? []);
  if (!isValid || createdAt === null) throw new InvalidBackupError(INVALID_BACKUP_REASONS.foreign);
  return createdAt;
}
