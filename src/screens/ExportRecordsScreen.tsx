import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LibraryTile } from '@/components/ui/IconTile';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RadioRow, SwitchRow } from '@/components/ui/SelectionRows';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { SIZES, SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { listExportedFields } from '@/domain/csv/exportText';
import { isImageField, isSecretField } from '@/domain/fieldTypes';
import { useCsvExport } from '@/hooks/useCsvExport';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount, formatEntryCount, formatList } from '@/utils/phrases';

const FOOTER_HEIGHT = 2 * SIZES.button + SPACING.xl;

export function ExportRecordsScreen({ navigation }: ScreenProps<'ExportRecords'>): ReactElement {
  const { library, fields } = useLibrary();
  const { scopesQuery, writeAction, isPending, startExport } = useCsvExport();
  const [usesFilter, setUsesFilter] = useState(false);
  const [includesSecrets, setIncludesSecrets] = useState(false);
  const header = <Header title="Export as CSV" />;

  if (scopesQuery.isError) {
    return (
      <Screen header={header}>
        <ErrorState
          title="This library couldn’t be read"
          error={scopesQuery.error}
          onRetry={scopesQuery.refetch}
        />
      </Screen>
    );
  }
  if (!scopesQuery.data) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }
  const { recordCount, currentFilter } = scopesQuery.data;
  if (recordCount === 0) {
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
            onPress={() => navigation.navigate('RecordEditor', { libraryId: library.id })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const scope = usesFilter ? currentFilter : null;
  const options = { query: scope?.query, includesSecrets };
  const rowCount = scope?.recordCount ?? recordCount;
  const columnLabels = listExportedFields(fields, includesSecrets).map(({ label }) => label);
  const isDisabled = rowCount === 0 || columnLabels.length === 0;
  const secretLabels = fields.filter(isSecretField).map(({ label }) => label);

  return (
    <Screen
      header={header}
      overlay={<ProgressOverlay title="Exporting" action={writeAction} />}
      snackbarOffset={FOOTER_HEIGHT}
      footer={
        <>
          <Button
            label="Share"
            icon="ios-share"
            isDisabled={isDisabled}
            isBusy={isPending}
            onPress={() => startExport(options, 'shareSheet')}
          />
          <Button
            label="Save to a folder"
            icon="folder-open"
            variant="secondary"
            isDisabled={isDisabled || isPending}
            onPress={() => startExport(options, 'directory')}
          />
        </>
      }
    >
      <ScrollContent>
        <SummaryCard
          tile={<LibraryTile icon={library.icon} />}
          title={library.name}
          subtitle={`${formatCount(rowCount, 'row')} · ${formatCount(columnLabels.length, 'column')}`}
        >
          {columnLabels.length > 0 && (
            <AppText variant="secondary" color="onSurfaceVariant">
              {formatList(columnLabels)}
            </AppText>
          )}
        </SummaryCard>
        <RowGroup title="Entries">
          <RadioRow
            label="Whole library"
            description={formatEntryCount(recordCount)}
            isChecked={!scope}
            onPress={() => setUsesFilter(false)}
          />
          <RadioRow
            label="Current filter"
            description={
              currentFilter
                ? formatEntryCount(currentFilter.recordCount)
                : 'Search or filter the library first.'
            }
            disabled={!currentFilter}
            isChecked={scope !== null}
            onPress={() => setUsesFilter(true)}
          />
        </RowGroup>
        {secretLabels.length > 0 && (
          <RowGroup>
            <SwitchRow
              label="Include secrets"
              description={formatList(secretLabels)}
              isChecked={includesSecrets}
              onPress={() => setIncludesSecrets(!includesSecrets)}
            />
          </RowGroup>
        )}
        {(includesSecrets || library.lockHash !== null) && (
          <Notice
            tone="warning"
            title="A CSV file has no password"
            message={`Anyone who gets it can read ${includesSecrets ? 'these secrets' : 'these entries'}. Delete it when you’re done.`}
          />
        )}
        {fields.some(isImageField) && (
          <Notice message="A CSV file can’t hold photos. To keep those too, make a backup." />
        )}
      </ScrollContent>
    </Screen>
  );
}
