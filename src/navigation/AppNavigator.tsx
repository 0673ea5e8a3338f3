import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { LibraryGate } from '@/components/locks/LibraryGate';
import { useTheme } from '@/contexts/ThemeContext';
import { AppSettingsScreen } from '@/screens/AppSettingsScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { CreateLibraryScreen } from '@/screens/CreateLibraryScreen';
import { DuplicateLibraryScreen } from '@/screens/DuplicateLibraryScreen';
import { EditFieldsScreen } from '@/screens/EditFieldsScreen';
import { ExportRecordsScreen } from '@/screens/ExportRecordsScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { ImportLibraryScreen } from '@/screens/ImportLibraryScreen';
import { ImportRecordsScreen } from '@/screens/ImportRecordsScreen';
import { LibraryPasswordScreen } from '@/screens/LibraryPasswordScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { LibrarySettingsScreen } from '@/screens/LibrarySettingsScreen';
import { NewLibraryScreen } from '@/screens/NewLibraryScreen';
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeletedScreen';
import { RecordDetailScreen } from '@/screens/RecordDetailScreen';
import { RecordEditorScreen } from '@/screens/RecordEditorScreen';
import { RestoreScreen } from '@/screens/RestoreScreen';
import { SearchScreen } from '@/screens/SearchScreen';

import type { RouteParams } from './routes';

interface AppNavigatorProps {
  opensBackupScreen: boolean;
}

const Stack = createStackNavigator<RouteParams>();

const BACKUP_STATE = { routes: [{ name: 'Home' }, { name: 'Backup' }] };

export function AppNavigator({ opensBackupScreen }: AppNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      initialState={opensBackupScreen ? BACKUP_STATE : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // Without a bounded height, FlashList renders every row instead of recycling.
          cardStyle: { flex: 1 },
          // Without an animation, a detached screen loses its layout, and its FlashList mounts every row.
          ...(isMotionReduced && { animation: 'none', detachPreviousScreen: false }),
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
        <Stack.Screen name="NewLibrary" component={NewLibraryScreen} />
        <Stack.Screen name="CreateLibrary" component={CreateLibraryScreen} />
        <Stack.Screen name="ImportLibrary" component={ImportLibraryScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Group screenLayout={({ children }) => <LibraryGate>{children}</LibraryGate>}>
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="LibrarySettings" component={LibrarySettingsScreen} />
          <Stack.Screen name="EditFields" component={EditFieldsScreen} />
          <Stack.Screen name="DuplicateLibrary" component={DuplicateLibraryScreen} />
          <Stack.Screen name="LibraryPassword" component={LibraryPasswordScreen} />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
          <Stack.Screen name="ImportRecords" component={ImportRecordsScreen} />
          <Stack.Screen name="ExportRecords" component={ExportRecordsScreen} />
          <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
          <Stack.Screen name="RecordEditor" component={RecordEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
