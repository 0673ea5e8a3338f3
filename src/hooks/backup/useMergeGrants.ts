import { useEffect, useEffectEvent, useState } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { UNLOCK_DURATION_MS } from '@/domain/lockState';
import type { InspectedBackup } from '@/services/backup/inspectBackup';
import { type MergeSummary, previewMerge } from '@/services/backup/merge';
import { grantMerge, type MergeGrant, type PasswordRequest } from '@/services/backup/mergePasswords';
import { getPhaseControl } from '@/services/task';

import { type Action, useAction } from '../useAction';

const DECRYPTION_PROGRESS_SHARE = 0.8;

interface GrantedPreview {
  grants: MergeGrant[];
  mergePreview: MergeSummary;
}

export interface MergeGrants extends GrantedPreview {
  action: Action;
  /** Includes the library of a request whose passwords have all been verified. */
  addGrant: (request: PasswordRequest) => void;
}

/** The protected libraries that a merge includes. Like an unlock, a grant ends in the background or with time. */
export function useMergeGrants({ backup, mergePreview }: InspectedBackup): MergeGrants {
  const context = useServiceContext();
  const action = useAction();
  const [grantedPreview, setGrantedPreview] = useState<GrantedPreview | null>(null);
  const hasGrants = grantedPreview !== null;

  const revokeGrants = useEffectEvent(() => {
    action.cancel();
    setGrantedPreview(null);
  });

  useEffect(
    () =>
      context.platform.appState.subscribe((status) => {
        if (status === 'background') revokeGrants();
      }),
    [context],
  );

  useEffect(() => {
    if (hasGrants) return context.platform.clock.startTimer(() => revokeGrants(), UNLOCK_DURATION_MS);
  }, [context, hasGrants]);

  const addGrant = (request: PasswordRequest): void =>
    action.run(async (control) => {
      const grant = await grantMerge(
        context,
        request,
        getPhaseControl(control, 0, DECRYPTION_PROGRESS_SHARE),
      );
      const grants = [...(grantedPreview?.grants ?? []), grant];
      const previewControl = getPhaseControl(control, DECRYPTION_PROGRESS_SHARE, 1);
      setGrantedPreview({
        grants,
        mergePreview: await previewMerge(context, backup, grants, previewControl),
      });
    }, 'That library couldn’t be opened. Nothing has been changed, so try again.');

  return { ...(grantedPreview ?? { grants: [], mergePreview }), action, addGrant };
}
