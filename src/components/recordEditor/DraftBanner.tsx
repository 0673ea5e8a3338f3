import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

interface DraftBannerProps {
  /** True when the record was saved again after the draft was written. */
  isOutdated: boolean;
  onDiscard: () => void;
}

export function DraftBanner({ isOutdated, onDiscard }: DraftBannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name="history" size={20} />
      <View style={styles.texts}>
        <AppText variant="label" color="onSurfaceVariant">
          Draft restored
        </AppText>
        {isOutdated && (
          <AppText variant="secondary" color="onSurfaceVariant">
            This entry has changed since the draft. Check it before you save.
          </AppText>
        )}
      </View>
      <Button
        isCompact
        variant="text"
        label="Discard"
        accessibilityLabel="Discard draft"
        onPress={onDiscard}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
}));
