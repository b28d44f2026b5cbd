import { QueryClientProvider } from '@tanstack/react-query';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createQueryClient } from './src/api/queryClient';
import { CrashBoundary } from './src/components/CrashBoundary';
import { ToastHost } from './src/components/ToastHost';
import { AppContext, type AppParts } from './src/hooks/useAppCore';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { i18n } from './src/i18n/i18n';
import { Navigator } from './src/navigation/Navigator';
import { PALETTES } from './src/theme/colors';
import { useFontsSettled } from './src/theme/fonts';
import { ThemeContext } from './src/theme/theme';
import { RIGHT_TO_LEFT } from './src/theme/tokens';

void SplashScreen.preventAutoHideAsync();

export function App(parts: AppParts) {
  const { services, core } = parts;
  const [queryClient] = useState(createQueryClient);
  const theme = useStore(core.settings, ({ data }) => data.theme);
  const areFontsSettled = useFontsSettled();
  const isReady = useAppLifecycle(core) && areFontsSettled;

  useEffect(() => {
    services.device.applyTheme(theme);
  }, [services, theme]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  const systemIcons = theme === 'dark' ? 'light' : 'dark';
  return (
    <GestureHandlerRootView
      style={[RIGHT_TO_LEFT, { flex: 1, backgroundColor: PALETTES[theme].page }]}
    >
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <AppContext value={parts}>
                <ThemeContext value={theme}>
                  <StatusBar style={systemIcons} />
                  <NavigationBar style={systemIcons} />
                  <CrashBoundary>
                    <Navigator />
                    <ToastHost />
                  </CrashBoundary>
                </ThemeContext>
              </AppContext>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
