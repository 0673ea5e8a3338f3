import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  /** Forms close; other screens go back. */
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  /** A compact `Button`, placed before `children`. */
  primaryAction?: ReactNode;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  onLeadingPress,
  primaryAction,
  children,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === 'back' ? 'arrow-back' : 'close'}
        label={leading === 'back' ? 'Back' : 'Close'}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
      </View>
      {primaryAction ? <View style={!children && styles.lastAction}>{primaryAction}</View> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 6 },
  title: { flex: 1 },
  lastAction: { marginEnd: SPACING.lg - 6 },
});
