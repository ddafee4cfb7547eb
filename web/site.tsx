import { BackendProvider } from '@aprumo/client/app/backend-provider';
import { CrashBoundary } from '@aprumo/client/components/crash-boundary';
import { OverlayHost } from '@aprumo/client/components/layer';
import { WithOfflineBanner } from '@aprumo/client/components/offline-banner';
import { Loading } from '@aprumo/client/components/states';
import {
  ServicesContext,
  type Services,
} from '@aprumo/client/services/services';
import { lazy, Suspense, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Route, Switch } from 'wouter';
import { calendarFile } from './adapters/calendar';
import { AppointmentPages } from './pages/appointment-pages';
import { LinkPage, MissingPage } from './pages/link-page';

// Loaded on demand, to keep the booking page light.
const HomePage = lazy(() => import('./pages/home-page'));
const InvitePage = lazy(() => import('./pages/invite-page'));
const DeletionPage = lazy(() => import('./pages/deletion-page'));

const services: Partial<Services> = {
  calendar: calendarFile,
  haptics: { success() {} },
  crashReports: { setUser() {}, record: (error) => reportError(error) },
};

export function Site(): ReactElement {
  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <CrashBoundary>
          <BackendProvider apiUrl={location.origin}>
            <WithOfflineBanner>
              <Suspense fallback={<Loading />}>
                <Switch>
                  <Route path="/" component={HomePage} />
                  <Route path="/b/:slug">
                    {({ slug }) => <LinkPage slug={slug} />}
                  </Route>
                  <Route path="/agendamentos/:slug/*?">
                    {({ slug }) => <AppointmentPages slug={slug} />}
                  </Route>
                  <Route path="/convite/:code">
                    {({ code }) => <InvitePage code={code} />}
                  </Route>
                  <Route path="/excluir-conta" component={DeletionPage} />
                  <Route component={MissingPage} />
                </Switch>
              </Suspense>
            </WithOfflineBanner>
          </BackendProvider>
        </CrashBoundary>
      </ServicesContext>
      <OverlayHost />
    </SafeAreaProvider>
  );
}
