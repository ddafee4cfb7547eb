import { onlineManager } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { CrashBoundary } from '../components/crash-boundary';
import { OverlayHost } from '../components/layer';
import { StackedContainerContext } from '../components/overlays/overlay-container';
import { PhotoOriginContext } from '../components/photo';
import { startI18n } from '../locales/i18n';
import * as areas from '../locales/pt-br';
import type { Transport } from '../services/api/transport';
import { ServicesContext, type Services } from '../services/services';
import { useAppFonts } from '../theme/use-app-fonts';
import { AccountEffects } from './account-effects';
import { BackendProvider } from './backend-provider';
import { Navigator } from './navigation/navigator';

startI18n(areas);

const stackedContainer = Platform.OS === 'ios' ? FullWindowOverlay : null;

export interface AppProps {
  /** The server's origin. */
  apiUrl: string;
  services: Services;
  /** HTTP, unless another is handed in. */
  transport?: Transport;
}

export function App({
  apiUrl,
  services,
  transport,
}: AppProps): ReactElement | null {
  const fontsReady = useAppFonts();
  const { connectivity, crashReports } = services;

  useEffect(
    () => connectivity.subscribe((online) => onlineManager.setOnline(online)),
    [connectivity],
  );

  if (!fontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <StackedContainerContext value={stackedContainer}>
          <ServicesContext value={services}>
            <CrashBoundary onCrash={hideSplash}>
              <BackendProvider
                apiUrl={apiUrl}
                transport={transport}
                onFault={(error) => crashReports.record(error)}
              >
                <PhotoOriginContext value={apiUrl}>
                  <Navigator serverUrl={apiUrl} onReady={hideSplash} />
                </PhotoOriginContext>
                <AccountEffects />
              </BackendProvider>
            </CrashBoundary>
          </ServicesContext>
          <OverlayHost />
        </StackedContainerContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
