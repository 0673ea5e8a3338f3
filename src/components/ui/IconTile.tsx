import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLibraryIcon } from '@/constants/libraryIcons';
import type { Hue } from '@/constants/themes';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';

interface IconTileProps {
  name: IconName;
  hue: Hue;
  size?: number;
}

export function IconTile({ name, hue, size = 44 }: IconTileProps): ReactElement {
  const { container, foreground } = useTheme().hues[hue];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.29, backgroundColor: container },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.54)} tint={foreground} />
    </View>
  );
}

export function LibraryTile({ icon, size }: { icon: string; size?: number }): ReactElement {
  const { name, hue } = getLibraryIcon(icon);
  return <IconTile name={name} hue={hue} size={size} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
