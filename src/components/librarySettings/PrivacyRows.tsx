import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import type { PasswordMode } from '@/navigation/routes';
import { hasPassword, lockLibrary } from '@/services/locks/lockSession';
import { showSnackbar } from '@/stores/snackbarStore';

export function PrivacyRows(): ReactElement {
  const context = useServiceContext();
  const navigation = useNavigation();
  const { library } = useLibrary();
  const openPasswordScreen = (mode: PasswordMode): void =>
    navigation.navigate('LibraryPassword', { libraryId: library.id, mode });

  const lockAndLeave = (): void => {
    navigation.navigate('Home', undefined, { pop: true });
    lockLibrary(context, library.id);
    showSnackbar({ text: 'Library locked' });
  };

  if (!hasPassword(library)) {
    return (
      <RowGroup title="Privacy">
        <Row
          label="Set password"
          icon="lock-outline"
          value="Off"
          hasChevron
          onPress={() => openPasswordScreen('set')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup title="Privacy">
      <Row label="Lock now" icon="lock-outline" onPress={lockAndLeave} />
      <Row label="Change password" icon="password" hasChevron onPress={() => openPasswordScreen('change')} />
      <Row label="Remove password" icon="lock-open" hasChevron onPress={() => openPasswordScreen('remove')} />
    </RowGroup>
  );
}
