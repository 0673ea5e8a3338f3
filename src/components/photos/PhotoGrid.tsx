import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Photo } from '@/components/records/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';

interface PhotoTileProps {
  uri: string | undefined;
  label: string;
  onPress: () => void;
  /** Controls drawn over the photo. */
  children?: ReactNode;
}

const MIN_COLUMN_WIDTH = 88;

/** Lays out each child in a square cell. */
export function PhotoGrid({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  const columnCount = Math.floor(Math.min(width, SIZES.maxFormWidth) / MIN_COLUMN_WIDTH);
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View
            key={child.key}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

export function PhotoTile({ uri, label, onPress, children }: PhotoTileProps): ReactElement {
  const { library } = useLibrary();
  return (
    <View style={styles.tile}>
      <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
        <Photo uri={uri} libraryIcon={library.icon} style={styles.photo} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { aspectRatio: 1, padding: SPACING.xs },
  tile: { flex: 1 },
  photo: { flex: 1, borderRadius: RADII.input },
});
