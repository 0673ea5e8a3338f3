import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordRow } from '@/components/records/RecordRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePlatform } from '@/contexts/ServicesContext';
import { getRetentionDaysLeft } from '@/domain/retention';
import type { DisplayRecord } from '@/types/record';
import { formatCount } from '@/utils/phrases';

interface DeletedRecordRowProps {
  record: DisplayRecord;
  onPress: () => void;
}

const URGENT_DAY_COUNT = 3;

export function DeletedRecordRow({ record, onPress }: DeletedRecordRowProps): ReactElement {
  const { clock } = usePlatform();
  // A restored record stays in the list until its keys have reloaded.
  const daysLeft =
    record.deletedAt === null ? null : getRetentionDaysLeft(record.deletedAt, clock.getTimeMs());
  return (
    <RecordRow
      record={record}
      onPress={onPress}
      trailing={
        daysLeft !== null && (
          <View style={styles.trailing}>
            <AppText
              variant="caption"
              color={daysLeft <= URGENT_DAY_COUNT ? 'error' : 'onSurfaceVariant'}
              align="right"
              style={styles.daysLeft}
            >
              {`${formatCount(daysLeft, 'day')} left`}
            </AppText>
            <Icon name="more-vert" size={20} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // With large text the days wrap, which leaves the width to the record's title.
  trailing: {
    maxWidth: 120,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginEnd: -6,
    pointerEvents: 'none',
  },
  daysLeft: { flexShrink: 1 },
});
