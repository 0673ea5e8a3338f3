import { type ReactElement, useState } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface TextPromptDialogProps {
  title: string;
  label: string;
  confirmLabel: string;
  initialText?: string;
  getError: (text: string) => string | undefined;
  /** Called once the dialog has left the screen, with the trimmed text, or null after Cancel. */
  onResult: (text: string | null) => void;
}

/** Asks for one line of text. Mount it to open it, and unmount it in `onResult`. */
export function TextPromptDialog(props: TextPromptDialogProps): ReactElement {
  const { title, label, confirmLabel, initialText = '', getError, onResult } = props;
  const [text, setText] = useState(initialText);
  const [status, setStatus] = useState<'editing' | 'invalid' | 'confirmed' | 'cancelled'>('editing');
  const error = getError(text.trim());
  const submitText = (): void => setStatus(error === undefined ? 'confirmed' : 'invalid');

  return (
    <Dialog
      title={title}
      isVisible={status === 'editing' || status === 'invalid'}
      onClose={() => setStatus('cancelled')}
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
        selectTextOnFocus
        label={label}
        value={text}
        error={status === 'invalid' ? error : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
