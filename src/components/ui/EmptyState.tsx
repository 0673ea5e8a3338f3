import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Hue } from '@/constants/themes';
import { SPACING } from '@/constants/tokens';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { CardIllustration, ILLUSTRATION_TILE_SIZE } from './CardIllustration';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: { name: IconName; hue: Hue };
  /** Icons of the two cards behind the front one. */
  sideIcons?: [left: EmptyStateProps['icon'], right: EmptyStateProps['icon']];
  title: string;
  message?: string;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, sideIcons, title, message, children }: EmptyStateProps): ReactElement {
  const [centerTile, leftTile, rightTile] = [icon, ...(sideIcons ?? [])].map(({ name, hue }) => (
    <IconTile key={name} name={name} hue={hue} size={ILLUSTRATION_TILE_SIZE} />
  ));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <CardIllustration centerTile={centerTile} leftTile={leftTile} rightTile={rightTile} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="onSurfaceVariant" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: 56,
  },
  title: { maxWidth: 420, marginTop: SPACING.sm },
  message: { maxWidth: 320 },
  actions: { maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.lg },
});
