import type { ReactElement } from 'react';

import { ImportView } from '@/components/csv/ImportView';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import type { ImportPlan } from '@/domain/csv/importPlan';
import { useCsvImport } from '@/hooks/csv/useCsvImport';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/routes';
import { importRecords } from '@/services/csv/importRecords';
import { showSnackbar } from '@/stores/snackbarStore';
import { formatEntryCount } from '@/utils/phrases';

export function ImportRecordsScreen({ navigation }: ScreenProps<'ImportRecords'>): ReactElement {
  const context = useServiceContext();
  const { library, fields } = useLibrary();
  const csvImport = useCsvImport(library.id);
  const importAction = useAction();
  const { allowLeaving, discardDialog } = useDiscardGuard(csvImport.hasChanges);

  const startImport = (plan: ImportPlan): void =>
    importAction.run(async (control) => {
      await importRecords(context, library.id, plan, control);
      allowLeaving();
      if (navigation.isFocused()) navigation.popTo('Library', { libraryId: library.id });
      showSnackbar({ text: `${formatEntryCount(plan.rowIndexes.length)} imported` });
    }, 'The import failed, so nothing was added. Try again.');

  return (
    <>
      <ImportView
        csvImport={csvImport}
        fields={fields}
        introduction={`Choose a CSV file to add its rows to ${library.name}. Columns are matched to fields by name, and you check them first.`}
        importAction={importAction}
        onImport={startImport}
      />
      {discardDialog}
    </>
  );
}
