import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

interface CheckboxMarkProps {
  isChecked: boolean;
  size?: number;
}

/** Draws a checkbox. The enclosing control, which is large enough to tap, carries the role and the state. */
export function CheckboxMark({ isChecked, size = 20 }: CheckboxMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Checkbox
        value={isChecked}
        color={isChecked ? colors.checkbox : colors.outline}
        style={[styles.checkbox, { width: size, height: size }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  checkbox: { borderRadius: 4 },
});
