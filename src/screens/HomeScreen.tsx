import { type ReactElement, useState } from 'react';

import { HomeHeader } from '@/components/home/HomeHeader';
import { LibraryGrid } from '@/components/home/LibraryGrid';
import { LibraryMenu } from '@/components/home/LibraryMenu';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { getLibraryIcon } from '@/constants/libraryIcons';
import { SIZES, SPACING } from '@/constants/tokens';
import { usePlatform } from '@/contexts/ServicesContext';
import { useAppQuery } from '@/hooks/useServiceQuery';
import type { ScreenProps } from '@/navigation/routes';
import { listLibraries } from '@/services/libraries';
import { resetLibraryScreenState } from '@/stores/libraryScreenStore';
import type { LibrarySummary } from '@/types/library';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { haptics } = usePlatform();
  const { data: summaries, error, refetch } = useAppQuery(['libraries'], listLibraries);
  const [menuLibraryId, setMenuLibraryId] = useState<string | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const libraryCount = summaries?.length ?? 0;
  const openNewLibrary = (): void => navigation.navigate('NewLibrary');

  const openLibrary = ({ library }: LibrarySummary): void => {
    resetLibraryScreenState(library.id);
    navigation.navigate('Library', { libraryId: library.id });
  };

  const openMenu = ({ library }: LibrarySummary): void => {
    haptics.playSelection();
    setMenuLibraryId(library.id);
    setIsMenuVisible(true);
  };

  const renderContent = (): ReactElement => {
    if (error)
      return <ErrorState title="Your libraries couldn’t be loaded" error={error} onRetry={refetch} />;
    if (!summaries) return <LoadingState shape="cards" />;
    if (libraryCount === 0) {
      return (
        <EmptyState
          icon={getLibraryIcon('monitor-weight')}
          sideIcons={[getLibraryIcon('restaurant'), getLibraryIcon('vpn-key')]}
          title="Create your first library"
          message="Keep track of anything, with the fields you choose. It all stays on this phone."
        >
          <Button label="New library" icon="add" onPress={openNewLibrary} />
          <Button label="Restore a backup" variant="text" onPress={() => navigation.navigate('Restore')} />
        </EmptyState>
      );
    }
    return (
      <>
        <LibraryGrid summaries={summaries} onOpen={openLibrary} onOpenMenu={openMenu} />
        <FloatingButton label="New library" isLabelVisible onPress={openNewLibrary} />
      </>
    );
  };

  return (
    <Screen
      header={<HomeHeader libraryCount={libraryCount} />}
      snackbarOffset={libraryCount > 0 ? SIZES.floatingButton + SPACING.lg : 0}
    >
      {renderContent()}
      <LibraryMenu
        summaries={summaries ?? []}
        libraryId={menuLibraryId}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}
