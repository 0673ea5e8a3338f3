import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';

interface DisplayRowProps {
  label: string;
  /** Round buttons at the trailing edge. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A label above its value. */
export function DisplayRow({ label, actions, children }: DisplayRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="captionMedium" color="onSurfaceVariant">
          {label}
        </AppText>
        {children}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 3 },
});
