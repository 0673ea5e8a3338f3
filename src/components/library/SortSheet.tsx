import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RadioRow } from '@/components/ui/SelectionRows';
import { SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { FIELD_TYPE_DEFINITIONS, isSecretField } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { getDirectionLabels } from '@/domain/filterText';
import { getDefaultDirection } from '@/domain/viewState';
import { useViewState, useViewStateUpdater } from '@/hooks/useViewState';
import type { Field } from '@/types/field';

interface SortSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

interface SortFieldRowProps {
  field: Field;
  isChecked: boolean;
}

/** Memoized, like the sheet, since the sorted list waits for the sheet to render. */
const SortFieldRow = memo(function SortFieldRow({ field, isChecked }: SortFieldRowProps): ReactElement {
  const updateViewState = useViewStateUpdater();
  return (
    <RadioRow
      label={field.label}
      icon={FIELD_TYPE_DEFINITIONS[field.type].icon}
      isChecked={isChecked}
      onPress={() =>
        !isChecked && updateViewState({ sortFieldId: field.id, sortDir: getDefaultDirection(field) })
      }
    />
  );
});

export const SortSheet = memo(function SortSheet({ isVisible, onClose }: SortSheetProps): ReactElement {
  const { fields } = useLibrary();
  const { viewState, updateViewState } = useViewState();
  const sortField = findField(fields, viewState?.sortFieldId ?? null);

  const footer = (
    <View style={styles.footer}>
      {sortField && !isSecretField(sortField) && (
        <SegmentedControl
          label="Direction"
          options={(['asc', 'desc'] as const).map((value) => ({
            value,
            label: getDirectionLabels(sortField)[value],
          }))}
          value={viewState?.sortDir ?? null}
          onChange={(sortDir) => updateViewState({ sortDir })}
        />
      )}
      <Button label="Done" onPress={onClose} />
    </View>
  );

  return (
    <BottomSheet title="Sort by" isVisible={isVisible} onClose={onClose} footer={footer}>
      <RowGroup>
        <RadioRow
          label="Newest first"
          icon="history"
          isChecked={!sortField}
          onPress={() => updateViewState({ sortFieldId: null })}
        />
        {fields.map((field) => (
          <SortFieldRow key={field.id} field={field} isChecked={field === sortField} />
        ))}
      </RowGroup>
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingTop: SPACING.xs },
});
