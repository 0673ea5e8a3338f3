import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { isChoiceField } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { buildFilter, createFilterForm } from '@/domain/filterForm';
import { addFilter } from '@/domain/filters';
import { useCountQuery } from '@/hooks/useRecordCount';
import { useViewStateUpdater } from '@/hooks/useViewState';
import type { Field } from '@/types/field';
import type { Filter, RecordCriteria } from '@/types/viewState';
import { formatEntryCount } from '@/utils/phrases';

import { FieldChips } from './FieldChips';
import { FilterConditionInputs } from './FilterConditionInputs';

interface FilterSheetProps {
  criteria: RecordCriteria;
  /** One of `criteria.filters`; absent when adding a filter. */
  editedFilter: Filter | undefined;
  isVisible: boolean;
  onClose: () => void;
}

function getInitialField(fields: readonly Field[], editedFilter: Filter | undefined): Field {
  const field = findField(fields, editedFilter?.fieldId ?? null) ?? fields.find(isChoiceField) ?? fields[0];
  if (!field) throw new Error('Library has no fields: fields.length=0');
  return field;
}

export function FilterSheet({ criteria, editedFilter, isVisible, onClose }: FilterSheetProps): ReactElement {
  const { fields } = useLibrary();
  const updateViewState = useViewStateUpdater();
  const [form, setForm] = useState(() =>
    createFilterForm(getInitialField(fields, editedFilter), editedFilter),
  );
  const filter = buildFilter(form);
  const otherFilters = criteria.filters.filter((other) => other !== editedFilter);
  const newCriteria = {
    searchText: criteria.searchText,
    filters: filter ? addFilter(otherFilters, filter, form.field) : otherFilters,
  };
  const { data: matchCount } = useCountQuery(newCriteria, {
    isEnabled: isVisible && filter !== null,
    keepsPreviousData: true,
  });

  const applyFilters = (filters: Filter[]): void => {
    updateViewState({ filters });
    onClose();
  };

  const footer = (
    <View style={styles.footer}>
      {editedFilter && (
        <Button label="Remove" variant="secondary" onPress={() => applyFilters(otherFilters)} />
      )}
      <Button
        label={filter && matchCount !== undefined ? `Show ${formatEntryCount(matchCount)}` : 'Show entries'}
        isDisabled={filter === null}
        onPress={() => applyFilters(newCriteria.filters)}
        style={styles.mainButton}
      />
    </View>
  );

  return (
    <BottomSheet title="Filter" isVisible={isVisible} onClose={onClose} footer={footer}>
      <FieldChips
        fields={fields}
        selectedField={form.field}
        onChange={(field) => field.id !== form.field.id && setForm(createFilterForm(field))}
      />
      <FilterConditionInputs form={form} onChange={setForm} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.md },
  mainButton: { flex: 1 },
});
