import type { ReactElement } from 'react';

import { ExportForm } from '@/components/csv/ExportForm';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useCsvExport } from '@/hooks/csv/useCsvExport';
import type { ScreenProps } from '@/navigation/routes';

export function ExportRecordsScreen({ navigation, route }: ScreenProps<'ExportRecords'>): ReactElement {
  const { libraryId } = route.params;
  const csvExport = useCsvExport();
  const { data: scopes, error, refetch } = csvExport.scopesQuery;
  const header = <Header title="Export as CSV" />;

  if (error || !scopes) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState title="This library couldn’t be read" error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  if (scopes.recordCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={{ name: 'table-chart', hue: 'green' }}
          title="Nothing to export yet"
          message="Once this library has entries, you can take them to any spreadsheet."
        >
          <Button
            label="Add entry"
            icon="add"
            onPress={() => navigation.navigate('RecordEditor', { libraryId })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <ExportForm csvExport={csvExport} scopes={scopes} header={header} />;
}
