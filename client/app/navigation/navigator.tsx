import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { colors } from '../../theme/tokens';
import { Gate } from './gate';
import { createLinking } from './linking';
import { homeRoute, navigationRef } from './nav';
import { PortalTabs } from './portal-tabs';
import { portals, routes, stackedRoutes, type RootParams } from './routes';
import { screenOf } from './screens';

// Phones do this by default. In a browser, it keeps the keyboard's focus out
// of the tabs that are not showing.
if (!screensEnabled()) enableScreens();

const Stack = createNativeStackNavigator<RootParams>();

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

interface NavigatorProps {
  serverUrl: string;
  /** Called once the first screen has rendered. */
  onReady: () => void;
}

export function Navigator({
  serverUrl,
  onReady,
}: NavigatorProps): ReactElement {
  const { t } = useTranslation();
  const linking = useMemo(() => createLinking(serverUrl), [serverUrl]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      onReady={onReady}
      documentTitle={{ formatter: () => t('navigation.appName') }}
    >
      <Stack.Navigator
        initialRouteName={homeRoute()}
        screenOptions={{ headerShown: false }}
      >
        {portals.map((portal) => (
          <Stack.Screen key={portal} name={portal}>
            {() => <PortalTabs portal={portal} />}
          </Stack.Screen>
        ))}
        {stackedRoutes.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screenOf(name)}
            layout={({ children }) => <Gate {...routes[name]}>{children}</Gate>}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
