import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { getLibraryIcon } from '@/constants/libraryIcons';
import { SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';

import { GraphTitle } from './GraphTitle';

interface EmptyGraphCardProps {
  /** Absent when the range "All" would not draw a graph either. */
  onShowAll?: () => void;
}

export function EmptyGraphCard({ onShowAll }: EmptyGraphCardProps): ReactElement {
  const { hue } = getLibraryIcon(useLibrary().library.icon);
  return (
    <Card style={styles.card}>
      <GraphTitle />
      <View style={styles.content}>
        <IconTile name="show-chart" hue={hue} size={64} />
        <AppText role="heading" variant="title" align="center" style={styles.text}>
          Add at least two dated entries to draw a graph
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" align="center" style={styles.text}>
          {onShowAll ? 'There are older entries outside this range.' : 'Each one needs a date and a number.'}
        </AppText>
        {onShowAll && <Button isCompact variant="secondary" label="Show all" onPress={onShowAll} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  content: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
  text: { maxWidth: 300 },
});
