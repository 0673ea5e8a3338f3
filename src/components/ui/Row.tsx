import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/tokens';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  description?: string;
  /** The current setting, displayed at the trailing edge. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

const MAX_INLINE_FONT_SCALE = 1.3;

/** One row of a `RowGroup`. Its accessible name is "label, value". */
export function Row(props: RowProps): ReactElement {
  const { label, description, value, icon, leading, trailing, hasChevron, isDestructive, ...touchableProps } =
    props;
  const isValueBelow = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const valueText = value !== undefined && (
    <AppText
      variant="secondary"
      color="onSurfaceVariant"
      numberOfLines={1}
      style={!isValueBelow && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={isDestructive ? 'error' : 'onSurface'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
        {isValueBelow && valueText}
      </View>
      {!isValueBelow && valueText}
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );

  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      style={[styles.row, props.disabled && styles.disabled]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '40%' },
  disabled: { opacity: 0.5 },
});
