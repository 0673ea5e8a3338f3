import { createContext, use } from 'react';

import type { LibrarySchema } from '@/types/library';

export const LibraryContext = createContext<LibrarySchema | null>(null);

/** Returns the unlocked library that the enclosing `LibraryGate` provides. */
export function useLibrary(): LibrarySchema {
  const schema = use(LibraryContext);
  if (!schema) throw new Error('useLibrary called outside LibraryContext');
  return schema;
}
