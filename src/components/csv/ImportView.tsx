import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { Screen } from '@/components/ui/Screen';
import type { ImportPlan } from '@/domain/csv/importPlan';
import type { CsvImport } from '@/hooks/csv/useCsvImport';
import type { Action } from '@/hooks/useAction';
import type { Field } from '@/types/field';

import { ImportPreviewView } from './ImportPreviewView';

interface ImportViewProps {
  csvImport: CsvImport;
  /** The fields of the library that receives the rows; null for a new library. */
  fields: readonly Field[] | null;
  /** Explains the import before a file is chosen. */
  introduction: string;
  /** Placed between the file and its columns. */
  nameInput?: ReactNode;
  importAction: Action;
  onImport: (plan: ImportPlan) => void;
}

/** The screen of both kinds of import, from choosing a file to the progress of writing it. */
export function ImportView({ introduction, importAction, ...previewProps }: ImportViewProps): ReactElement {
  const { preview, refusalMessage, readAction, pickFile } = previewProps.csvImport;
  const header = <Header title="Import" />;
  const overlay = (
    <>
      <ProgressOverlay title="Reading the file" action={readAction} />
      <ProgressOverlay title="Importing" action={importAction} />
    </>
  );

  if (preview) {
    return (
      <ImportPreviewView
        {...previewProps}
        preview={preview}
        isImporting={importAction.isPending}
        header={header}
        overlay={overlay}
      />
    );
  }
  return (
    <Screen header={header} overlay={overlay}>
      {refusalMessage === null ? (
        <EmptyState
          icon={{ name: 'table-chart', hue: 'green' }}
          sideIcons={[
            { name: 'event', hue: 'orange' },
            { name: 'show-chart', hue: 'blue' },
          ]}
          title="Bring in a spreadsheet"
          message={introduction}
        >
          <Button label="Choose a file" icon="folder-open" isBusy={readAction.isPending} onPress={pickFile} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={{ name: 'error-outline', hue: 'orange' }}
          title="This file can’t be imported"
          message={refusalMessage}
        >
          <Button
            label="Choose another file"
            icon="folder-open"
            isBusy={readAction.isPending}
            onPress={pickFile}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
