import type { Settings } from '@/types/settings';

import type { ServiceContext } from './context';

export function getSettings({ repository }: ServiceContext): Promise<Settings> {
  return repository.read((tables) => tables.settings.get());
}

export async function updateSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  await context.repository.write((tables) => tables.settings.update(changes));
  context.changes.emit(null);
}
