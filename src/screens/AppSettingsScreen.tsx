import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemePicker } from '@/components/appSettings/ThemePicker';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useServiceContext } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppQuery } from '@/hooks/useServiceQuery';
import { getSettings, updateSettings } from '@/services/settings';
import type { ThemePreference } from '@/types/settings';

export function AppSettingsScreen(): ReactElement {
  const context = useServiceContext();
  const action = useAction();
  const { data: settings } = useAppQuery(['settings'], getSettings);

  const saveTheme = (themePreference: ThemePreference): void => {
    context.platform.haptics.playSelection();
    action.run(() => updateSettings(context, { themePreference }), 'The theme couldn’t be saved. Try again.');
  };

  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent>
        <View>
          <SectionTitle>Theme</SectionTitle>
          <ThemePicker preference={settings?.themePreference} onChange={saveTheme} />
        </View>
        <RowGroup title="Privacy">
          <Row
            icon="smartphone"
            label="Everything stays on this phone"
            description="Fieldkeep has no account, no ads and no analytics. It collects nothing and sends nothing."
          />
          <Row
            icon="ios-share"
            label="You decide what leaves it"
            description="Only what you back up, export, copy or open in another app. Keep a backup: if the phone is lost, nobody else has your entries."
          />
        </RowGroup>
        <RowGroup title="About">
          <Row icon="info-outline" label="Version" value={context.platform.appVersion} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
