import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { getPasswordStrength, type PasswordStrength } from '@/domain/password';

interface PasswordStrengthMeterProps {
  password: string;
}

const LEVELS: Record<PasswordStrength, { segmentCount: number; color: ColorName; text: string }> = {
  weak: { segmentCount: 1, color: 'error', text: 'Weak. Four unrelated words are much harder to guess.' },
  fair: { segmentCount: 2, color: 'rating', text: 'Fair. A little longer would be safer.' },
  strong: { segmentCount: 3, color: 'success', text: 'Strong.' },
};

const EMPTY_LEVEL = {
  segmentCount: 0,
  color: 'outline',
  text: 'Use 4 to 64 characters. Longer is safer.',
} as const;

export function PasswordStrengthMeter({ password }: PasswordStrengthMeterProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { segmentCount, color, text } = password === '' ? EMPTY_LEVEL : LEVELS[getPasswordStrength(password)];
  return (
    <View style={styles.meter}>
      <View style={styles.segments}>
        {[1, 2, 3].map((segment) => (
          <View
            key={segment}
            style={[styles.segment, segment <= segmentCount && { backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      <AppText aria-live="polite" variant="caption" color="onSurfaceVariant">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  meter: { gap: 6, marginTop: -SPACING.sm },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADII.round, backgroundColor: colors.divider },
}));
