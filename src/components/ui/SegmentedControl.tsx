import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: SIZES.touchTarget, padding: 3 },
  face: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.input - 3 },
  selectedFace: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
}));
