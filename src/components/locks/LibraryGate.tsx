import { StackActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { APPEARANCE_DELAY_MS } from '@/constants/tokens';
import { LibraryContext } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { getLibraryQueryKey } from '@/hooks/queryClient';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLockState } from '@/hooks/useLockState';
import { getLibrary, getLibrarySchema } from '@/services/libraries';
import { hasPassword } from '@/services/locks/lockSession';

import { UnlockView } from './UnlockView';

interface LibraryGateProps {
  children: ReactNode;
}

/** Blank at first, since a library usually loads before a header and placeholders would have rendered. */
function PendingScreen({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => unknown;
}): ReactElement | null {
  const isSlow = useDebouncedValue(true, APPEARANCE_DELAY_MS, false);
  if (!error && !isSlow) return null;
  return (
    <Screen header={<Header />}>
      {error ? (
        <ErrorState title="This library couldn’t be opened" error={error} onRetry={onRetry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function SchemaProvider({ libraryId, children }: LibraryGateProps & { libraryId: string }): ReactElement {
  const context = useServiceContext();
  const {
    data: schema,
    error,
    refetch,
  } = useQuery({
    queryKey: getLibraryQueryKey(libraryId, 'schema'),
    queryFn: () => getLibrarySchema(context, libraryId),
  });
  if (!schema) return <PendingScreen error={error} onRetry={refetch} />;
  return <LibraryContext value={schema}>{children}</LibraryContext>;
}

/** Provides the route's library to its screen. While the library is locked, Unlock replaces the screen. */
export function LibraryGate({ children }: LibraryGateProps): ReactElement | null {
  const context = useServiceContext();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { libraryId } = useRoute().params as { libraryId: string };
  const { unlockedUntil } = useLockState(libraryId);
  const isAwaitingDialogResult = useStore(context.lockStore, (state) => state.isAwaitingDialogResult);
  const {
    data: library,
    error,
    refetch,
  } = useQuery({
    queryKey: getLibraryQueryKey(libraryId, 'library'),
    queryFn: () => getLibrary(context, libraryId),
  });

  if (!library) return <PendingScreen error={error} onRetry={refetch} />;
  if (!hasPassword(library) || unlockedUntil !== null) {
    // The contents stay mounted but hidden until it is known whether this resume relocks.
    const isHidden = hasPassword(library) && isAwaitingDialogResult;
    return (
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={isHidden ? styles.hiddenContent : styles.content}
      >
        <SchemaProvider libraryId={libraryId}>{children}</SchemaProvider>
      </View>
    );
  }

  // The library's other screens in the stack are locked too, so Back skips them.
  const leaveLibrary = (): void => {
    const routes = navigation.getState()?.routes ?? [];
    const firstIndex = routes.findIndex(
      ({ params }) => params && 'libraryId' in params && params.libraryId === libraryId,
    );
    navigation.dispatch(StackActions.pop(routes.length - firstIndex));
  };
  return isFocused ? <UnlockView library={library} onBack={leaveLibrary} /> : null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { flex: 1, opacity: 0, pointerEvents: 'none' },
});
