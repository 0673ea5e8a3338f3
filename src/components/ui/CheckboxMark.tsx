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
  const boxStyle = { width: size, height: size, borderRadius: 3 };
  return (
    <View aria-hidden style={styles.container}>
      {isChecked ? (
        <Checkbox value color={colors.checkbox} style={boxStyle} />
      ) : (
        <View style={[boxStyle, styles.emptyBox, { borderColor: colors.outline }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  emptyBox: { borderWidth: 2 },
});
