import type { LibraryTable } from './libraryTable';
import type { StoredLibrary } from './sql';

export interface LibraryCache {
  /** For reads only: it does not see the changes of a transaction. */
  libraries: LibraryTable;
  clear(): void;
}

/** Keeps the last library that was read. Every service call loads one, and opening a screen makes several calls. */
export function createLibraryCache(libraries: LibraryTable): LibraryCache {
  let cachedLibrary: StoredLibrary | null = null;
  return {
    libraries: {
      ...libraries,
      async get(libraryId) {
        if (cachedLibrary?.library.id !== libraryId) cachedLibrary = await libraries.get(libraryId);
        return cachedLibrary;
      },
    },
    clear() {
      cachedLibrary = null;
    },
  };
}
