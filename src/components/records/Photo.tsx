import { Image, type ImageContentFit } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { getLibraryIcon } from '@/constants/libraryIcons';
import { useIconHue } from '@/contexts/ThemeContext';

interface PhotoProps {
  /** Undefined displays the library's icon as a placeholder. */
  uri: string | undefined;
  libraryIcon: string;
  iconSize?: number;
  contentFit?: ImageContentFit;
  style: StyleProp<ViewStyle>;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Photo({
  uri,
  libraryIcon,
  iconSize = 24,
  contentFit = 'cover',
  style,
}: PhotoProps): ReactElement {
  const { container, foreground } = useIconHue(libraryIcon);
  const [failedUri, setFailedUri] = useState<string>();
  const isLoadable = uri !== undefined && uri !== failedUri;
  const placeholderIcon = uri === undefined ? getLibraryIcon(libraryIcon).name : 'broken-image';
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: container }, style]}>
      {isLoadable ? (
        <Image
          source={{ uri }}
          // The disk cache would keep copies of a locked library's photos.
          cachePolicy="memory"
          recyclingKey={uri}
          contentFit={contentFit}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholderIcon} size={iconSize} tint={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
