import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ReorderSheet } from '@/components/reorder/ReorderSheet';
import { LibraryTile } from '@/components/ui/IconTile';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { useServiceContext } from '@/contexts/ServicesContext';
import { getLibraryNameError } from '@/domain/libraryValidation';
import { useAction } from '@/hooks/useAction';
import { useLibraryDeletion } from '@/hooks/useLibraryDeletion';
import { renameLibrary, reorderLibraries } from '@/services/libraries';
import { hasPassword, lockLibrary } from '@/services/locks/lockSession';
import { showSnackbar } from '@/stores/snackbarStore';
import type { LibrarySummary } from '@/types/library';
import { moveItem } from '@/utils/moveItem';

interface LibraryMenuProps {
  summaries: readonly LibrarySummary[];
  libraryId: string | null;
  isVisible: boolean;
  onClose: () => void;
}

/** The long-press menu of a library card, with the dialogs that it opens. */
export function LibraryMenu({ summaries, libraryId, ...sheetProps }: LibraryMenuProps): ReactElement | null {
  const context = useServiceContext();
  const navigation = useNavigation();
  const action = useAction();
  const { requestDeletion, deletionDialog } = useLibraryDeletion();
  const [dialog, setDialog] = useState<'rename' | 'reorder' | null>(null);
  const index = summaries.findIndex(({ library }) => library.id === libraryId);
  const summary = summaries[index];
  if (!summary) return null;
  const { library, recordCount } = summary;

  const saveName = (name: string | null): void => {
    setDialog(null);
    if (name === null || name === library.name) return;
    action.run(async () => {
      await renameLibrary(context, library.id, name);
      showSnackbar({ text: 'Library renamed' });
    }, 'The library couldn’t be renamed. Try again.');
  };

  const saveOrder = (orderedSummaries: LibrarySummary[] | null): void => {
    setDialog(null);
    if (!orderedSummaries) return;
    const libraryIds = orderedSummaries.map((other) => other.library.id);
    action.run(() => reorderLibraries(context, libraryIds), 'The new order couldn’t be saved. Try again.');
  };

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={library.name}
        items={[
          hasPassword(library) &&
            recordCount !== null && {
              label: 'Lock now',
              icon: 'lock-outline',
              onSelect: () => lockLibrary(context, library.id),
            },
          { label: 'Rename', icon: 'edit', onSelect: () => setDialog('rename') },
          {
            label: 'Duplicate',
            icon: 'content-copy',
            onSelect: () => navigation.navigate('DuplicateLibrary', { libraryId: library.id }),
          },
          summaries.length > 1 && {
            label: 'Reorder',
            icon: 'swap-vert',
            onSelect: () => setDialog('reorder'),
          },
          index > 0 && {
            label: 'Move to top',
            icon: 'vertical-align-top',
            onSelect: () => saveOrder(moveItem(summaries, index, 0)),
          },
          {
            label: 'Delete',
            icon: 'delete-outline',
            isDestructive: true,
            onSelect: () => requestDeletion(summary),
          },
        ]}
      />
      {dialog === 'rename' && (
        <TextPromptDialog
          title="Rename library"
          label="Library name"
          confirmLabel="Rename"
          initialText={library.name}
          getError={getLibraryNameError}
          onResult={saveName}
        />
      )}
      {dialog === 'reorder' && (
        <ReorderSheet
          title="Reorder libraries"
          items={summaries}
          anchorIndex={index}
          getKey={(item) => item.library.id}
          getLabel={(item) => item.library.name}
          renderLeading={(item) => <LibraryTile icon={item.library.icon} size={34} />}
          onResult={saveOrder}
        />
      )}
      {deletionDialog}
    </>
  );
}
