import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { useSession } from '../../services/session';
import {
  portals,
  routes,
  stackedRoutes,
  tabsOf,
  type RootParams,
  type RouteName,
} from './routes';

const listParams = {
  parse: { serviceIds: (ids: string): string[] => (ids ? ids.split(',') : []) },
  stringify: { serviceIds: (ids?: string[]): string => ids?.join(',') ?? '' },
};

const pathsOf = (names: RouteName[]): Record<string, { path: string }> =>
  Object.fromEntries(
    names.map((name) => [name, { path: routes[name].path, ...listParams }]),
  );

const screens = {
  ...pathsOf(stackedRoutes),
  ...Object.fromEntries(
    portals.map((portal) => [portal, { screens: pathsOf(tabsOf(portal)) }]),
  ),
};

/** The route that back returns to from a screen opened by a link. */
function getParentRoute(name: RouteName): keyof RootParams | null {
  if (name === 'Welcome') return null;
  return routes[name].portal ?? useSession.getState().portal ?? 'Welcome';
}

/** Gives every screen a URL, and opens the app's links at a cold or warm start. */
export function createLinking(serverUrl: string): LinkingOptions<RootParams> {
  return {
    prefixes: [createURL('/'), serverUrl],
    config: { screens },
    // The default implementation drops the URL after a 150 ms timeout.
    getInitialURL: () => Linking.getInitialURL(),
    getStateFromPath(path, config) {
      // On a phone, the URL fragment would be parsed as part of the last param.
      const state = getStateFromPath(path.replace(/#.*/, ''), config);
      const [linkedRoute] = state?.routes ?? [];
      const stackRouteName = stackedRoutes.find(
        (name) => name === linkedRoute?.name,
      );
      const parentRoute = stackRouteName && getParentRoute(stackRouteName);
      return linkedRoute && parentRoute
        ? { index: 1, routes: [{ name: parentRoute }, linkedRoute] }
        : state;
    },
    // With no action, a link replaces the stack instead of pushing onto it.
    getActionFromState: () => undefined,
  };
}
