import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';

export function LibrarySettingsScreen({ navigation, route }: ScreenProps<'LibrarySettings'>): ReactElement {
  const { libraryId } = route.params;
  return (
    <Screen header={<Header title="Library settings" />}>
      <Row
        label="Set password"
        value="Off"
        onPress={() => navigation.navigate('LibraryPassword', { libraryId, mode: 'set' })}
      />
      <Row label="Import from CSV" onPress={() => navigation.navigate('ImportRecords', { libraryId })} />
      <Row label="Export as CSV" onPress={() => navigation.navigate('ExportRecords', { libraryId })} />
    </Screen>
  );
}
