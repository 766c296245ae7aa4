import type { NavigationState, PartialState } from '@react-navigation/native';
import type { StackParamList, TabParamList } from './routes';

type LinkState = PartialState<NavigationState>;
type LinkRoute = LinkState['routes'][number];

const PARENT_SCREENS: Record<string, keyof StackParamList | undefined> = {
  PassengerForm: 'Passengers',
  Vehicle: 'Passengers',
  Declarations: 'Vehicle',
  Review: 'Declarations',
  DeclarationRecord: 'Ticket',
  HealthUpdate: 'DeclarationRecord',
  Reschedule: 'Ticket',
};

const PARENT_TABS: Record<string, keyof TabParamList | undefined> = {
  Passengers: 'Book',
  Ticket: 'Trips',
  ProfileDetails: 'Profile',
  SavedPassenger: 'Profile',
  SavedVehicle: 'Profile',
  NotificationSettings: 'Profile',
  NoticeEditor: 'Notices',
  NoticeReach: 'Notices',
  SosDetail: 'Sos',
};

function listRoutesTo(route: LinkRoute): LinkRoute[] {
  const parentName = PARENT_SCREENS[route.name];
  const tabName = PARENT_TABS[route.name];
  if (!parentName) return [{ name: 'Tabs', state: tabName && { routes: [{ name: tabName }] } }, route];
  const { bookingId }: { bookingId?: string } = route.params ?? {};
  return [...listRoutesTo({ name: parentName, params: bookingId ? { bookingId } : undefined }), route];
}

function createStackState(route: LinkRoute): LinkState {
  const routes = listRoutesTo(route);
  return { index: routes.length - 1, routes };
}

export function createTicketState(bookingId: string): LinkState {
  return createStackState({ name: 'Ticket', params: { bookingId } });
}

/** Puts a linked screen's parents beneath it, so that Back works as if the user had navigated there. */
export function addParentRoutes(state: LinkState | undefined): LinkState | undefined {
  const route = state?.routes.at(-1);
  return !route || route.name === 'Tabs' ? state : createStackState(route);
}
