import { createContext } from 'react';

import type { DisplayRecord } from '@/types/record';

/** Records that were loaded together with a list's keys, so that its first rows appear without placeholders. */
export const PreloadedRecordsContext = createContext<readonly DisplayRecord[]>([]);
