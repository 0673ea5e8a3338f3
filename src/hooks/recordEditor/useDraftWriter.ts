import { useEffect, useRef, useState } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { getUserMessage } from '@/domain/errors';
import type { EditorDraft } from '@/domain/recordDraft';
import { createDraftWriter, type DraftWriter } from '@/services/draftWriter';
import { showSnackbar } from '@/stores/snackbarStore';

function showDraftError(error: unknown): void {
  showSnackbar({ text: getUserMessage(error, 'Your changes couldn’t be stored. Try again.'), tone: 'error' });
}

/** Stores the draft soon after `buildDraft` changes, and at once on background and on unmount. */
export function useDraftWriter(buildDraft: () => EditorDraft): DraftWriter {
  const context = useServiceContext();
  const [writer] = useState(() => createDraftWriter(context, showDraftError));
  const initialBuilderRef = useRef(buildDraft);

  useEffect(() => {
    if (buildDraft !== initialBuilderRef.current) writer.schedule(buildDraft);
  }, [writer, buildDraft]);

  useEffect(() => {
    const unsubscribe = context.platform.appState.subscribe(writer.flush);
    return () => {
      unsubscribe();
      writer.flush();
    };
  }, [context, writer]);

  return writer;
}
