import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import type { ReplacePreview } from '@/services/backup/replace';

import { LibraryNotice } from './LibraryNotice';

interface ReplaceDetailsProps {
  preview: ReplacePreview;
  typedWord: string;
  onChangeTypedWord: (text: string) => void;
}

export const CONFIRMATION_WORD = 'REPLACE';

export function ReplaceDetails({ preview, typedWord, onChangeTypedWord }: ReplaceDetailsProps): ReactElement {
  return (
    <>
      <LibraryNotice
        tone="error"
        title="This deletes your current libraries:"
        libraries={preview.deletedLibraries}
      />
      <LibraryNotice
        tone="warning"
        icon="key"
        title="The password changes for:"
        libraries={preview.relockedLibraries}
        explanation="You will need the password from when this backup was made."
      />
      <LibraryNotice
        tone="warning"
        icon="lock-open"
        title="The password is removed from:"
        libraries={preview.unprotectedLibraries}
        explanation="There was none when this backup was made."
      />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={typedWord}
        onChangeText={onChangeTypedWord}
      />
    </>
  );
}
