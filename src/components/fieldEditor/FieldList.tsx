import { type ComponentProps, createContext, type ReactElement, use } from 'react';

import { SortableList } from '@/components/reorder/SortableList';
import { findField } from '@/domain/fieldValues';
import type { LibraryFormErrors } from '@/hooks/fieldEditor/useLibraryForm';
import type { Field } from '@/types/field';
import type { EditedField } from '@/types/libraryForm';

import { FieldCard, type FieldCardProps } from './FieldCard';

interface FieldListProps extends Pick<
  FieldCardProps,
  'actions' | 'labelInputRef' | 'onExpand' | 'onHeaderLayout'
> {
  fields: readonly EditedField[];
  storedFields: readonly Field[];
  fieldErrors: LibraryFormErrors['fieldErrors'];
  expandedFieldId: string | null;
  scrollRef: ComponentProps<typeof SortableList>['scrollableRef'];
}

// The sortable list passes new data to its rows one render late, which would move the caret of a controlled
// input. So it receives only the ids, and each row reads its field from this context.
const FieldListContext = createContext<Omit<FieldListProps, 'scrollRef'> | null>(null);

function FieldRow({ fieldId }: { fieldId: string }): ReactElement | null {
  const list = use(FieldListContext);
  const field = list?.fields.find(({ id }) => id === fieldId);
  if (!list || !field) return null;
  const { fields, storedFields, fieldErrors, expandedFieldId, ...cardProps } = list;
  return (
    <FieldCard
      {...cardProps}
      {...fieldErrors[fieldId]}
      field={field}
      storedField={findField(storedFields, fieldId)}
      index={fields.indexOf(field)}
      fieldCount={fields.length}
      isExpanded={fieldId === expandedFieldId}
    />
  );
}

function renderFieldRow({ item }: { item: string }): ReactElement {
  return <FieldRow fieldId={item} />;
}

export function FieldList({ scrollRef, ...list }: FieldListProps): ReactElement {
  return (
    <FieldListContext value={list}>
      <SortableList
        data={list.fields.map((field) => field.id)}
        renderItem={renderFieldRow}
        scrollableRef={scrollRef}
        onMove={list.actions.moveField}
      />
    </FieldListContext>
  );
}
