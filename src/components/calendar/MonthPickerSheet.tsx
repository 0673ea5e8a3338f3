import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useLocale } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import {
  type CalendarMonth,
  formatMonthName,
  isValidYear,
  MAX_YEAR,
  MIN_YEAR,
  MONTHS_PER_YEAR,
} from '@/domain/calendar';
import { parseNumber } from '@/domain/values/numberText';

interface MonthPickerProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

interface MonthPickerSheetProps extends MonthPickerProps {
  isVisible: boolean;
  onClose: () => void;
}

const MONTH_NUMBERS = Array.from({ length: MONTHS_PER_YEAR }, (_month, index) => index + 1);

function MonthPicker({ month: currentMonth, onChange }: MonthPickerProps): ReactElement {
  const styles = useStyles();
  const [yearText, setYearText] = useState(String(currentMonth.year));
  const year = parseNumber(yearText, useLocale()) ?? 0;
  const hasValidYear = isValidYear(year);

  const renderYearButton = (step: 1 | -1): ReactElement => (
    <IconButton
      icon={step === 1 ? 'chevron-right' : 'chevron-left'}
      label={step === 1 ? 'Next year' : 'Previous year'}
      isDisabled={!isValidYear(year + step)}
      onPress={() => setYearText(String(year + step))}
    />
  );

  return (
    <>
      <TextField
        label="Year"
        value={yearText}
        onChangeText={setYearText}
        keyboardType="number-pad"
        maxLength={String(MAX_YEAR).length}
        selectTextOnFocus
        error={hasValidYear ? undefined : `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}`}
        trailing={
          <>
            {renderYearButton(-1)}
            {renderYearButton(1)}
          </>
        }
      />
      <View role="radiogroup" aria-label="Month" style={styles.grid}>
        {MONTH_NUMBERS.map((month) => {
          const isSelected = year === currentMonth.year && month === currentMonth.month;
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatMonthName(month, 'long')}
              disabled={!hasValidYear}
              onPress={() => onChange({ year, month })}
              style={[
                styles.month,
                isSelected && styles.selectedMonth,
                !hasValidYear && styles.disabledMonth,
              ]}
            >
              <AppText
                variant="bodyMedium"
                color={isSelected ? 'onPrimary' : 'onSurface'}
                maxFontSizeMultiplier={1.6}
              >
                {formatMonthName(month, 'short')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

export function MonthPickerSheet({ month, onChange, ...sheetProps }: MonthPickerSheetProps): ReactElement {
  return (
    <BottomSheet title="Go to month" {...sheetProps}>
      <MonthPicker
        month={month}
        onChange={(newMonth) => {
          onChange(newMonth);
          sheetProps.onClose();
        }}
      />
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceVariant,
  },
  selectedMonth: { backgroundColor: colors.primary },
  disabledMonth: { opacity: 0.5 },
}));
