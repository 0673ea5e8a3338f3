import { useEffect, useRef } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import { isSecretField } from '@/domain/fieldTypes';
import { copySecret, copyText } from '@/services/clipboard';
import { hideSnackbar, showSnackbar, type SnackbarMessage, useSnackbarStore } from '@/stores/snackbarStore';
import type { FieldDefinition } from '@/types/field';

import { useAction } from '../useAction';

const EXPIRY_TEXT = 'The clipboard clears in a minute if Fieldkeep is open.';

/** Returns a function that copies a value of `field` and confirms it. */
export function useCopy(field: FieldDefinition): (text: string) => void {
  const context = useServiceContext();
  const action = useAction();
  const messageRef = useRef<SnackbarMessage | null>(null);

  // The confirmation names the field, so it must not outlive a relock.
  useEffect(
    () => () => {
      if (useSnackbarStore.getState().message === messageRef.current) hideSnackbar();
    },
    [],
  );

  return (text) =>
    action.run(async () => {
      const isSecret = isSecretField(field);
      await (isSecret ? copySecret(context, text) : copyText(context, text));
      messageRef.current = {
        text: isSecret ? `${field.label} copied. ${EXPIRY_TEXT}` : `${field.label} copied`,
      };
      showSnackbar(messageRef.current);
    }, 'That couldn’t be copied. Try again.');
}
