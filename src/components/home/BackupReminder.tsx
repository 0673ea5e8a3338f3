import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useServiceContext } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import { isBackupReminderDue } from '@/domain/backupReminder';
import { formatTimestamp } from '@/domain/values/dates';
import { useAction } from '@/hooks/useAction';
import { useAppQuery } from '@/hooks/useServiceQuery';
import { getTimestamp } from '@/services/context';
import { getSettings, updateSettings } from '@/services/settings';
import type { Library } from '@/types/library';

interface BackupReminderProps {
  libraries: readonly Library[];
}

export function BackupReminder({ libraries }: BackupReminderProps): ReactElement | null {
  const styles = useStyles();
  const context = useServiceContext();
  const navigation = useNavigation();
  const action = useAction();
  const { clock, locale } = context.platform;
  const { data: settings } = useAppQuery(['settings'], getSettings);
  if (!settings || !isBackupReminderDue(settings, libraries, clock.getTimeMs())) return null;

  const message =
    settings.lastBackupAt === null
      ? 'No backup yet.'
      : `No backup since ${formatTimestamp(settings.lastBackupAt, 'short', locale)}.`;
  const dismissReminder = (): void =>
    action.run(
      () => updateSettings(context, { backupReminderDismissedAt: getTimestamp(context) }),
      'The reminder couldn’t be dismissed. Try again.',
    );

  return (
    <View style={styles.reminder}>
      <Touchable
        aria-label={`${message} Back up now`}
        onPress={() => navigation.navigate('Backup')}
        style={styles.link}
      >
        <Icon name="settings-backup-restore" size={20} />
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.text}>
          {`${message} `}
          <AppText variant="labelStrong" color="primary">
            Back up now
          </AppText>
        </AppText>
      </Touchable>
      <IconButton variant="muted" icon="close" label="Dismiss reminder" onPress={dismissReminder} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.md / 2,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceVariant,
  },
  link: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
}));
