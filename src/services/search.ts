import { getSearchWords } from '@/domain/text';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { LibrarySchema } from '@/types/library';
import type { LibraryRecord } from '@/types/record';

import type { ServiceContext } from './context';
import { isLibraryLocked } from './locks/lockSession';
import { reportProgress, type TaskControl } from './task';

const RECORDS_PER_GROUP = 3;

export interface SearchGroup extends LibrarySchema {
  matchCount: number;
  /** The newest matches. */
  records: LibraryRecord[];
}

export interface SearchResults {
  /** The folded words that every result contains. */
  words: string[];
  /** The unlocked libraries that have a match, in their sort order. */
  groups: SearchGroup[];
}

async function searchLibrary(
  context: ServiceContext,
  tables: Tables,
  storedLibrary: StoredLibrary,
  searchText: string,
): Promise<SearchGroup | null> {
  const keys = await tables.recordQueries.listKeys(
    storedLibrary,
    { searchText, filters: [], sortFieldId: null, sortDir: 'asc' },
    context.platform.locale.languageTag,
  );
  if (keys.length === 0) return null;
  const newestKeys = keys.slice(0, RECORDS_PER_GROUP);
  const records = await tables.records.getByKeys(storedLibrary, newestKeys);
  records.sort((first, second) => newestKeys.indexOf(first.key) - newestKeys.indexOf(second.key));
  return { library: storedLibrary.library, fields: storedLibrary.fields, matchCount: keys.length, records };
}

/** Searches every unlocked library. Cancelling through `control` stops it before the next library. */
export async function searchLibraries(
  context: ServiceContext,
  searchText: string,
  control: TaskControl = {},
): Promise<SearchResults> {
  const words = getSearchWords(searchText);
  if (words.length === 0) return { words, groups: [] };

  const groups: SearchGroup[] = [];
  await context.repository.read(async (tables) => {
    const storedLibraries = await tables.libraries.list();
    for (const [index, storedLibrary] of storedLibraries.entries()) {
      reportProgress(control, index, storedLibraries.length);
      if (isLibraryLocked(context, storedLibrary.library)) continue;
      const group = await searchLibrary(context, tables, storedLibrary, searchText);
      if (group) groups.push(group);
    }
  });
  // A library can relock while later ones are searched.
  return { words, groups: groups.filter(({ library }) => !isLibraryLocked(context, library)) };
}
