import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '@/core/account/useSession';
import { NotificationSettingsScreen } from '@/features/account/screens/NotificationSettingsScreen';
import { PrivacyScreen } from '@/features/account/screens/PrivacyScreen';
import { ProfileDetailsScreen } from '@/features/account/screens/ProfileDetailsScreen';
import { SavedPassengerScreen } from '@/features/account/screens/SavedPassengerScreen';
import { SavedVehicleScreen } from '@/features/account/screens/SavedVehicleScreen';
import { SignInScreen } from '@/features/account/screens/SignInScreen';
import { AuditLogScreen } from '@/features/office/screens/AuditLogScreen';
import { CloseDatesScreen } from '@/features/trail/screens/CloseDatesScreen';
import { DailyPatternScreen } from '@/features/trail/screens/DailyPatternScreen';
import { RefundsScreen } from '@/features/payment/RefundsScreen';
import { StaffMenuScreen } from '@/features/office/screens/StaffMenuScreen';
import { StaffScreen } from '@/features/office/screens/StaffScreen';
import { TrekEditorScreen } from '@/features/trail/screens/TrekEditorScreen';
import { PassengerFormScreen } from '@/features/booking/screens/PassengerFormScreen';
import { PassengersScreen } from '@/features/booking/screens/PassengersScreen';
import { ReviewScreen } from '@/features/booking/screens/ReviewScreen';
import { VehicleScreen } from '@/features/booking/screens/VehicleScreen';
import { DeclarationLookupScreen } from '@/features/declaration/screens/DeclarationLookupScreen';
import { DeclarationRecordScreen } from '@/features/declaration/screens/DeclarationRecordScreen';
import { DeclarationsScreen } from '@/features/booking/screens/DeclarationsScreen';
import { FormEditorScreen } from '@/features/declaration/screens/FormEditorScreen';
import { FormVersionsScreen } from '@/features/declaration/screens/FormVersionsScreen';
import { HealthUpdateScreen } from '@/features/declaration/screens/HealthUpdateScreen';
import { FieldGuideScreen } from '@/features/trail/screens/FieldGuideScreen';
import { NoticeEditorScreen } from '@/features/notice/screens/NoticeEditorScreen';
import { NoticeReachScreen } from '@/features/notice/screens/NoticeReachScreen';
import { NoticeScreen } from '@/features/notice/screens/NoticeScreen';
import { ActiveTrekScreen } from '@/features/sos/screens/ActiveTrekScreen';
import { SosDetailScreen } from '@/features/sos/screens/SosDetailScreen';
import { RescheduleScreen } from '@/features/trips/screens/RescheduleScreen';
import { TicketScreen } from '@/features/trips/screens/TicketScreen';
import { TripsScreen } from '@/features/trips/screens/TripsScreen';
import type { StackParamList } from './routes';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator() {
  const session = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenBoundary}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Notice" component={NoticeScreen} />
      <Stack.Screen name="FieldGuide" component={FieldGuideScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Ticket" component={TicketScreen} />
      {session && (
        <Stack.Group navigationKey={session.userId}>
          <Stack.Screen name="Passengers" component={PassengersScreen} />
          <Stack.Screen name="PassengerForm" component={PassengerFormScreen} />
          <Stack.Screen name="Vehicle" component={VehicleScreen} />
          <Stack.Screen name="Declarations" component={DeclarationsScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="DeclarationRecord" component={DeclarationRecordScreen} />
          <Stack.Screen name="HealthUpdate" component={HealthUpdateScreen} />
          <Stack.Screen name="Reschedule" component={RescheduleScreen} />
          <Stack.Screen name="ActiveTrek" component={ActiveTrekScreen} />
          <Stack.Screen name="ProfileDetails" component={ProfileDetailsScreen} />
          <Stack.Screen name="SavedPassenger" component={SavedPassengerScreen} />
          <Stack.Screen name="SavedVehicle" component={SavedVehicleScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        </Stack.Group>
      )}
      {session && session.role !== 'trekker' && (
        <Stack.Group>
          <Stack.Screen name="StaffMenu" component={StaffMenuScreen} />
          <Stack.Screen name="StaffTrips" component={TripsScreen} />
        </Stack.Group>
      )}
      {session?.role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="TrekEditor" component={TrekEditorScreen} />
          <Stack.Screen name="DailyPattern" component={DailyPatternScreen} />
          <Stack.Screen name="CloseDates" component={CloseDatesScreen} />
          <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
          <Stack.Screen name="NoticeReach" component={NoticeReachScreen} />
          <Stack.Screen name="SosDetail" component={SosDetailScreen} />
          <Stack.Screen name="Refunds" component={RefundsScreen} />
          <Stack.Screen name="Staff" component={StaffScreen} />
          <Stack.Screen name="AuditLog" component={AuditLogScreen} />
          <Stack.Screen name="FormVersions" component={FormVersionsScreen} />
          <Stack.Screen name="FormEditor" component={FormEditorScreen} />
          <Stack.Screen name="DeclarationLookup" component={DeclarationLookupScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
