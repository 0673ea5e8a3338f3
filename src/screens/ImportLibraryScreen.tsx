import { type ReactElement, useState } from 'react';

import { ImportView } from '@/components/csv/ImportView';
import { TextField } from '@/components/ui/TextField';
import { useServiceContext } from '@/contexts/ServicesContext';
import { suggestLibraryName } from '@/domain/csv/fileNames';
import type { ImportPlan } from '@/domain/csv/importPlan';
import { getLibraryNameError } from '@/domain/libraryValidation';
import { useCsvImport } from '@/hooks/csv/useCsvImport';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { openCreatedLibrary } from '@/navigation/openCreatedLibrary';
import type { ScreenProps } from '@/navigation/routes';
import { importLibrary } from '@/services/csv/importRecords';
import { showSnackbar } from '@/stores/snackbarStore';
import { formatEntryCount } from '@/utils/phrases';

export function ImportLibraryScreen({ navigation }: ScreenProps<'ImportLibrary'>): ReactElement {
  const context = useServiceContext();
  const csvImport = useCsvImport(null);
  const importAction = useAction();
  const [typedName, setTypedName] = useState<string | null>(null);
  const { allowLeaving, discardDialog } = useDiscardGuard(csvImport.hasChanges || typedName !== null);
  const name = typedName ?? suggestLibraryName(csvImport.preview?.file.name ?? '');

  const startImport = (plan: ImportPlan): void =>
    importAction.run(async (control) => {
      const schema = await importLibrary(context, name, plan, control);
      allowLeaving();
      if (navigation.isFocused()) openCreatedLibrary(navigation, schema);
      showSnackbar({ text: `${formatEntryCount(plan.rowIndexes.length)} imported` });
    }, 'The import failed, so nothing was added. Try again.');

  return (
    <>
      <ImportView
        csvImport={csvImport}
        fields={null}
        introduction="Choose a CSV file from a spreadsheet or another app. Its columns become fields, and you check them first."
        nameInput={
          <TextField
            label="Library name"
            value={name}
            error={getLibraryNameError(name)}
            enterKeyHint="done"
            onChangeText={setTypedName}
          />
        }
        importAction={importAction}
        onImport={startImport}
      />
      {discardDialog}
    </>
  );
}
