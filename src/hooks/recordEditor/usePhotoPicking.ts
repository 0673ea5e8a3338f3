import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { PhotoEditing, PhotoTarget } from '@/contexts/PhotoEditingContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { pickDraftPhotos } from '@/services/draftPhotos';
import { showSnackbar } from '@/stores/snackbarStore';
import { formatCount } from '@/utils/phrases';

import { useAction } from '../useAction';
import { useEditorSourceReload } from './useEditorSource';
import type { RecordForm } from './useRecordForm';

/** The result keeps its identity across keystrokes, so that they do not render the image inputs. */
export function usePhotoPicking({ buildDraft, photoUris }: RecordForm): PhotoEditing {
  const context = useServiceContext();
  const action = useAction();
  const reloadSource = useEditorSourceReload();
  const [lastTarget, setLastTarget] = useState<PhotoTarget | null>(null);
  const [deniedTarget, setDeniedTarget] = useState<PhotoTarget | null>(null);

  const startPicking = (target: PhotoTarget): void =>
    action.run(async () => {
      Keyboard.dismiss();
      setLastTarget(target);
      const request = { ...target, draft: buildDraft(), onPhotoAdded: reloadSource };
      const { isDenied, skippedCount } = await pickDraftPhotos(context, request);
      setDeniedTarget(isDenied ? target : null);
      if (skippedCount > 0) {
        showSnackbar({ text: `${formatCount(skippedCount, 'photo')} couldn’t be added.`, tone: 'error' });
      }
    }, 'The photo couldn’t be added. Try again.');

  const startPickingRef = useRef(startPicking);
  useEffect(() => {
    startPickingRef.current = startPicking;
  });
  const pickPhotos = useCallback((target: PhotoTarget) => startPickingRef.current(target), []);

  const activeTarget = action.isPending ? lastTarget : null;
  return useMemo(
    () => ({ photoUris, activeTarget, deniedTarget, pickPhotos }),
    [photoUris, activeTarget, deniedTarget, pickPhotos],
  );
}
