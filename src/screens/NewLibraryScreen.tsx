import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/routes';

export function NewLibraryScreen({ navigation }: ScreenProps<'NewLibrary'>): ReactElement {
  return (
    <Screen header={<Header title="New library" />}>
      <Row label="Import from CSV" onPress={() => navigation.navigate('ImportLibrary')} />
    </Screen>
  );
}
