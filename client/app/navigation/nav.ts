import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useSession, type Portal } from '../../services/session';
import {
  routes,
  type RootParams,
  type RouteName,
  type RouteParams,
} from './routes';

export const navigationRef = createNavigationContainerRef<RootParams>();

type Destination = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[RouteName];

/** The bottom of the stack when nothing says otherwise. */
export function homeRoute(): keyof RootParams {
  const { portal, token } = useSession.getState();
  return portal ?? (token ? 'SignIn' : 'Welcome');
}

/** A first screen's effect, or a tapped notification, can come before this. */
function whenReady(move: () => void): void {
  if (navigationRef.isReady()) return move();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    move();
  });
}

function restart(name: keyof RootParams, params?: object): void {
  whenReady(() =>
    navigationRef.resetRoot({ index: 0, routes: [{ name, params }] }),
  );
}

function openTab(portal: Portal, screen: RouteName, params?: object): void {
  if (navigationRef.getRootState()?.routes[0]?.name === portal) {
    navigationRef.dispatch(StackActions.popTo(portal, { screen, params }));
  } else {
    restart(portal, { screen, params });
  }
}

/** Moves between screens by their names alone, wherever they are nested. */
export const nav = {
  /** Opening a tab closes the screens above it, and switches to its portal. */
  go(...[name, params]: Destination): void {
    const { portal, tab } = routes[name];
    whenReady(() => {
      if (portal && tab) openTab(portal, name, params);
      else navigationRef.dispatch(CommonActions.navigate(name, params));
    });
  },

  /** Takes the place of the current screen, so that back skips it. */
  replace(...[name, params]: Destination): void {
    whenReady(() => navigationRef.dispatch(StackActions.replace(name, params)));
  },

  back(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
    else restart('Welcome');
  },

  /** Changes the current screen's params, and with them its URL. */
  setParams<Name extends RouteName>(
    params: Partial<NonNullable<RouteParams[Name]>>,
  ): void {
    whenReady(() => navigationRef.dispatch(CommonActions.setParams(params)));
  },

  /** Forgets the screens so far and starts at a portal's first tab, or Welcome. */
  restart: (at: Portal | 'Welcome'): void => restart(at),
};
