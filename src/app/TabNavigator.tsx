import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useRole } from '@/core/account';
import { ROUTES } from './routes';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const role = useRole();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(ROUTES).map(
        ([name, route]) =>
          'tab' in route &&
          route.tab.role === role && (
            <Tab.Screen key={name} name={name} getComponent={route.getScreen as () => ComponentType} />
          ),
      )}
    </Tab.Navigator>
  );
}
