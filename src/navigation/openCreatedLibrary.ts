import type { StackNavigationProp } from '@react-navigation/stack';

import { isSecretField } from '@/domain/fieldTypes';
import type { LibrarySchema } from '@/types/library';

import type { RouteParams } from './routes';

/** Replaces the creation screens with the new library. One with a secret field first suggests a password. */
export function openCreatedLibrary(
  navigation: Pick<StackNavigationProp<RouteParams>, 'reset' | 'getState'>,
  { library, fields }: LibrarySchema,
): void {
  const libraryId = library.id;
  const routes = [
    { name: 'Home', key: navigation.getState().routes[0]?.key },
    { name: 'Library', params: { libraryId } },
    ...(fields.some(isSecretField)
      ? [{ name: 'LibraryPassword', params: { libraryId, mode: 'suggest' } } as const]
      : []),
  ] as const;
  navigation.reset({ index: routes.length - 1, routes: [...routes] });
}
