import { type ReactElement, useState } from 'react';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAppQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/routes';
import { listLibraries } from '@/services/libraries';
import { resetLibraryScreenState } from '@/stores/libraryScreenStore';
import { formatEntryCount } from '@/utils/phrases';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { data: summaries = [] } = useAppQuery(['libraries'], listLibraries);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const openLibrary = (libraryId: string): void => {
    resetLibraryScreenState(libraryId);
    navigation.navigate('Library', { libraryId });
  };
  return (
    <Screen
      header={
        <Header title="Fieldkeep">
          <IconButton
            icon="search"
            label="Search all libraries"
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton icon="more-vert" label="Menu" onPress={() => setIsMenuVisible(true)} />
        </Header>
      }
    >
      {summaries.map(({ library, recordCount }) => (
        <Row
          key={library.id}
          label={library.name}
          value={recordCount === null ? 'Locked' : formatEntryCount(recordCount)}
          onPress={() => openLibrary(library.id)}
        />
      ))}
      <FloatingButton label="New library" isLabelVisible onPress={() => navigation.navigate('NewLibrary')} />
      <MenuSheet
        title="Fieldkeep"
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[{ label: 'Backup & Restore', icon: 'backup', onSelect: () => navigation.navigate('Backup') }]}
      />
    </Screen>
  );
}
