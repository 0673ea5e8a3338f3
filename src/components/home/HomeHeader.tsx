import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { SPACING } from '@/constants/tokens';
import { formatLibraryCount } from '@/utils/phrases';

interface HomeHeaderProps {
  libraryCount: number;
}

export function HomeHeader({ libraryCount }: HomeHeaderProps): ReactElement {
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          Fieldkeep
        </AppText>
        {libraryCount > 0 && (
          <IconButton
            icon="search"
            label="Search all libraries"
            onPress={() => navigation.navigate('Search')}
          />
        )}
        <IconButton icon="more-vert" label="Menu" onPress={() => setIsMenuVisible(true)} />
      </View>
      {libraryCount > 0 && (
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.count}>
          {formatLibraryCount(libraryCount)}
        </AppText>
      )}
      <MenuSheet
        title="Menu"
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          {
            label: 'Backup & Restore',
            icon: 'settings-backup-restore',
            onSelect: () => navigation.navigate('Backup'),
          },
          { label: 'Settings', icon: 'settings', onSelect: () => navigation.navigate('AppSettings') },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: 20, paddingEnd: 6, paddingVertical: SPACING.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  count: { marginTop: -SPACING.xs },
});
