import { type ReactElement, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Icon } from '@/components/ui/Icon';
import { IconTile, LibraryTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { getLibraryIcon, LIBRARY_ICONS } from '@/constants/libraryIcons';
import { RADII, SIZES, TEXT_VARIANTS } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

interface IconPickerProps {
  icon: string;
  onChange: (icon: string) => void;
}

const LABEL_GAP = 6;

/** A library's tile, which opens the icon catalogue. It lines up with a labelled input beside it. */
export function IconPicker({ icon, onChange }: IconPickerProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openSheet = (): void => {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  };

  const selectIcon = (name: string): void => {
    onChange(name);
    setIsSheetVisible(false);
  };

  return (
    <View style={{ paddingTop: TEXT_VARIANTS.label.lineHeight * Math.min(fontScale, 2) + LABEL_GAP }}>
      <Touchable aria-label={`Icon, ${getLibraryIcon(icon).label}`} onPress={openSheet}>
        <LibraryTile icon={icon} size={SIZES.input} />
        <View style={styles.editBadge}>
          <Icon name="edit" size={12} />
        </View>
      </Touchable>
      <BottomSheet title="Choose an icon" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup" aria-label="Icons" style={styles.grid}>
          {LIBRARY_ICONS.map(({ name, label, hue }) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={label}
              aria-checked={name === icon}
              onPress={() => selectIcon(name)}
              style={styles.cell}
            >
              <View style={[styles.ring, name === icon && styles.selectedRing]}>
                <IconTile name={name} hue={hue} size={40} />
              </View>
            </Touchable>
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  editBadge: {
    position: 'absolute',
    end: -5,
    bottom: -5,
    padding: 3,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  // Six columns put the twelve icons of each hue on two lines.
  cell: { width: '16.66%', alignItems: 'center' },
  ring: { padding: 2, borderRadius: RADII.card, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.onSurface },
}));
