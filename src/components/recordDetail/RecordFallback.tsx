import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';

interface RecordFallbackProps {
  /** A query that has no record; its data is null when the record does not exist. */
  query: UseQueryResult;
}

/** The loading, error and missing states of a screen that displays one record. */
export function RecordFallback({ query }: RecordFallbackProps): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  if (query.error) {
    return <ErrorState title="This entry couldn’t be opened" error={query.error} onRetry={query.refetch} />;
  }
  if (query.data === undefined) return <LoadingState />;
  // A screen that deleted its own record is still visible during its closing transition.
  if (!isFocused) return null;
  return (
    <EmptyState
      icon={{ name: 'search-off', hue: 'orange' }}
      title="This entry is no longer here"
      message="If you deleted it, look in Library settings, under Recently deleted."
    >
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
