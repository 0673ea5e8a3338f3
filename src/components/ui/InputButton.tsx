import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { INPUT_PADDING, InputFrame } from './InputFrame';
import { Touchable } from './Touchable';

interface InputButtonProps {
  label: string;
  /** Undefined displays `placeholder`. */
  valueText: string | undefined;
  placeholder: string;
  /** Absent when a native control lies on top, which makes the button decorative. */
  onPress?: () => void;
  hasError?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A separate control inside the trailing edge. */
  trailing?: ReactNode;
}

/** A button shaped like a text input. Its accessible name is "label, value". */
export function InputButton(props: InputButtonProps): ReactElement {
  const { label, valueText, placeholder, onPress, hasError, icon, trailingIcon, trailing } = props;
  return (
    <InputFrame hasError={hasError}>
      <Touchable
        aria-hidden={!onPress}
        disabled={!onPress}
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={onPress}
        style={styles.button}
      >
        {icon && <Icon name={icon} size={20} />}
        <AppText
          color={valueText === undefined ? 'onSurfaceVariant' : 'onSurface'}
          numberOfLines={2}
          style={styles.text}
        >
          {valueText ?? placeholder}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color="onSurface" />}
      </Touchable>
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: INPUT_PADDING,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
