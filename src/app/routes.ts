import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { IconName } from '@/components/Icon';
import type { Role } from '@/domain/account';
import type { Access } from '@/domain/common/operation';
import {
  NotificationSettingsScreen,
  PrivacyScreen,
  ProfileDetailsScreen,
  ProfileScreen,
  SavedPassengerScreen,
  SavedVehicleScreen,
  SignInScreen,
} from '@/features/account';
import { AlertsScreen } from '@/features/alert';
import {
  BookScreen,
  DeclarationsScreen,
  PassengerFormScreen,
  PassengersScreen,
  ReviewScreen,
  VehicleScreen,
} from '@/features/booking';
import {
  CorrectPassengerScreen,
  RemovePassengersScreen,
  ReplacePassengerScreen,
  RescheduleScreen,
  ResponsibleAdultScreen,
  TripDetailsScreen,
} from '@/features/change';
import { JoinScreen } from '@/features/companion';
import {
  DeclarationRecordScreen,
  FormEditorScreen,
  FormVersionsScreen,
  HealthUpdateScreen,
} from '@/features/declaration';
import { ExploreScreen } from '@/features/explore';
import { OfficeOnTrailScreen, OnTrailScreen, ScanScreen, TodayScreen } from '@/features/gate';
import { NoticeEditorScreen, NoticeListScreen, NoticeReachScreen, NoticeScreen } from '@/features/notice';
import {
  AuditLogScreen,
  BookingFileScreen,
  BookingsScreen,
  SlotsScreen,
  StaffMenuScreen,
  StaffScreen,
  TakingsScreen,
} from '@/features/office';
import { RefundsScreen } from '@/features/payment';
import { ReportSightingScreen } from '@/features/sighting';
import { ActiveTrekScreen, GroupScreen, SosDetailScreen, SosListScreen } from '@/features/sos';
import { SystemStatusScreen } from '@/features/system';
import { CloseDatesScreen, DailyPatternScreen, FieldGuideScreen, TrekEditorScreen } from '@/features/trail';
import { TicketScreen, TripsScreen } from '@/features/trips';

interface RouteBase {
  path: string;
  /** Other paths that open the screen. */
  alias?: readonly string[];
  /** A function, so that a screen's module is evaluated only when the screen is first shown. */
  getScreen: () => (props: never) => unknown;
}

export interface TabRoute extends RouteBase {
  tab: { role: Role; label: string; icon: IconName };
}

interface StackRoute extends RouteBase {
  access: Access;
  /** The route that Back leads to when a link opens this one. */
  parent?: string;
  options?: NativeStackNavigationOptions;
}

export type Route = TabRoute | StackRoute;

/** Every screen. The navigators, the links, Back from a link and the parameter types all come from here. */
// prettier-ignore
const ROUTE_TABLE = {
  Explore: { path: '', getScreen: () => ExploreScreen, tab: { role: 'trekker', label: 'Explore', icon: 'compass-outline' } },
  Book: { path: 'book', getScreen: () => BookScreen, tab: { role: 'trekker', label: 'Book', icon: 'calendar-plus' } },
  Trips: { path: 'trips', getScreen: () => TripsScreen, tab: { role: 'trekker', label: 'Trips', icon: 'ticket-confirmation-outline' } },
  Alerts: { path: 'alerts', getScreen: () => AlertsScreen, tab: { role: 'trekker', label: 'Alerts', icon: 'bell-outline' } },
  Profile: { path: 'profile', getScreen: () => ProfileScreen, tab: { role: 'trekker', label: 'Profile', icon: 'account-circle-outline' } },
  Scan: { path: 'gate/scan', getScreen: () => ScanScreen, tab: { role: 'gate', label: 'Scan', icon: 'qrcode-scan' } },
  OnTrail: { path: 'gate/on-trail', getScreen: () => OnTrailScreen, tab: { role: 'gate', label: 'On trail', icon: 'hiking' } },
  Slots: { path: 'admin/slots', getScreen: () => SlotsScreen, tab: { role: 'admin', label: 'Slots', icon: 'calendar-month-outline' } },
  Notices: { path: 'admin/notices', getScreen: () => NoticeListScreen, tab: { role: 'admin', label: 'Notices', icon: 'bullhorn-outline' } },
  Sos: { path: 'admin/sos', getScreen: () => SosListScreen, tab: { role: 'admin', label: 'SOS', icon: 'lifebuoy' } },

  SignIn: { path: 'sign-in', getScreen: () => SignInScreen, access: 'guest' },
  Notice: { path: 'notice/:noticeId', getScreen: () => NoticeScreen, access: 'guest' },
  FieldGuide: { path: 'field-guide', getScreen: () => FieldGuideScreen, access: 'guest' },
  Privacy: { path: 'privacy', getScreen: () => PrivacyScreen, access: 'guest' },

  Passengers: { path: 'book/passengers', getScreen: () => PassengersScreen, access: 'user', parent: 'Book' },
  PassengerForm: { path: 'book/passenger', getScreen: () => PassengerFormScreen, access: 'user', parent: 'Passengers' },
  Vehicle: { path: 'book/vehicle', getScreen: () => VehicleScreen, access: 'user', parent: 'Passengers' },
  Declarations: { path: 'book/declarations', getScreen: () => DeclarationsScreen, access: 'user', parent: 'Vehicle' },
  Review: { path: 'book/review', getScreen: () => ReviewScreen, access: 'user', parent: 'Declarations' },

  Ticket: { path: 'ticket/:bookingId', getScreen: () => TicketScreen, access: 'guest', parent: 'Trips' },
  DeclarationRecord: { path: 'ticket/:bookingId/declarations', getScreen: () => DeclarationRecordScreen, access: 'user', parent: 'Ticket' },
  HealthUpdate: { path: 'ticket/:bookingId/health/:passengerId', getScreen: () => HealthUpdateScreen, access: 'user', parent: 'DeclarationRecord' },
  Reschedule: { path: 'ticket/:bookingId/reschedule', getScreen: () => RescheduleScreen, access: 'user', parent: 'Ticket' },
  RemovePassengers: { path: 'ticket/:bookingId/remove', getScreen: () => RemovePassengersScreen, access: 'user', parent: 'Ticket' },
  ReplacePassenger: { path: 'ticket/:bookingId/replace/:passengerId', getScreen: () => ReplacePassengerScreen, access: 'user', parent: 'Ticket' },
  CorrectPassenger: { path: 'ticket/:bookingId/correct/:passengerId', getScreen: () => CorrectPassengerScreen, access: 'user', parent: 'Ticket' },
  TripDetails: { path: 'ticket/:bookingId/details', getScreen: () => TripDetailsScreen, access: 'user', parent: 'Ticket' },
  ResponsibleAdult: { path: 'ticket/:bookingId/adult', getScreen: () => ResponsibleAdultScreen, access: 'user', parent: 'Ticket' },
  Join: { path: 'join/:code?', getScreen: () => JoinScreen, access: 'guest', parent: 'Trips' },
  // From iOS 26 the back swipe starts anywhere on the screen, and would cancel the SOS hold.
  ActiveTrek: { path: 'ticket/:bookingId/trek', getScreen: () => ActiveTrekScreen, access: 'user', options: { fullScreenGestureEnabled: false } },

  ReportSighting: { path: 'report', getScreen: () => ReportSightingScreen, access: 'user' },
  ProfileDetails: { path: 'profile/details', getScreen: () => ProfileDetailsScreen, access: 'user', parent: 'Profile' },
  SavedPassenger: { path: 'profile/passenger', getScreen: () => SavedPassengerScreen, access: 'user', parent: 'Profile' },
  SavedVehicle: { path: 'profile/vehicle', getScreen: () => SavedVehicleScreen, access: 'user', parent: 'Profile' },
  NotificationSettings: { path: 'profile/notifications', getScreen: () => NotificationSettingsScreen, access: 'user', parent: 'Profile' },

  StaffMenu: { path: 'staff/menu', getScreen: () => StaffMenuScreen, access: 'gate' },
  StaffTrips: { path: 'staff/trips', getScreen: () => TripsScreen, access: 'gate' },

  Today: { path: 'gate/today', getScreen: () => TodayScreen, access: 'gate' },
  Group: { path: 'staff/group/:bookingId', getScreen: () => GroupScreen, access: 'gate' },
  OfficeOnTrail: { path: 'admin/on-trail', getScreen: () => OfficeOnTrailScreen, access: 'admin', parent: 'Sos' },
  TrekEditor: { path: 'admin/trek', getScreen: () => TrekEditorScreen, access: 'admin' },
  DailyPattern: { path: 'admin/pattern', getScreen: () => DailyPatternScreen, access: 'admin' },
  CloseDates: { path: 'admin/close-dates', getScreen: () => CloseDatesScreen, access: 'admin' },
  NoticeEditor: { path: 'admin/notice-editor', getScreen: () => NoticeEditorScreen, access: 'admin', parent: 'Notices' },
  NoticeReach: { path: 'admin/notices/:noticeId', getScreen: () => NoticeReachScreen, access: 'admin', parent: 'Notices' },
  SosDetail: { path: 'admin/sos/:sosId', getScreen: () => SosDetailScreen, access: 'admin', parent: 'Sos' },
  Refunds: { path: 'admin/refunds', getScreen: () => RefundsScreen, access: 'admin' },
  Staff: { path: 'admin/staff', getScreen: () => StaffScreen, access: 'admin' },
  SystemStatus: { path: 'admin/status', getScreen: () => SystemStatusScreen, access: 'admin' },
  AuditLog: { path: 'admin/log', getScreen: () => AuditLogScreen, access: 'admin' },
  FormVersions: { path: 'admin/form', getScreen: () => FormVersionsScreen, access: 'admin' },
  FormEditor: { path: 'admin/form-editor', getScreen: () => FormEditorScreen, access: 'admin' },
  Bookings: { path: 'admin/bookings', alias: ['admin/declarations'], getScreen: () => BookingsScreen, access: 'admin' },
  BookingFile: { path: 'admin/bookings/:bookingId', getScreen: () => BookingFileScreen, access: 'admin' },
  Takings: { path: 'admin/takings', getScreen: () => TakingsScreen, access: 'admin' },
} as const;

export const ROUTES: Record<string, Route> = ROUTE_TABLE;

type RouteTable = typeof ROUTE_TABLE;
type RouteName = keyof RouteTable;
type TabName = { [Name in RouteName]: 'tab' extends keyof RouteTable[Name] ? Name : never }[RouteName];

type ScreenParams<Name extends RouteName> =
  Parameters<ReturnType<RouteTable[Name]['getScreen']>> extends [{ route: { params: infer Params } }]
    ? Params
    : undefined;

export type TabParamList = { [Name in TabName]: ScreenParams<Name> };
export type StackParamList = { [Name in Exclude<RouteName, TabName>]: ScreenParams<Name> } & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParamList {}
  }
}
