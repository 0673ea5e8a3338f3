import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface TextPromptDialogProps {
  title: string;
  label: string;
  confirmLabel: string;
  initialText?: string;
  hint?: string;
  /** Return starts a new line instead of confirming. */
  isMultiline?: boolean;
  getError: (text: string) => string | undefined;
  /** Called once the dialog has left the screen, with the trimmed text, or null after Cancel. */
  onResult: (text: string | null) => void;
}

/** Asks for text. Mount it to open it, and unmount it in `onResult`. */
export function TextPromptDialog(props: TextPromptDialogProps): ReactElement {
  const { title, label, confirmLabel, initialText = '', hint, isMultiline, getError, onResult } = props;
  const [text, setText] = useState(initialText);
  const [status, setStatus] = useState<'editing' | 'invalid' | 'confirmed' | 'cancelled'>('editing');
  const error = getError(text.trim());
  const submitText = (): void => setStatus(error === undefined ? 'confirmed' : 'invalid');

  return (
    <Dialog
      title={title}
      isVisible={status === 'editing' || status === 'invalid'}
      // A tap outside is also how people close the keyboard, so it must not discard typed lines.
      onClose={() => (isMultiline && text !== '' ? Keyboard.dismiss() : setStatus('cancelled'))}
      onClosed={() => onResult(status === 'confirmed' ? text.trim() : null)}
      actions={
        <>
          <Button label={confirmLabel} onPress={submitText} />
          <Button label="Cancel" variant="secondary" onPress={() => setStatus('cancelled')} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus={!isMultiline}
        multiline={isMultiline}
        label={label}
        hint={hint}
        value={text}
        error={status === 'invalid' ? error : undefined}
        onChangeText={setText}
        onSubmitEditing={isMultiline ? undefined : submitText}
      />
    </Dialog>
  );
}
