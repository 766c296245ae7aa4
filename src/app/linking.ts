import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { type Launch, URL_SCHEME } from './launch';
import { ROUTES, type StackParamList } from './routes';

type LinkState = PartialState<NavigationState>;
type LinkRoute = LinkState['routes'][number];

function listRoutesTo(route: LinkRoute): LinkRoute[] {
  const definition = ROUTES[route.name];
  if (!definition || 'tab' in definition)
    return [{ name: 'Tabs', state: { routes: [{ name: route.name }] } }];
  if (!definition.parent) return [{ name: 'Tabs' }, route];
  const { bookingId }: { bookingId?: string } = route.params ?? {};
  return [...listRoutesTo({ name: definition.parent, params: bookingId ? { bookingId } : undefined }), route];
}

/** Puts a screen's parents beneath it, so that Back works as if the user had navigated there. */
function createStackState(route: LinkRoute): LinkState {
  const routes = listRoutesTo(route);
  return { index: routes.length - 1, routes };
}

export function createTicketState(bookingId: string): LinkState {
  return createStackState({ name: 'Ticket', params: { bookingId } });
}

function listPaths(isTab: boolean) {
  const entries = Object.entries(ROUTES).filter(([, route]) => 'tab' in route === isTab);
  return Object.fromEntries(
    entries.map(([name, { path, alias = [] }]) => [name, { path, alias: [...alias] }]),
  );
}

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: [`${URL_SCHEME}://`],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: listPaths(true) }, ...listPaths(false) } },
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const route = state?.routes.at(-1);
    return !route || route.name === 'Tabs' ? state : createStackState(route);
  },
};

/** Returns undefined if the launch link must be parsed. Otherwise the first screen does not wait for that. */
export function createInitialState({ ticket, hasLink }: Launch): LinkState | undefined {
  if (ticket) return createTicketState(ticket.id);
  return hasLink ? undefined : { routes: [{ name: 'Tabs' }] };
}
