import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Screen, useThemeColors } from '../components/ui';
import { ParticipationSync } from '../features/participation/components/ParticipationSync';
import { useAccountReconciliation } from '../features/participation/hooks/useAccountReconciliation';
import { useRatingSync } from '../features/rating/hooks/useRatingSync';
import { useStartup } from './useStartup';

/** In a lower window, a task's header and keypad leave no room for its listing. */
const MIN_LANDSCAPE_HEIGHT = 500;

/** Runs the work that continues on every screen, without rendering the navigator again. */
function BackgroundSync(): ReactElement {
  useAccountReconciliation();
  useRatingSync();
  return <ParticipationSync />;
}

export function RootLayout(): ReactElement {
  const colors = useThemeColors();
  const { width, height } = useWindowDimensions();
  const canRotate = Math.min(width, height) >= MIN_LANDSCAPE_HEIGHT;
  const isReady = useStartup();
  if (!isReady) {
    return <Screen />;
  }
  // The native stack shows the theme's background around the screens during a transition.
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <BackgroundSync />
      <Stack
        screenOptions={{
          headerShown: false,
          orientation: canRotate ? 'default' : 'portrait_up',
          // From iOS 26 the default is true, which competes with dragging a listing or a slider.
          fullScreenGestureEnabled: false,
        }}
      />
    </ThemeProvider>
  );
}
