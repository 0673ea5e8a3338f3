import { useState } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import type { ImportSettings } from '@/domain/csv/importSettings';
import { getUserMessage, TaskCancelledError } from '@/domain/errors';
import { changeHeaderRow, createImportPreview, type ImportPreview } from '@/services/csv/importPreview';
import { runSystemDialog } from '@/services/locks/autoLock';

import { type Action, useAction } from '../useAction';

export interface CsvImport {
  /** Null until a file has been read. */
  preview: ImportPreview | null;
  /** Why the last file was refused. */
  refusalMessage: string | null;
  /** True once the user has changed a default choice. */
  hasChanges: boolean;
  readAction: Action;
  pickFile: () => void;
  chooseHeaderRow: (headerRowIndex: number | null) => void;
  updateSettings: (changes: Partial<ImportSettings>) => void;
}

const UNREADABLE_MESSAGE = 'It couldn’t be read. If it is in cloud storage, download it to this phone first.';

/** Holds a picked file and the choices about it. `libraryId` is null for a new library. Unmounting forgets the file. */
export function useCsvImport(libraryId: string | null): CsvImport {
  const context = useServiceContext();
  const readAction = useAction();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const [hasChanges, setHasChanges] = useState(false);

  const pickFile = (): void =>
    readAction.run(async (control) => {
      const document = await runSystemDialog(context, () => context.platform.documentPicker.pickDocument());
      if (!document) return;
      try {
        setPreview(await createImportPreview(context, document, libraryId, control));
        setRefusalMessage(null);
      } catch (error) {
        if (error instanceof TaskCancelledError) throw error;
        setPreview(null);
        setRefusalMessage(getUserMessage(error, UNREADABLE_MESSAGE));
      }
      setHasChanges(false);
    }, 'The file picker couldn’t be opened. Try again.');

  const chooseHeaderRow = (headerRowIndex: number | null): void => {
    if (!preview || headerRowIndex === preview.headerRowIndex) return;
    readAction.run(async (control) => {
      setPreview(await changeHeaderRow(context, preview, headerRowIndex, control));
      setHasChanges(true);
    }, 'That row couldn’t be used as the header.');
  };

  const updateSettings = (changes: Partial<ImportSettings>): void => {
    setPreview((current) => current && { ...current, settings: { ...current.settings, ...changes } });
    setHasChanges(true);
  };

  return { preview, refusalMessage, hasChanges, readAction, pickFile, chooseHeaderRow, updateSettings };
}
