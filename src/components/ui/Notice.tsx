import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';

type NoticeTone = 'info' | 'warning' | 'error' | 'success';

interface NoticeProps {
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  message?: string;
  children?: ReactNode;
}

const TONES: Record<NoticeTone, { background: ColorName; foreground: ColorName; icon: IconName }> = {
  info: { background: 'surfaceVariant', foreground: 'onSurfaceVariant', icon: 'info-outline' },
  warning: { background: 'tagContainer', foreground: 'onTagContainer', icon: 'warning-amber' },
  error: { background: 'errorContainer', foreground: 'error', icon: 'warning-amber' },
  success: { background: 'successContainer', foreground: 'success', icon: 'check-circle' },
};

export function Notice({ tone = 'info', icon, title, message, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground, icon: defaultIcon } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={foreground} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="labelStrong" color={foreground}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADII.button },
  texts: { flex: 1, gap: 2 },
});
