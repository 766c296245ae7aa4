import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { enableScreens } from 'react-native-screens';
import { queryClient } from '@/core/server/queryClient';
import { BootScreen } from './BootScreen';
import type { Launch } from './launch';
import { LINKING } from './linking';
import { navigationRef, useNavigationEffects } from './navigationEffects';
import { createTicketState } from './parentRoutes';
import { RootNavigator } from './RootNavigator';
import { NAVIGATION_THEME, PAPER_THEME } from './themes';
import { useAppSync } from './useAppSync';

// The default on phones. On the web it removes inactive tabs from the keyboard focus order.
if (Platform.OS === 'web') enableScreens();

/** Renders nothing, so that its store subscriptions do not re-render the navigators. */
function AppEffects({ isNavigationReady }: { isNavigationReady: boolean }) {
  useAppSync();
  useNavigationEffects(isNavigationReady);
  return null;
}

export function MainApp({ launch }: { launch: Launch }) {
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider theme={PAPER_THEME}>
          <StatusBar style="dark" />
          <NavigationContainer
            ref={navigationRef}
            theme={NAVIGATION_THEME}
            linking={LINKING}
            initialState={launch.ticket && createTicketState(launch.ticket.id)}
            fallback={<BootScreen ticket={launch.ticket} />}
            documentTitle={{ enabled: false }}
            onReady={() => setIsNavigationReady(true)}
          >
            <RootNavigator />
          </NavigationContainer>
          <AppEffects isNavigationReady={isNavigationReady} />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
