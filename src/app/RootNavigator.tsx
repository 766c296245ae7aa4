import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { type Session, useSession } from '@/core/account';
import type { Access } from '@/domain/common/operation';
import { ROUTES } from './routes';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function canOpen(access: Access, session: Session | null): boolean {
  if (access === 'guest') return true;
  return session !== null && (access === 'user' || session.role === 'admin' || session.role === access);
}

export function RootNavigator() {
  const session = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenBoundary}>
      <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
      {Object.entries(ROUTES).map(
        ([name, route]) =>
          'access' in route &&
          canOpen(route.access, session) && (
            <Stack.Screen
              key={name}
              name={name}
              navigationKey={route.access === 'guest' ? undefined : session?.userId}
              getComponent={route.getScreen as () => ComponentType}
              options={route.options}
            />
          ),
      )}
    </Stack.Navigator>
  );
}
