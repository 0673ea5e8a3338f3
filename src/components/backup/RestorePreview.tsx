import { type ReactElement, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RadioRow } from '@/components/ui/SelectionRows';
import { useMergeGrants } from '@/hooks/backup/useMergeGrants';
import { type RestoreOutcome, useRestoreCommit } from '@/hooks/backup/useRestoreCommit';
import type { InspectedBackup } from '@/services/backup/inspectBackup';

import { BackupFileCard } from './BackupFileCard';
import { LockedLibraryRows } from './LockedLibraryRows';
import { MergeDetails } from './MergeDetails';
import { CONFIRMATION_WORD, ReplaceDetails } from './ReplaceDetails';

interface RestorePreviewProps {
  inspectedBackup: InspectedBackup;
  onRestored: (outcome: RestoreOutcome) => void;
}

export function RestorePreview({ inspectedBackup, onRestored }: RestorePreviewProps): ReactElement {
  const { backup, replacePreview } = inspectedBackup;
  const { passwordRequests } = inspectedBackup.mergePreview;
  const [mode, setMode] = useState<RestoreOutcome['mode']>('merge');
  const [typedWord, setTypedWord] = useState('');
  const { grants, mergePreview, addGrant, action: grantAction } = useMergeGrants(inspectedBackup);
  const { action, startMerge, startReplace, confirmationDialog } = useRestoreCommit(
    backup,
    grants,
    onRestored,
  );
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // On a small phone, the warning and the confirmation input would otherwise appear below the visible area.
  const revealReplaceDetails = (): void => {
    if (mode === 'replace') scrollRef.current?.scrollToEnd();
  };

  const footer =
    mode === 'merge' ? (
      <Button
        label="Merge backup"
        isBusy={action.isPending}
        isDisabled={grantAction.isPending}
        onPress={() => startMerge(mergePreview)}
      />
    ) : (
      <Button
        label="Replace everything"
        isBusy={action.isPending}
        isDisabled={typedWord.trim() !== CONFIRMATION_WORD}
        onPress={startReplace}
      />
    );

  return (
    <Screen
      header={<Header title="Restore" />}
      footer={footer}
      overlay={
        <>
          <ProgressOverlay title="Opening the library" action={grantAction} />
          <ProgressOverlay title="Restoring" action={action} />
        </>
      }
    >
      <ScrollContent ref={scrollRef} onContentSizeChange={revealReplaceDetails}>
        <BackupFileCard backup={backup} />
        <RowGroup>
          <RadioRow
            label="Merge"
            description="Keep what is here and add the backup. The newer version of each entry wins."
            isChecked={mode === 'merge'}
            onPress={() => setMode('merge')}
          />
          <RadioRow
            label="Replace"
            description="Keep only what is in the backup."
            isChecked={mode === 'replace'}
            onPress={() => setMode('replace')}
          />
        </RowGroup>
        {mode === 'merge' ? (
          <MergeDetails preview={mergePreview}>
            {passwordRequests.length > 0 && (
              <LockedLibraryRows
                requests={passwordRequests}
                skippedIds={mergePreview.passwordRequests.map(({ phoneLibrary }) => phoneLibrary.id)}
                onVerified={addGrant}
              />
            )}
          </MergeDetails>
        ) : (
          <ReplaceDetails preview={replacePreview} typedWord={typedWord} onChangeTypedWord={setTypedWord} />
        )}
      </ScrollContent>
      {confirmationDialog}
    </Screen>
  );
}
