import type { ReactElement } from 'react';

import { MAX_FIELD_COUNT, MAX_OPTION_COUNT } from '@/constants/limits';
import type { MergeSummary } from '@/services/backup/merge';
import type { SkipReason } from '@/services/backup/mergePlan';

import { LibraryNotice } from './LibraryNotice';

interface SkippedLibraryNoticesProps {
  title: string;
  skippedLibraries: MergeSummary['skippedLibraries'];
}

const EXPLANATIONS: Record<SkipReason, string> = {
  password: 'To merge a locked library, restore again and enter its password.',
  tooManyFields: `Together, the two copies have more than ${MAX_FIELD_COUNT} fields.`,
  tooManyOptions: `Together, the two copies of a field use more than ${MAX_OPTION_COUNT} options.`,
  ownerConflict: 'Part of the backup’s copy belongs to another library or entry on this phone.',
};

/** One notice for each reason. */
export function SkippedLibraryNotices({
  title,
  skippedLibraries,
}: SkippedLibraryNoticesProps): ReactElement[] {
  return Object.entries(EXPLANATIONS).map(([reason, explanation]) => (
    <LibraryNotice
      key={reason}
      tone="warning"
      title={title}
      libraries={skippedLibraries
        .filter((skipped) => skipped.reason === reason)
        .map(({ library }) => library)}
      explanation={explanation}
    />
  ));
}
