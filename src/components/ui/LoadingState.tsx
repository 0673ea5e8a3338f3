import type { ReactElement } from 'react';
import { View } from 'react-native';

import { APPEARANCE_DELAY_MS, RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useCardColumnCount } from '@/hooks/useCardColumnCount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { Card } from './Card';
import { RowGroup } from './RowGroup';

interface LoadingStateProps {
  shape?: 'rows' | 'cards' | 'panel';
}

const CARD_ROW_COUNT = 3;
const PLACEHOLDER_INDEXES = [0, 1, 2, 3, 4, 5];

/** Two bars in the shape of a title and a subtitle. */
export function TextPlaceholder(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.text}>
      <View style={styles.bar} />
      <View style={[styles.bar, styles.shortBar]} />
    </View>
  );
}

/** Displays nothing at first, so that a fast load does not flash. */
export function LoadingState({ shape = 'rows' }: LoadingStateProps): ReactElement | null {
  const styles = useStyles();
  const isVisible = useDebouncedValue(true, APPEARANCE_DELAY_MS, false);
  const columnCount = useCardColumnCount();
  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {shape === 'rows' && (
        <RowGroup>
          {PLACEHOLDER_INDEXES.map((index) => (
            <TextPlaceholder key={index} />
          ))}
        </RowGroup>
      )}
      {shape === 'cards' && (
        <View style={styles.grid}>
          {Array.from({ length: columnCount * CARD_ROW_COUNT }, (_item, index) => (
            <Card
              key={index}
              isPadded={false}
              style={[styles.card, { flexBasis: `${100 / (columnCount + 1)}%` }]}
            >
              <TextPlaceholder />
            </Card>
          ))}
        </View>
      )}
      {shape === 'panel' && (
        <Card isPadded={false} style={styles.panel}>
          <TextPlaceholder />
        </Card>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  text: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 20 },
  bar: { width: '62%', height: 12, borderRadius: RADII.round, backgroundColor: colors.surfaceVariant },
  shortBar: { width: '38%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, height: 140, justifyContent: 'flex-end' },
  panel: { height: 340 },
}));
