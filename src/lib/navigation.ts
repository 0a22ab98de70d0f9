import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The routes declared in navigation/, which screens cannot import. */
export type RouteParams = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export interface ScreenProps<Name extends keyof RouteParams> {
  route: { params: RouteParams[Name] };
}

export interface TabScreenProps<Name extends keyof TabRouteParams> {
  route: { params?: TabRouteParams[Name] };
}

export const DEEP_LINK_PREFIX = 'rampa://';

/** `useNavigation` with the stack's actions (`push`, `replace`, `popTo`) typed. */
export const useStackNavigation = () => useNavigation<NativeStackNavigationProp<RouteParams>>();
