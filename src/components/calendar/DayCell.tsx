import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/themes';
import { RADII, SIZES } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { useLocale } from '@/contexts/ServicesContext';
import { createStylesHook, useIconHue } from '@/contexts/ThemeContext';
import { getDayOfMonth } from '@/domain/calendar';
import { formatDay } from '@/domain/values/dates';
import { formatEntryCount } from '@/utils/phrases';

interface DayCellProps {
  day: string;
  /** Undefined while the month loads. */
  recordCount: number | undefined;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (day: string) => void;
}

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

export function DayCell({ day, recordCount, isToday, isSelected, onSelect }: DayCellProps): ReactElement {
  const styles = useStyles();
  const hue = useIconHue(useLibrary().library.icon);
  const dayLabel = formatDay(day, 'weekday', useLocale());
  const countLabel = recordCount ? formatEntryCount(recordCount) : 'no entries';
  const unselectedColor: ColorName = isToday ? 'primary' : 'onSurface';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={recordCount === undefined ? dayLabel : `${dayLabel}, ${countLabel}`}
      accessibilityHint={isToday ? 'Today' : undefined}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <View style={[styles.face, isToday && styles.todayFace, isSelected && styles.selectedFace]}>
        <AppText
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.5}
        >
          {getDayOfMonth(day)}
        </AppText>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(recordCount ?? 0, MAX_DOT_COUNT) }, (_dot, index) => (
            <View
              key={index}
              testID="calendar-dot"
              style={[styles.dot, isSelected ? styles.selectedDot : { backgroundColor: hue.foreground }]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { alignItems: 'center', paddingVertical: 1, paddingHorizontal: 2 },
  face: {
    width: '100%',
    maxWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  todayFace: { borderColor: colors.primary },
  selectedFace: { borderColor: colors.primary, backgroundColor: colors.primary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.round },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
