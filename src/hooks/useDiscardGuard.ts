import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';

import { useConfirmation } from './useConfirmation';

export interface DiscardGuard {
  /** Lets the next navigation leave without the question; call it after a save. */
  allowLeaving: () => void;
  discardDialog: ReactElement | null;
}

/** Asks before a changed form is left by the header, a gesture or Android's back button. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) return navigation.dispatch(data.action);
    void requestConfirmation({
      title: 'Discard changes?',
      message: 'What you changed here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    discardDialog: confirmationDialog,
  };
}
