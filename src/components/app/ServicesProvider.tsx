import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import { connectQueryClient, createQueryClient } from '@/hooks/queryClient';
import { useAppQuery } from '@/hooks/useServiceQuery';
import type { ServiceContext } from '@/services/context';
import { recoverPendingPhotos } from '@/services/draftPhotos';
import { startAutoLock } from '@/services/locks/autoLock';
import { startContentProtection } from '@/services/locks/contentProtection';
import { getSettings } from '@/services/settings';
import { showSnackbar } from '@/stores/snackbarStore';
import type { Settings } from '@/types/settings';

import { ThemeProvider } from './ThemeProvider';

interface ServicesProviderProps {
  context: ServiceContext;
  /** Read during startup, so that the first paint has the chosen theme. */
  initialSettings: Settings;
  children: ReactNode;
}

async function reportRecoveredPhotos(context: ServiceContext): Promise<void> {
  try {
    const library = await recoverPendingPhotos(context);
    if (library)
      showSnackbar({ text: `Your photo is in the entry you were editing in ${library.name}.`, tone: 'info' });
  } catch {
    showSnackbar({ text: 'The photo you just took couldn’t be added. Take it again.', tone: 'error' });
  }
}

function StoredThemeProvider({
  initialSettings,
  children,
}: Omit<ServicesProviderProps, 'context'>): ReactElement {
  const { data: settings = initialSettings } = useAppQuery(['settings'], getSettings);
  return <ThemeProvider preference={settings.themePreference}>{children}</ThemeProvider>;
}

export function ServicesProvider({
  context,
  initialSettings,
  children,
}: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => connectQueryClient(queryClient, context), [queryClient, context]);
  useEffect(() => startAutoLock(context), [context]);
  useEffect(() => startContentProtection(context), [context]);
  useEffect(() => void reportRecoveredPhotos(context), [context]);
  return (
    <ServicesContext value={context}>
      <QueryClientProvider client={queryClient}>
        <StoredThemeProvider initialSettings={initialSettings}>{children}</StoredThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
