import { type ReactElement, type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LibraryTile } from '@/components/ui/IconTile';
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
import type { CsvExport, ExportScopes } from '@/hooks/csv/useCsvExport';
import { hasPassword } from '@/services/locks/lockSession';
import { formatCount, formatEntryCount, formatList } from '@/utils/phrases';

interface ExportFormProps {
  csvExport: CsvExport;
  scopes: ExportScopes;
  header: ReactNode;
}

const FOOTER_HEIGHT = 2 * SIZES.button + SPACING.xl;

export function ExportForm({ csvExport, scopes, header }: ExportFormProps): ReactElement {
  const { writeAction, isPending, startExport } = csvExport;
  const { recordCount, currentFilter } = scopes;
  const { library, fields } = useLibrary();
  const [usesFilter, setUsesFilter] = useState(false);
  const [includesSecrets, setIncludesSecrets] = useState(false);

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
        {currentFilter && (
          <RowGroup title="Entries">
            <RadioRow
              label="Whole library"
              description={formatEntryCount(recordCount)}
              isChecked={!usesFilter}
              onPress={() => setUsesFilter(false)}
            />
            <RadioRow
              label="Current filter"
              description={formatEntryCount(currentFilter.recordCount)}
              isChecked={usesFilter}
              onPress={() => setUsesFilter(true)}
            />
          </RowGroup>
        )}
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
        {(includesSecrets || hasPassword(library)) && (
          <Notice
            tone="warning"
            title="A CSV file has no password"
            message={`Anyone who gets it can read ${includesSecrets ? 'these secrets' : 'these entries'}. Delete it when you’re done.`}
          />
        )}
        {fields.some(isImageField) && (
          <Notice message="A CSV file can’t hold photos. To keep those too, make a backup." />
        )}
        {!currentFilter && (
          <Notice
            icon="filter-list"
            message="To export only some entries, search or filter the library first."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
