import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Photo } from '@/components/records/Photo';
import { IconButton } from '@/components/ui/IconButton';
import { ModalFrame } from '@/components/ui/ModalFrame';
import { THEMES } from '@/constants/themes';
import { SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { usePhotoGestures } from '@/hooks/photos/usePhotoGestures';

import { PhotoCounter } from './PhotoCounter';

interface PhotoViewerProps {
  uris: (string | undefined)[];
  /** Null while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
}

function PhotoPages({ uris, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { library } = useLibrary();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex ?? 0);
  const count = uris.length;
  const { gesture, stripStyle, zoomStyle } = usePhotoGestures({
    width,
    height,
    index,
    count,
    setIndex,
    onClose,
  });
  const mountedIndexes = [index - 1, index, index + 1].filter(
    (pageIndex) => pageIndex >= 0 && pageIndex < count,
  );
  const sideInsets = { left: insets.left + SPACING.md, right: insets.right + SPACING.md };

  return (
    <View onAccessibilityEscape={onClose} style={styles.viewer}>
      <StatusBar style="light" />
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={`Photo ${index + 1} of ${count}`} style={styles.fill}>
          {mountedIndexes.map((pageIndex) => (
            <Animated.View
              key={pageIndex}
              style={[styles.page, { left: pageIndex * width, width }, stripStyle]}
            >
              <Animated.View style={[styles.fill, zoomStyle]}>
                <Photo
                  uri={uris[pageIndex]}
                  libraryIcon={library.icon}
                  iconSize={64}
                  contentFit="contain"
                  style={styles.photo}
                />
              </Animated.View>
            </Animated.View>
          ))}
        </View>
      </GestureDetector>
      <View style={[styles.bar, sideInsets, { top: insets.top + SPACING.sm }]}>
        <IconButton variant="overlay" icon="close" label="Close photo" onPress={onClose} />
      </View>
      {count > 1 && (
        <View style={[styles.bar, sideInsets, { bottom: insets.bottom + SPACING.lg }]}>
          <IconButton
            variant="overlay"
            icon="chevron-left"
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <PhotoCounter index={index} count={count} />
          <IconButton
            variant="overlay"
            icon="chevron-right"
            label="Next photo"
            isDisabled={index === count - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

/** Full-screen photos, dark in every theme. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  return (
    <ModalFrame label="Photos" isVisible={props.initialIndex !== null} onClose={props.onClose}>
      <ThemeContext value={THEMES.night}>
        <PhotoPages {...props} />
      </ThemeContext>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  fill: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden', pointerEvents: 'none' },
  photo: { flex: 1, backgroundColor: 'transparent' },
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
