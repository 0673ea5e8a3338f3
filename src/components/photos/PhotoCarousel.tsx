import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Photo } from '@/components/records/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';

import { PhotoCounter } from './PhotoCounter';
import { PhotoViewer } from './PhotoViewer';

interface PhotoCarouselProps {
  /** The label of the image field. */
  label: string;
  uris: (string | undefined)[];
}

const ASPECT_RATIO = 1.6;

/** Pages through a record's photos, and opens the viewer on a tap. */
export function PhotoCarousel({ label, uris }: PhotoCarouselProps): ReactElement {
  const { library } = useLibrary();
  const [width, setWidth] = useState<number>(SIZES.maxFormWidth);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const visibleIndex = Math.min(Math.max(pageIndex, 0), uris.length - 1);

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={uris}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_uris, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item: uri, index }) => (
          <Touchable aria-label={`${label}, photo ${index + 1}`} onPress={() => setViewedIndex(index)}>
            <Photo
              uri={uri}
              libraryIcon={library.icon}
              iconSize={48}
              style={{ width, aspectRatio: ASPECT_RATIO }}
            />
          </Touchable>
        )}
      />
      {uris.length > 1 && <PhotoCounter index={visibleIndex} count={uris.length} style={styles.counter} />}
      <PhotoViewer uris={uris} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT_RATIO, borderRadius: RADII.card, overflow: 'hidden' },
  counter: { position: 'absolute', bottom: SPACING.md, end: SPACING.md },
});
