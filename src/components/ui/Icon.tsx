import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/themes';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A hue's foreground, used instead of `color`. */
  tint?: string;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 22, color = 'onSurfaceVariant', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
