import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Card } from './Card';

interface SummaryCardProps {
  tile: ReactNode;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Introduces the library or file that a screen is about. */
export function SummaryCard({ tile, title, subtitle, trailing, children }: SummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {tile}
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
