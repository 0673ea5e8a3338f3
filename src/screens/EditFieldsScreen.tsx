import type { ReactElement } from 'react';

import { buildChangeConfirmation } from '@/components/fieldEditor/buildChangeConfirmation';
import { FieldEditor } from '@/components/fieldEditor/FieldEditor';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { type FieldChangePreview, needsConfirmation } from '@/domain/fieldImpact';
import { toLibraryForm } from '@/domain/libraryForm';
import { useLibraryForm } from '@/hooks/fieldEditor/useLibraryForm';
import { useAction } from '@/hooks/useAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { ScreenProps } from '@/navigation/routes';
import { applyFieldChanges, previewFieldChanges } from '@/services/fieldChanges';
import { showSnackbar } from '@/stores/snackbarStore';

const FAILURE_MESSAGE = 'The fields couldn’t be saved, so nothing has changed. Try again.';

export function EditFieldsScreen({ navigation, route }: ScreenProps<'EditFields'>): ReactElement {
  const { libraryId } = route.params;
  const context = useServiceContext();
  const schema = useLibrary();
  const form = useLibraryForm(() => toLibraryForm(schema));
  const previewAction = useAction();
  const applyAction = useAction();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  const closeEditor = (): void => {
    form.finishEditing();
    if (navigation.isFocused()) navigation.goBack();
  };

  const confirmAndApply = (preview: FieldChangePreview): void =>
    applyAction.run(async (control) => {
      if (needsConfirmation(preview) && !(await requestConfirmation(buildChangeConfirmation(preview))))
        return;
      await applyFieldChanges(context, libraryId, form.values, control);
      closeEditor();
      showSnackbar({ text: 'Fields saved' });
    }, FAILURE_MESSAGE);

  const saveChanges = (): void => {
    if (!form.hasChanges) return closeEditor();
    previewAction.run(async (control) => {
      confirmAndApply(await previewFieldChanges(context, libraryId, form.values, control));
    }, FAILURE_MESSAGE);
  };

  return (
    <FieldEditor
      form={form}
      storedFields={schema.fields}
      isSaving={confirmationDialog === null && (previewAction.isPending || applyAction.isPending)}
      onSave={saveChanges}
      overlay={
        <>
          <ProgressOverlay title="Checking entries" action={previewAction} />
          <ProgressOverlay title="Updating entries" action={applyAction} />
          {confirmationDialog}
        </>
      }
    />
  );
}
