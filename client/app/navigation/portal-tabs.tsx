import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useMe } from '../../hooks/use-me';
import { useUnreadCount } from '../../hooks/use-notices';
import { postOf } from '../../hooks/use-workplace';
import { useSession, type Portal } from '../../services/session';
import { AccentContext } from '../../theme/accent';
import { Gate } from './gate';
import { routes, tabsOf, type RouteParams } from './routes';
import { screenOf } from './screens';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<RouteParams>();

export function PortalTabs({ portal }: { portal: Portal }): ReactElement {
  const { data: me } = useMe();
  const counts = { notices: useUnreadCount() };
  // Until then the tabs stay mounted, with no bar, and so keep their place.
  const admitted = portal === 'customer' || Boolean(me && postOf(me, portal));
  const free = me?.membership?.shop.tier === 'free';
  useEffect(() => {
    if (admitted) useSession.setState({ portal });
  }, [admitted, portal]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      backBehavior="history"
      tabBar={(props) =>
        admitted && (
          <AccentContext value={portal === 'customer' ? 'customer' : 'shop'}>
            <TabBar {...props} counts={counts} />
          </AccentContext>
        )
      }
    >
      {tabsOf(portal)
        .filter((name) => !(free && name === 'BarberCommissions'))
        .map((name) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={screenOf(name)}
            layout={({ children }) => <Gate {...routes[name]}>{children}</Gate>}
          />
        ))}
    </Tabs.Navigator>
  );
}
