import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRole } from '@/core/account/useSession';
import { ProfileScreen } from '@/features/account/screens/ProfileScreen';
import { SlotsScreen } from '@/features/trail/screens/SlotsScreen';
import { AlertsScreen } from '@/features/alert/screens/AlertsScreen';
import { BookScreen } from '@/features/booking/screens/BookScreen';
import { ExploreScreen } from '@/features/explore/ExploreScreen';
import { OnTrailScreen } from '@/features/gate/screens/OnTrailScreen';
import { ScanScreen } from '@/features/gate/screens/ScanScreen';
import { NoticeListScreen } from '@/features/notice/screens/NoticeListScreen';
import { SosListScreen } from '@/features/sos/screens/SosListScreen';
import { TripsScreen } from '@/features/trips/screens/TripsScreen';
import type { TabParamList } from './routes';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const role = useRole();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      {role === 'trekker' && (
        <Tab.Group>
          <Tab.Screen name="Explore" component={ExploreScreen} />
          <Tab.Screen name="Book" component={BookScreen} />
          <Tab.Screen name="Trips" component={TripsScreen} />
          <Tab.Screen name="Alerts" component={AlertsScreen} />
          <Tab.Screen name="Profile" component={ProfileScreen} />
        </Tab.Group>
      )}
      {role === 'gate' && (
        <Tab.Group>
          <Tab.Screen name="Scan" component={ScanScreen} />
          <Tab.Screen name="OnTrail" component={OnTrailScreen} />
        </Tab.Group>
      )}
      {role === 'admin' && (
        <Tab.Group>
          <Tab.Screen name="Slots" component={SlotsScreen} />
          <Tab.Screen name="Notices" component={NoticeListScreen} />
          <Tab.Screen name="Sos" component={SosListScreen} />
        </Tab.Group>
      )}
    </Tab.Navigator>
  );
}
