import { useFonts } from 'expo-font';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ServicesProvider } from '@/components/app/ServicesProvider';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { FONTS } from '@/constants/fonts';
import { useSnackbarLifetime } from '@/hooks/useSnackbarLifetime';
import { useStartup } from '@/hooks/useStartup';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { AppPlatform } from '@/platform';
import { RecoveryScreen } from '@/screens/RecoveryScreen';

interface AppProps {
  platform: AppPlatform;
}

function AppContent({ platform }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { result, mode, isOpening, reopenStorage } = useStartup(platform);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) platform.splashScreen.hide();
  }, [isReady, platform]);

  if (!isReady) return null;
  if (result.status === 'failed') {
    return (
      <ThemeProvider preference="system">
        <RecoveryScreen
          failure={result.failure}
          isBusy={isOpening}
          onRetry={() => reopenStorage('latest')}
          onStartAgain={() => reopenStorage('new')}
        />
      </ThemeProvider>
    );
  }
  return (
    <ServicesProvider context={result.context} initialSettings={result.settings}>
      <ErrorBoundary>
        <AppNavigator opensBackupScreen={mode === 'new'} />
      </ErrorBoundary>
    </ServicesProvider>
  );
}

export function App({ platform }: AppProps): ReactElement {
  useSnackbarLifetime();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContent platform={platform} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
