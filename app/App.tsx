import '@/lib/time/polyfills';

import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { AppServicesContext } from '@/hooks/useServices';
import type { Adapters } from '@/lib/adapters';
import { createAppServices } from '@/stores/appServices';

import { SessionGate } from './SessionGate';
import { useAppFonts } from './useAppFonts';

export interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps): ReactElement | null {
  const [services] = useState(() => createAppServices(adapters, apiUrl));
  const areFontsReady = useAppFonts();

  useEffect(() => {
    const { restore, dispose } = services.session.getState();
    void restore();
    return () => void dispose();
  }, [services]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppServicesContext value={services}>
          <I18nextProvider i18n={services.i18n}>
            <ThemeProvider>
              <SessionGate />
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </AppServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
