import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TagProps {
  label: string;
  /** Makes the tag a button named "Filter by {label}". */
  onFilter?: () => void;
  isMultiline?: boolean;
}

const HIT_SLOP = { top: 8, bottom: 12, left: 2, right: 2 };

export function Tag({ label, onFilter, isMultiline }: TagProps): ReactElement {
  const styles = useStyles();
  const text = (
    <AppText variant="tag" color="onTagContainer" numberOfLines={isMultiline ? undefined : 1}>
      {label}
    </AppText>
  );
  if (!onFilter) return <View style={[styles.tag, styles.passive]}>{text}</View>;
  return (
    <Touchable aria-label={`Filter by ${label}`} hitSlop={HIT_SLOP} onPress={onFilter} style={styles.tag}>
      {text}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tag: {
    maxWidth: '100%',
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.input,
    backgroundColor: colors.tagContainer,
  },
  // A tap passes through to the row behind it.
  passive: { pointerEvents: 'none' },
}));
