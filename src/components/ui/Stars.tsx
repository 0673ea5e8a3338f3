import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_RATING } from '@/constants/limits';

import { Icon } from './Icon';

interface StarsProps {
  rating: number;
  size?: number;
}

export const RATING_STEPS = Array.from({ length: MAX_RATING }, (_item, index) => index + 1);

export function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color={isFilled ? 'rating' : 'outline'} />
  );
}

export function Stars({ rating, size = 16 }: StarsProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`${rating} of ${MAX_RATING} stars`} style={styles.stars}>
      {RATING_STEPS.map((step) => (
        <Star key={step} isFilled={step <= rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
