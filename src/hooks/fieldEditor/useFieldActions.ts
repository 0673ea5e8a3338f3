import { useEffect, useMemo } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { getUserMessage } from '@/domain/errors';
import { isChoiceField } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { applyOptionSuggestions, BLANK_FIELD, toEditedField } from '@/domain/libraryForm';
import { canSuggestOptions } from '@/domain/optionSuggestions';
import { generateFieldId } from '@/services/context';
import { listOptionSuggestions } from '@/services/fieldChanges';
import { hideSnackbar, showSnackbar, useSnackbarStore } from '@/stores/snackbarStore';
import type { Field, FieldType } from '@/types/field';
import type { EditedField } from '@/types/libraryForm';
import { moveItem } from '@/utils/moveItem';

import type { LibraryFormState } from './useLibraryForm';

export interface FieldActions {
  /** Appends a blank field, and returns its id. */
  addField: () => string;
  updateField: (fieldId: string, changes: Partial<EditedField>) => void;
  /** A stored field that becomes a choice gets its distinct values as options. */
  changeFieldType: (fieldId: string, type: FieldType) => void;
  moveField: (fromIndex: number, toIndex: number) => void;
  /** Offers Undo, which inserts `field` at `index` again. */
  removeField: (field: EditedField, index: number) => void;
}

const REMOVAL_TEXT = 'Field removed';

function hideRemovalSnackbar(): void {
  if (useSnackbarStore.getState().message?.text === REMOVAL_TEXT) hideSnackbar();
}

/** Returns the edits of the field list. The result is stable, so that a keystroke renders one field. */
export function useFieldActions(
  updateValues: LibraryFormState['updateValues'],
  storedFields: readonly Field[],
): FieldActions {
  const context = useServiceContext();
  // Undo changes the form's state, so it must not outlive the editor.
  useEffect(() => hideRemovalSnackbar, []);

  return useMemo(() => {
    function updateFields(update: (fields: EditedField[]) => EditedField[]): void {
      updateValues((values) => ({ ...values, fields: update(values.fields) }));
    }

    function replaceField(fieldId: string, update: (field: EditedField) => EditedField): void {
      updateFields((fields) => fields.map((field) => (field.id === fieldId ? update(field) : field)));
    }

    function restoreField(field: EditedField, index: number): void {
      updateFields((fields) => {
        // After a double tap on Undo, `fields` already contains the field.
        const otherFields = fields.filter(({ id }) => id !== field.id);
        return [...otherFields.slice(0, index), field, ...otherFields.slice(index)];
      });
    }

    async function prefillOptions({ libraryId, id }: Field, type: FieldType): Promise<void> {
      try {
        const names = await listOptionSuggestions(context, libraryId, id, type);
        // The type may have changed again while the values were loading.
        replaceField(id, (field) =>
          field.type === type ? { ...field, options: applyOptionSuggestions(field.options, names) } : field,
        );
      } catch (error) {
        const text = getUserMessage(error, 'The options couldn’t be filled in from your entries.');
        showSnackbar({ text, tone: 'error' });
      }
    }

    return {
      addField() {
        const field = toEditedField(generateFieldId(context), BLANK_FIELD);
        updateFields((fields) => [...fields, field]);
        return field.id;
      },
      updateField: (fieldId, changes) => replaceField(fieldId, (field) => ({ ...field, ...changes })),
      changeFieldType(fieldId, type) {
        replaceField(fieldId, (field) => ({ ...field, type }));
        const storedField = findField(storedFields, fieldId);
        if (storedField && canSuggestOptions(storedField) && isChoiceField({ type })) {
          void prefillOptions(storedField, type);
        }
      },
      moveField: (fromIndex, toIndex) => updateFields((fields) => moveItem(fields, fromIndex, toIndex)),
      removeField(field, index) {
        updateFields((fields) => fields.filter(({ id }) => id !== field.id));
        showSnackbar({
          text: REMOVAL_TEXT,
          action: { label: 'Undo', onPress: () => restoreField(field, index) },
        });
      },
    };
  }, [context, storedFields, updateValues]);
}
