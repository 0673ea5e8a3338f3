import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/tokens';
import type { RestoreOutcome } from '@/hooks/backup/useRestoreCommit';
import type { StagedBackup } from '@/services/backup/stageBackup';
import { hasPassword } from '@/services/locks/lockSession';

import { BackupFileCard } from './BackupFileCard';
import { LibraryNotice } from './LibraryNotice';
import { MergeCountsRow } from './MergeCountsRow';
import { SkippedLibraryNotices } from './SkippedLibraryNotices';

interface RestoreResultProps {
  backup: StagedBackup;
  outcome: RestoreOutcome;
  onDone: () => void;
}

export function RestoreResult({ backup, outcome, onDone }: RestoreResultProps): ReactElement {
  const isMerge = outcome.mode === 'merge';
  const addedLibraries = isMerge
    ? outcome.summary.addedLibraries
    : backup.libraries.map(({ library }) => library);
  return (
    <Screen
      header={<Header leading="close" onLeadingPress={onDone} />}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <ScrollContent>
        <View style={styles.introduction}>
          <IconTile name="check" hue="green" size={84} />
          <AppText role="heading" variant="title" align="center" aria-live="polite" style={styles.title}>
            {isMerge ? 'Backup merged' : 'Backup restored'}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {isMerge ? 'The newer version of each merged entry was kept.' : 'Your libraries are back.'}
          </AppText>
        </View>
        <LibraryNotice
          icon="lock-outline"
          title="Still locked:"
          libraries={addedLibraries.filter(hasPassword)}
          explanation="Use the password from when the backup was made, and keep the file until you have unlocked each one."
        />
        {isMerge ? (
          <>
            <Card>
              <MergeCountsRow counts={outcome.summary.counts} />
            </Card>
            <SkippedLibraryNotices title="Skipped:" skippedLibraries={outcome.summary.skippedLibraries} />
          </>
        ) : (
          <BackupFileCard backup={backup} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.sm },
  title: { marginTop: SPACING.md },
});
