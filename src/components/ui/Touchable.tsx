import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/contexts/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` is for a control without contents, which lies behind other views. */
  pressedAppearance?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed state, and the button role by default. */
export function Touchable({
  pressedAppearance = 'fade',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[pressedAppearance]]}
      {...pressableProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fade: { opacity: 0.62 },
  highlight: { backgroundColor: colors.surfaceVariant },
}));
