import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/tokens';
import { PhotoEditingContext } from '@/contexts/PhotoEditingContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { isKeyboardField } from '@/domain/fieldInputs';
import { useDraftWriter } from '@/hooks/recordEditor/useDraftWriter';
import { useFieldFocus } from '@/hooks/recordEditor/useFieldFocus';
import { usePhotoPicking } from '@/hooks/recordEditor/usePhotoPicking';
import { useRecordForm } from '@/hooks/recordEditor/useRecordForm';
import { useRecordSaving } from '@/hooks/recordEditor/useRecordSaving';
import { useAction } from '@/hooks/useAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRecordDeletion } from '@/hooks/useRecordDeletion';
import { discardDraft, type EditorSource } from '@/services/drafts';
import type { RecordKey } from '@/types/record';

import { DraftBanner } from './DraftBanner';
import { EditorFields } from './EditorFields';

interface RecordEditorProps {
  title: string;
  source: EditorSource;
  /** The calendar day that a new record starts on. */
  day: string | undefined;
  /** Called after the record was saved or deleted. */
  onFinish: () => void;
  /** Replaces this form with one that has no draft. */
  onRestart: () => void;
}

const DISCARD_FAILURE_MESSAGE = 'The draft couldn’t be discarded. Try again.';

export function RecordEditor({ title, source, day, onFinish, onRestart }: RecordEditorProps): ReactElement {
  const { record } = source;
  const context = useServiceContext();
  const form = useRecordForm(source, day);
  const writer = useDraftWriter(form.buildDraft);
  const photoEditing = usePhotoPicking(form);
  const isAddingPhotos = photoEditing.activeTarget !== null;
  const { scrollRef, contentRef, fieldFocus } = useFieldFocus();
  const { requestDeletion, deletionDialog } = useRecordDeletion();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const discardAction = useAction();

  const { isSaving, saveForm } = useRecordSaving(form, writer, (invalidField) => {
    if (isKeyboardField(invalidField)) fieldFocus.focusInput(invalidField.id);
    else Keyboard.dismiss();
    fieldFocus.scrollToField(invalidField.id);
  });

  const deleteDraft = (): Promise<void> => writer.closeWith(() => discardDraft(context, form.buildDraft()));
  const { allowLeaving, discardDialog } = useDiscardGuard(form.hasChanges || isAddingPhotos, () =>
    discardAction.run(deleteDraft, DISCARD_FAILURE_MESSAGE),
  );

  const finishEditing = (): void => {
    allowLeaving();
    onFinish();
  };

  const restartWithoutDraft = (): void =>
    discardAction.run(async () => {
      const isConfirmed = await requestConfirmation({
        title: 'Discard this draft?',
        message: record
          ? 'The entry goes back to how it was last saved.'
          : 'You start again with an empty entry.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteDraft();
      onRestart();
    }, DISCARD_FAILURE_MESSAGE);

  const deleteRecord = (key: RecordKey): void =>
    requestDeletion([key], () => {
      discardAction.run(deleteDraft, DISCARD_FAILURE_MESSAGE);
      finishEditing();
    });

  const saveButton = (
    <Button
      isCompact
      label="Save"
      isBusy={isSaving}
      isDisabled={isAddingPhotos}
      onPress={() => saveForm(finishEditing)}
    />
  );

  return (
    <Screen header={<Header title={title} leading="close" primaryAction={saveButton} />}>
      <ScrollContent ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          {form.draftStatus !== 'none' && (
            <DraftBanner isOutdated={form.draftStatus === 'outdated'} onDiscard={restartWithoutDraft} />
          )}
          <PhotoEditingContext value={photoEditing}>
            <EditorFields
              form={form}
              fieldFocus={fieldFocus}
              isBlank={!record && form.draftStatus === 'none'}
            />
          </PhotoEditingContext>
        </View>
        {record ? (
          <Button
            variant="destructive"
            icon="delete-outline"
            label="Delete entry"
            onPress={() => deleteRecord(record.key)}
            style={styles.lastAction}
          />
        ) : (
          <Button
            variant="secondary"
            icon="playlist-add"
            label="Save and add another"
            // The second tap of a double tap reaches the next form, which may hold a prefilled date.
            isDisabled={!form.hasChanges || isAddingPhotos}
            onPress={() => saveForm(onRestart)}
            style={styles.lastAction}
          />
        )}
      </ScrollContent>
      {discardDialog}
      {confirmationDialog}
      {deletionDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  lastAction: { marginTop: SPACING.sm },
});
