import { useServiceContext } from '@/contexts/ServicesContext';
import { isSecretField } from '@/domain/fieldTypes';
import { copySecret, copyText } from '@/services/clipboard';
import { showSnackbar } from '@/stores/snackbarStore';
import type { FieldDefinition } from '@/types/field';

import { useAction } from '../useAction';

/** Returns a function that copies a value of `field` and confirms it. */
export function useCopy(field: FieldDefinition): (text: string) => void {
  const context = useServiceContext();
  const action = useAction();
  return (text) =>
    action.run(async () => {
      if (isSecretField(field)) {
        await copySecret(context, text);
        showSnackbar({ text: `${field.label} copied. It’s cleared in a minute if Fieldkeep is open.` });
      } else {
        await copyText(context, text);
        showSnackbar({ text: `${field.label} copied` });
      }
    }, 'That couldn’t be copied. Try again.');
}
