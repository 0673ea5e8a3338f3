import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FormFieldProps {
  label: string;
  isLabelHidden?: boolean;
  isRequired?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A validation message, which screen readers announce when it appears. */
export function FieldError({ message }: { message: string }): ReactElement {
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  // A countdown is announced once, not each second.
  const messageWithoutCountdown = message.replace(/\d+ seconds?/, '');
  useEffect(() => announceMessage(), [messageWithoutCountdown]);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="error-outline" size={16} color="error" />
      <AppText variant="secondary" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** Places a label above an input, and its error or hint below. */
export function FormField(props: FormFieldProps & { children: ReactNode }): ReactElement {
  const { label, isLabelHidden, isRequired, error, hint, style, children } = props;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="onSurfaceVariant">
          {isRequired ? `${label} *` : label}
        </AppText>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flex: 1 },
});
