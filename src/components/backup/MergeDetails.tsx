import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/tokens';
import type { MergeSummary } from '@/services/backup/merge';
import type { MergeCounts } from '@/services/backup/mergePlan';
import { formatCount, formatList } from '@/utils/phrases';

import { LibraryNotice } from './LibraryNotice';
import { MergeCountsRow } from './MergeCountsRow';
import { SkippedLibraryNotices } from './SkippedLibraryNotices';

interface MergeDetailsProps {
  preview: MergeSummary;
  /** The libraries that need a password. */
  children: ReactNode;
}

function describeConversions({ convertedValues, clearedValues }: MergeCounts): string {
  const outcomes = [
    ...(convertedValues > 0 ? [`${formatCount(convertedValues, 'value')} will be converted`] : []),
    ...(clearedValues > 0 ? [`${formatCount(clearedValues, 'value')} will be cleared`] : []),
  ];
  return `${formatList(outcomes)}.`;
}

export function MergeDetails({ preview, children }: MergeDetailsProps): ReactElement {
  const { counts, addedLibraries, skippedLibraries } = preview;
  const addedNames = formatList(addedLibraries.map((library) => library.name));
  return (
    <>
      <View>
        <SectionTitle>Entries in this merge</SectionTitle>
        <Card style={styles.card}>
          <MergeCountsRow counts={counts} />
          {addedLibraries.length > 0 && (
            <AppText
              variant="secondary"
              color="onSurfaceVariant"
            >{`New on this phone: ${addedNames}.`}</AppText>
          )}
        </Card>
      </View>
      {children}
      {counts.convertedValues + counts.clearedValues > 0 && (
        <Notice tone="warning" title="Some fields have changed type" message={describeConversions(counts)} />
      )}
      <LibraryNotice
        tone="warning"
        icon="visibility"
        title="Secrets become visible in:"
        libraries={preview.revealingLibraries}
        explanation="The newer copy no longer has that field as a secret."
      />
      <LibraryNotice
        icon="lock-outline"
        title="Locked again with the backup’s password:"
        libraries={preview.newlyLockedLibraries}
      />
      <SkippedLibraryNotices
        title="Will be skipped:"
        skippedLibraries={skippedLibraries.filter(({ reason }) => reason !== 'password')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
