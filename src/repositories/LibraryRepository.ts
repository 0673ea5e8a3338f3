import type { Tables } from './tables';

/**
 * The local store. Operations run one at a time, in call order, so each sees a consistent snapshot.
 * An operation must not call `read` or `write` itself: it would wait for its own completion.
 */
export interface LibraryRepository {
  /** Opens no transaction. It may write one statement by itself, but never to libraries or fields, which it caches. */
  read<Result>(operation: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which rolls back if it rejects. */
  write<Result>(operation: (tables: Tables) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
