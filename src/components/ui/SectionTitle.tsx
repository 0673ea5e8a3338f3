import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({ children }: SectionTitleProps): ReactElement {
  return (
    <AppText role="heading" variant="section" color="onSurfaceVariant" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm, paddingTop: SPACING.xs },
});
