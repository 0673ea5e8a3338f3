import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LibraryTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useLockState } from '@/hooks/useLockState';
import { hasPassword } from '@/services/locks/lockSession';
import type { LibrarySummary } from '@/types/library';
import { formatEntryCount } from '@/utils/phrases';

interface LibraryCardProps {
  summary: LibrarySummary;
  onOpen: () => void;
  onOpenMenu: () => void;
}

const MENU_ACTIONS = [{ name: 'openMenu', label: 'Rename, duplicate, reorder or delete' }];

export function LibraryCard({ summary, onOpen, onOpenMenu }: LibraryCardProps): ReactElement {
  const { library, recordCount } = summary;
  const styles = useStyles();
  const { unlockedUntil } = useLockState(library.id);
  const isProtected = hasPassword(library);
  // The lock state changes before the summary reloads, so a relock hides the count at once.
  const isLocked = recordCount === null || (isProtected && unlockedUntil === null);
  const isUnlocked = isProtected && !isLocked;
  const status = isLocked ? 'Locked' : formatEntryCount(recordCount);

  return (
    <Touchable
      aria-label={`${library.name}, ${status}`}
      accessibilityHint={isUnlocked ? 'Unlocked' : undefined}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={onOpenMenu}
      onPress={onOpen}
      onLongPress={onOpenMenu}
      style={styles.card}
    >
      <View style={styles.topLine}>
        <LibraryTile icon={library.icon} />
        {isProtected && (
          <View style={[styles.badge, isUnlocked && styles.unlockedBadge]}>
            <Icon
              name={isLocked ? 'lock' : 'lock-open'}
              size={16}
              color={isLocked ? 'onSurfaceVariant' : 'onTagContainer'}
            />
          </View>
        )}
      </View>
      <View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {library.name}
        </AppText>
        <View style={styles.statusLine}>
          <AppText variant="secondary" color="onSurfaceVariant">
            {status}
          </AppText>
          {isUnlocked && (
            <AppText variant="label" color="onTagContainer">
              Unlocked
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    ...getCardStyle(colors),
    flexGrow: 1,
    minHeight: 140,
    justifyContent: 'space-between',
    gap: SPACING.md,
    margin: SPACING.md / 2,
    padding: SPACING.lg,
  },
  topLine: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  badge: { padding: 6, borderRadius: RADII.round, backgroundColor: colors.surfaceVariant },
  unlockedBadge: { backgroundColor: colors.tagContainer },
}));
