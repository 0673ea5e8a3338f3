import { getSearchWords } from '@/domain/text';
import type { LibraryMatches } from '@/repositories/searchQueries';
import type { LibrarySchema } from '@/types/library';
import { splitIntoBatches } from '@/utils/collections';

import type { ServiceContext } from './context';
import { isLibraryLocked } from './locks/lockSession';
import { reportProgress, type TaskControl } from './task';

const RECORDS_PER_GROUP = 3;
const LIBRARY_BATCH_SIZE = 50;

export type SearchGroup = LibrarySchema & LibraryMatches;

export interface SearchResults {
  /** The folded words that every result contains. */
  words: string[];
  /** The unlocked libraries that have a match, in their sort order. */
  groups: SearchGroup[];
}

/** Searches every unlocked library. Cancelling through `control` stops it before the next batch of libraries. */
export async function searchLibraries(
  context: ServiceContext,
  searchText: string,
  control: TaskControl = {},
): Promise<SearchResults> {
  const words = getSearchWords(searchText);
  if (words.length === 0) return { words, groups: [] };

  const isUnlocked = ({ library }: LibrarySchema): boolean => !isLibraryLocked(context, library);
  const groups: SearchGroup[] = [];
  await context.repository.read(async (tables) => {
    const batches = splitIntoBatches((await tables.libraries.list()).filter(isUnlocked), LIBRARY_BATCH_SIZE);
    for (const [batchIndex, storedLibraries] of batches.entries()) {
      reportProgress(control, batchIndex, batches.length);
      const batchMatches = await tables.searchQueries.findMatches(storedLibraries, words, RECORDS_PER_GROUP);
      storedLibraries.forEach(({ library, fields }, index) => {
        const matches = batchMatches[index];
        if (matches && matches.matchCount > 0) groups.push({ library, fields, ...matches });
      });
    }
  });
  // A library can relock while the search runs.
  return { words, groups: groups.filter(isUnlocked) };
}
