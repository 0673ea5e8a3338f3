import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormField, type FormFieldProps } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { RATING_STEPS, Star } from '@/components/ui/Stars';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/tokens';
import { usePlatform } from '@/contexts/ServicesContext';
import { formatCount } from '@/utils/phrases';

interface RatingFieldProps extends FormFieldProps {
  value: number | undefined;
  /** Receives undefined from the clear button, and from a tap on the current rating. */
  onChange: (value: number | undefined) => void;
}

const STAR_SIZE = 38;

export function RatingField({ value, onChange, ...fieldProps }: RatingFieldProps): ReactElement {
  const { haptics } = usePlatform();
  const { label } = fieldProps;
  const selectRating = (rating: number): void => {
    haptics.playSelection();
    onChange(rating === value ? undefined : rating);
  };
  return (
    <FormField {...fieldProps}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={label} style={styles.stars}>
          {RATING_STEPS.map((step) => (
            <Touchable
              key={step}
              role="radio"
              aria-label={`${label}, ${formatCount(step, 'star')}`}
              aria-checked={step === value}
              onPress={() => selectRating(step)}
              style={styles.star}
            >
              <Star isFilled={step <= (value ?? 0)} size={STAR_SIZE} />
            </Touchable>
          ))}
        </View>
        {value !== undefined && (
          <IconButton
            variant="muted"
            icon="close"
            label={`Clear ${label}`}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The margin aligns the first star's outline with the label.
  stars: { flexDirection: 'row', marginStart: -5 },
  star: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
