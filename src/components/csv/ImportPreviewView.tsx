import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { ImportPlan } from '@/domain/csv/importPlan';
import type { CsvImport } from '@/hooks/csv/useCsvImport';
import { useImportPlan } from '@/hooks/csv/useImportPlan';
import type { ImportPreview } from '@/services/csv/importPreview';
import type { Field } from '@/types/field';
import { formatCount } from '@/utils/phrases';

import { ColumnList } from './ColumnList';
import { HeaderRowPicker } from './HeaderRowPicker';
import { ImportFooter } from './ImportFooter';

interface ImportPreviewViewProps {
  csvImport: CsvImport;
  preview: ImportPreview;
  /** Null for a new library. */
  fields: readonly Field[] | null;
  header: ReactNode;
  overlay: ReactNode;
  nameInput?: ReactNode;
  isImporting: boolean;
  onImport: (plan: ImportPlan) => void;
}

export function ImportPreviewView(props: ImportPreviewViewProps): ReactElement {
  const { csvImport, preview, fields, header, overlay, nameInput, isImporting, onImport } = props;
  const { file, table, settings } = preview;
  const { updateSettings } = csvImport;
  const planState = useImportPlan(preview);
  const duplicateCount = planState.plan?.duplicateCount ?? 0;

  return (
    <Screen
      header={header}
      overlay={overlay}
      footer={
        <ImportFooter
          planState={planState}
          settings={settings}
          isImporting={isImporting}
          onSettingsChange={updateSettings}
          onImport={onImport}
        />
      }
    >
      <ScrollContent>
        <SummaryCard
          tile={<IconTile name="table-chart" hue="green" />}
          title={file.name}
          subtitle={`${formatCount(table.rows.length, 'row')} · ${formatCount(table.columns.length, 'column')}`}
          trailing={
            <IconButton
              icon="folder-open"
              label="Choose another file"
              variant="muted"
              onPress={csvImport.pickFile}
            />
          }
        />
        {nameInput}
        {duplicateCount > 0 && (
          <RowGroup>
            <SwitchRow
              label="Skip duplicates"
              description={`${formatCount(duplicateCount, 'row is', 'rows are')} already in this library.`}
              isChecked={settings.skipsDuplicates}
              onPress={() => updateSettings({ skipsDuplicates: !settings.skipsDuplicates })}
            />
          </RowGroup>
        )}
        <ColumnList
          settings={settings.columns}
          plannedColumns={planState.plan?.columns ?? []}
          fields={fields}
          onChange={(columns) => updateSettings({ columns })}
        />
        <HeaderRowPicker preview={preview} onChange={csvImport.chooseHeaderRow} />
      </ScrollContent>
    </Screen>
  );
}
