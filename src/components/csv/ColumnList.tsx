import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { MAX_FIELD_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import type { PlannedColumn } from '@/domain/csv/importPlan';
import { type ColumnSetting, keepFirstColumns, updateColumnSetting } from '@/domain/csv/importSettings';
import type { CsvColumn } from '@/domain/csv/table';
import type { Field } from '@/types/field';
import { formatCount } from '@/utils/phrases';

import { ColumnRow } from './ColumnRow';
import { ColumnTargetSheet } from './ColumnTargetSheet';

interface ColumnListProps {
  settings: ColumnSetting[];
  plannedColumns: readonly PlannedColumn[];
  /** Null for a new library. */
  fields: readonly Field[] | null;
  onChange: (settings: ColumnSetting[]) => void;
}

/** More empty columns than this are folded into one row. */
const MAX_LISTED_EMPTY_COUNT = 3;

export function ColumnList({ settings, plannedColumns, fields, onChange }: ColumnListProps): ReactElement {
  const [editedColumn, setEditedColumn] = useState<CsvColumn | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [areEmptyColumnsShown, setAreEmptyColumnsShown] = useState(false);
  const editedSetting = settings.find(({ column }) => column === editedColumn);
  const includedCount = settings.filter(({ isIncluded }) => isIncluded).length;
  const usedSettings = settings.filter(({ column, isIncluded }) => isIncluded || column.filledCount > 0);
  const emptyCount = settings.length - usedSettings.length;
  const isFolded = !areEmptyColumnsShown && emptyCount > MAX_LISTED_EMPTY_COUNT;

  const openSheet = (column: CsvColumn): void => {
    setEditedColumn(column);
    setIsSheetVisible(true);
  };
  const toggleColumn = ({ column, field, isIncluded }: ColumnSetting): void => {
    if (fields && !field) openSheet(column);
    else onChange(updateColumnSetting(settings, column, { isIncluded: !isIncluded }));
  };

  return (
    <>
      {includedCount > MAX_FIELD_COUNT && (
        <Notice
          tone="warning"
          title={`${includedCount} columns are ticked`}
          message={`A library holds up to ${MAX_FIELD_COUNT} fields. Choose which to keep.`}
        >
          <Button
            label={`Keep the first ${MAX_FIELD_COUNT}`}
            variant="text"
            isCompact
            onPress={() => onChange(keepFirstColumns(settings))}
            style={styles.noticeButton}
          />
        </Notice>
      )}
      <RowGroup title="Columns">
        {(isFolded ? usedSettings : settings).map((setting) => (
          <ColumnRow
            key={setting.column.index}
            setting={setting}
            plannedColumn={plannedColumns.find(({ column }) => column === setting.column)}
            isNewField={fields === null}
            onToggle={() => toggleColumn(setting)}
            onTargetPress={() => openSheet(setting.column)}
            onAnswer={(convention) => onChange(updateColumnSetting(settings, setting.column, { convention }))}
          />
        ))}
        {isFolded && (
          <Row
            icon="unfold-more"
            label={`Show ${formatCount(emptyCount, 'empty column')}`}
            onPress={() => setAreEmptyColumnsShown(true)}
          />
        )}
      </RowGroup>
      {editedSetting && (
        <ColumnTargetSheet
          setting={editedSetting}
          settings={settings}
          fields={fields}
          isVisible={isSheetVisible}
          onChange={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noticeButton: { alignSelf: 'flex-start', marginStart: -SPACING.sm, marginBottom: -SPACING.sm },
});
