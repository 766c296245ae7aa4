import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type RouteParamList = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

/** A screen's props. The route table takes the screen's parameter type from here. */
export interface RouteProps<Params extends object | undefined = undefined> {
  route: { params: Params };
  navigation: NativeStackNavigationProp<RouteParamList>;
}

export type BookingRouteProps = RouteProps<{ bookingId: string }>;
