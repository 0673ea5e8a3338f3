import { createContext, use } from 'react';

import type { AppPlatform } from '@/platform';
import type { ServiceContext } from '@/services/context';
import type { Locale } from '@/types/locale';

export const ServicesContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = use(ServicesContext);
  if (!context) throw new Error('useServiceContext called outside ServicesContext');
  return context;
}

export function usePlatform(): AppPlatform {
  return useServiceContext().platform;
}

export function useLocale(): Locale {
  return usePlatform().locale;
}
