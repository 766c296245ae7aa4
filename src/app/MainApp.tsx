import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { Deferred } from '@/components/Deferred';
import { ShellContext } from '@/components/ShellContext';
import { COLORS } from '@/constants/colors';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { BootScreen } from './BootScreen';
import type { Launch } from './launch';
import { createTicketState, LINKING } from './linking';
import { navigationRef, useNavigationEffects } from './navigationEffects';
import { RootNavigator } from './RootNavigator';
import { ScreenBanners } from './ScreenBanners';
import { useAppSync } from './useAppSync';

// The default on phones. On the web it removes inactive tabs from the keyboard focus order.
if (Platform.OS === 'web') enableScreens();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.page },
};

/** Renders nothing, so that its store subscriptions do not re-render the navigators. */
function AppEffects() {
  useAppSync();
  useNavigationEffects();
  return null;
}

function ShellProvider({ children }: PropsWithChildren) {
  const isOffline = useIsOffline();
  const shell = useMemo(() => ({ isOffline, screenBanners: <ScreenBanners /> }), [isOffline]);
  return <ShellContext value={shell}>{children}</ShellContext>;
}

export function MainApp({ launch }: { launch: Launch }) {
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  return (
    <ShellProvider>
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
      {isNavigationReady && <Deferred>{() => <AppEffects />}</Deferred>}
    </ShellProvider>
  );
}
