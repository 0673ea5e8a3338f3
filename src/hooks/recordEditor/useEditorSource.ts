import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useId, useState } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { type EditorSource, getEditorSource } from '@/services/drafts';

import { getLibraryQueryKey } from '../queryClient';
import { useLibraryQuery } from '../useServiceQuery';

const QUERY_NAME = 'editorSource';

export interface EditorSourceQuery {
  query: UseQueryResult<EditorSource | null>;
  /** Differs for each form, so that none starts from the cached draft of an earlier one. */
  formKey: string;
  startNewForm: () => void;
}

export function useEditorSource(recordId: string | null): EditorSourceQuery {
  const mountId = useId();
  const [formIndex, setFormIndex] = useState(0);
  const formKey = `${mountId}-${formIndex}`;
  const query = useLibraryQuery([QUERY_NAME, recordId, formKey], (context, libraryId) =>
    getEditorSource(context, { libraryId, recordId }),
  );
  return { query, formKey, startNewForm: () => setFormIndex(formIndex + 1) };
}

/** Returns a function that reloads the library's open editor, even one mounted after the caller unmounted. */
export function useEditorSourceReload(): () => Promise<void> {
  const queryClient = useQueryClient();
  const libraryId = useLibrary().library.id;
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: getLibraryQueryKey(libraryId, QUERY_NAME) }),
    [queryClient, libraryId],
  );
}
