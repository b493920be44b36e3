import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeColorsProvider } from './components/ui';
import { routeContext } from './routeContext';
import { ServicesContext, type Services } from './services/services';
import { useAppQueryClient } from './useAppQueryClient';

void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  const queryClient = useAppQueryClient(services.networkStatus);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ThemeColorsProvider>
              <ExpoRoot context={routeContext} />
            </ThemeColorsProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
