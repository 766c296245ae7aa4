import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type BookingParams = { bookingId: string };

export type TabParamList = {
  Explore: undefined;
  Book: undefined;
  Trips: undefined;
  Alerts: undefined;
  Profile: undefined;
  Scan: undefined;
  OnTrail: undefined;
  Slots: { date: string } | undefined;
  Notices: { phase: string } | undefined;
  Sos: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: { shouldReturn: boolean } | undefined;
  Notice: { noticeId: string };
  FieldGuide: undefined;
  Privacy: undefined;
  Ticket: BookingParams;

  Passengers: undefined;
  /** `passengerId` edits a passenger; `replacedId` enters a different person at that passenger's index. */
  PassengerForm: { passengerId?: string; replacedId?: string } | undefined;
  Vehicle: undefined;
  Declarations: undefined;
  Review: undefined;
  DeclarationRecord: BookingParams;
  HealthUpdate: BookingParams & { passengerId: string };
  Reschedule: BookingParams;
  ActiveTrek: BookingParams;
  ProfileDetails: undefined;
  SavedPassenger: { passengerId: string } | undefined;
  SavedVehicle: { vehicleId: string } | undefined;
  NotificationSettings: undefined;

  StaffMenu: undefined;
  StaffTrips: undefined;
  TrekEditor: undefined;
  DailyPattern: undefined;
  CloseDates: { date: string } | undefined;
  NoticeEditor: { noticeId: string } | undefined;
  NoticeReach: { noticeId: string };
  SosDetail: { sosId: string };
  Refunds: undefined;
  Staff: undefined;
  AuditLog: undefined;
  FormVersions: undefined;
  FormEditor: undefined;
  DeclarationLookup: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParamList {}
  }
}
