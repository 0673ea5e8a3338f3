import { useEffect, useRef, useState } from 'react';

import type { AppPlatform } from '@/platform';
import { openStorage, type StartupResult, type StorageMode } from '@/services/startup';

export interface Startup {
  /** Null until the first attempt ends. */
  result: StartupResult | null;
  mode: StorageMode;
  isOpening: boolean;
  reopenStorage: (mode: StorageMode) => void;
}

export function useStartup(platform: AppPlatform): Startup {
  const [attempt, setAttempt] = useState<{ mode: StorageMode }>({ mode: 'latest' });
  const [outcome, setOutcome] = useState<{ attempt: object; result: StartupResult } | null>(null);
  const startedAttemptRef = useRef<object>(null);

  useEffect(() => {
    // Fast Refresh runs effects again, and the database must be opened once.
    if (startedAttemptRef.current === attempt) return;
    startedAttemptRef.current = attempt;
    void openStorage(platform, attempt.mode).then((result) => setOutcome({ attempt, result }));
  }, [platform, attempt]);

  return {
    result: outcome?.result ?? null,
    mode: attempt.mode,
    isOpening: outcome?.attempt !== attempt,
    reopenStorage: (mode) => setAttempt({ mode }),
  };
}
