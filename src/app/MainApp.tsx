import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, startTransition, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { KeyboardRoot } from '@/components/keyboard';
import { ShellContext } from '@/components/ShellContext';
import { COLORS } from '@/constants/colors';
import { runAfterPaint } from '@/lib/afterPaint';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { BootScreen } from './BootScreen';
import type { Launch } from './launch';
import { createInitialState, LINKING } from './linking';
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

function ShellProvider({ hasStarted, children }: PropsWithChildren<{ hasStarted: boolean }>) {
  const isOffline = useIsOffline();
  const shell = useMemo(
    () => ({ hasStarted, isOffline, screenBanners: hasStarted && <ScreenBanners /> }),
    [hasStarted, isOffline],
  );
  return <ShellContext value={shell}>{children}</ShellContext>;
}

export function MainApp({ launch }: { launch: Launch }) {
  const [hasStarted, setHasStarted] = useState(false);
  const [initialState] = useState(() => createInitialState(launch));
  return (
    <ShellProvider hasStarted={hasStarted}>
      <StatusBar style="dark" />
      <NavigationContainer
        ref={navigationRef}
        theme={NAVIGATION_THEME}
        // Compiling the link patterns is slow, so a launch that needs none does it after the first frame.
        linking={hasStarted || !initialState ? LINKING : undefined}
        initialState={initialState}
        fallback={<BootScreen ticket={launch.ticket} />}
        documentTitle={{ enabled: false }}
        onReady={() => runAfterPaint(() => startTransition(() => setHasStarted(true)))}
      >
        <KeyboardRoot>
          <RootNavigator />
        </KeyboardRoot>
      </NavigationContainer>
      {hasStarted && <AppEffects />}
    </ShellProvider>
  );
}
