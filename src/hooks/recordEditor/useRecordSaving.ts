import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { generateId, type ServiceContext } from '@/services/context';
import type { DraftWriter } from '@/services/draftWriter';
import { isRecordMatching } from '@/services/recordQueries';
import { saveRecord } from '@/services/records';
import { getViewState } from '@/services/viewStates';
import { getLibraryScreenState } from '@/stores/libraryScreenStore';
import { showSnackbar } from '@/stores/snackbarStore';
import type { Field } from '@/types/field';

import { useAction } from '../useAction';
import type { RecordForm } from './useRecordForm';

export interface RecordSaving {
  isSaving: boolean;
  /** Validates and saves the form, then calls `onSaved`. A form is saved at most once. */
  saveForm: (onSaved: () => void) => void;
}

async function isRecordHidden(
  context: ServiceContext,
  libraryId: string,
  recordId: string,
): Promise<boolean> {
  const { filters } = await getViewState(context, libraryId);
  const { searchText } = getLibraryScreenState(libraryId);
  return !(await isRecordMatching(context, libraryId, recordId, { filters, searchText }));
}

async function announceSave(context: ServiceContext, libraryId: string, recordId: string): Promise<void> {
  // The record is saved even when this read fails, for example after a relock.
  const isHidden = await isRecordHidden(context, libraryId, recordId).catch(() => false);
  showSnackbar(
    isHidden
      ? { text: 'Entry saved. Your search or filters hide it from the list.', tone: 'info' }
      : { text: 'Entry saved' },
  );
}

export function useRecordSaving(
  form: RecordForm,
  writer: DraftWriter,
  onInvalid: (firstInvalidField: Field) => void,
): RecordSaving {
  const context = useServiceContext();
  const libraryId = useLibrary().library.id;
  const action = useAction();
  const [newRecordId] = useState(() => generateId(context));
  const isSavedRef = useRef(false);

  const saveForm: RecordSaving['saveForm'] = (onSaved) =>
    action.run(async () => {
      // The form stays on screen, and can be tapped, during the closing transition.
      if (isSavedRef.current) return;
      const invalidField = await form.validateInputs();
      if (invalidField) return onInvalid(invalidField);

      Keyboard.dismiss();
      const { recordId, values, newPhotos } = form.buildDraft();
      const id = recordId ?? newRecordId;
      await writer.closeWith(() => saveRecord(context, libraryId, { id, values, newPhotos }));
      isSavedRef.current = true;
      onSaved();
      await announceSave(context, libraryId, id);
    }, 'This entry couldn’t be saved. What you typed is still here, so try again.');

  return { isSaving: action.isPending, saveForm };
}
