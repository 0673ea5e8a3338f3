import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { THEMES } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { ThemeName, ThemePreference } from '@/types/settings';

import { ThemeMiniature } from './ThemeMiniature';

interface ThemePickerProps {
  preference: ThemePreference | undefined;
  onChange: (preference: ThemePreference) => void;
}

interface ThemeCardProps {
  label: string;
  description?: string;
  themeNames: ThemeName[];
  isSelected: boolean;
  onPress: () => void;
}

const THEME_NAMES = Object.keys(THEMES) as ThemeName[];

function ThemeCard({ label, description, themeNames, isSelected, onPress }: ThemeCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.card, themeNames.length > 1 && styles.wideCard, isSelected && styles.selectedCard]}
    >
      <View style={styles.miniatures}>
        {themeNames.map((name) => (
          <ThemeMiniature key={name} theme={THEMES[name]} />
        ))}
      </View>
      <View style={styles.caption}>
        <AppText variant="labelStrong" style={styles.label}>
          {label}
          {description !== undefined && (
            <AppText variant="secondary" color="onSurfaceVariant">{` · ${description}`}</AppText>
          )}
        </AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
          size={20}
          color={isSelected ? 'primary' : 'outline'}
        />
      </View>
    </Touchable>
  );
}

export function ThemePicker({ preference, onChange }: ThemePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      <ThemeCard
        label="System"
        description="follows your phone"
        themeNames={['paper', 'night']}
        isSelected={preference === 'system'}
        onPress={() => onChange('system')}
      />
      {THEME_NAMES.map((name) => (
        <ThemeCard
          key={name}
          label={THEMES[name].label}
          themeNames={[name]}
          isSelected={preference === name}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
}

const CARD_PADDING = SPACING.xs;

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    ...getCardStyle(colors),
    flexGrow: 1,
    flexBasis: '40%',
    padding: CARD_PADDING,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  wideCard: { flexBasis: '100%' },
  selectedCard: { borderColor: colors.primary },
  miniatures: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.card - CARD_PADDING - 2 },
  caption: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingBottom: SPACING.xs },
  label: { flex: 1 },
}));
