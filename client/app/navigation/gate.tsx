import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '../../components/crash-boundary';
import { WithOfflineBanner } from '../../components/offline-banner';
import { PremiumLock } from '../../components/premium-lock';
import { LockContext, QueryView } from '../../components/query-view';
import { TabScreen } from '../../components/screen';
import {
  BackContext,
  ScreenFocusContext,
} from '../../components/screen-context';
import { SaveAgendaAhead } from '../../hooks/use-agenda';
import { useMe } from '../../hooks/use-me';
import { PostContext, postOf } from '../../hooks/use-workplace';
import { useSession, useSignedIn } from '../../services/session';
import { AccentContext } from '../../theme/accent';
import { GuestPrompt } from '../auth/guest-prompt';
import { SignInScreen } from '../auth/sign-in-screen';
import { OwnerLock } from '../owner/plan/owner-lock';
import { nav } from './nav';
import type { Route } from './routes';
import { UsualPortal } from './usual-portal';

type GateProps = Omit<Route, 'path'> & { children: ReactNode };

const locks = {
  owner: <OwnerLock />,
  barber: <PremiumLock />,
};

function SignInInstead({
  portal,
  tab,
}: Omit<Route, 'path'>): ReactElement | null {
  const { t } = useTranslation();
  const focused = useIsFocused();
  if (!tab || portal !== 'customer') {
    const leave = tab && ((): void => nav.restart('Welcome'));
    return focused ? <SignInScreen onBack={leave} /> : null;
  }
  return (
    <TabScreen title={t(`navigation.tabs.${tab}`)}>
      <GuestPrompt />
    </TabScreen>
  );
}

function Admitted({ portal, tab, children }: GateProps): ReactElement {
  const account = useMe();
  if (!useSignedIn()) return <SignInInstead portal={portal} tab={tab} />;
  return (
    <QueryView query={account}>
      {(me) => {
        if (portal !== 'owner' && portal !== 'barber') return children;
        const post = postOf(me, portal);
        if (!post) return <UsualPortal />;
        return (
          <PostContext value={post}>
            <LockContext value={locks[portal]}>{children}</LockContext>
            <SaveAgendaAhead />
          </PostContext>
        );
      }}
    </QueryView>
  );
}

/**
 * Goes around every screen. One that needs an account asks for sign-in in its
 * own place, so that a link or a lapsed sign-in carries on from there.
 */
export function Gate({ children, ...route }: GateProps): ReactElement {
  const portal = useSession((session) => route.portal ?? session.portal);
  const focused = useIsFocused();
  const atWork = portal === 'owner' || portal === 'barber';
  const screen = (
    <WithOfflineBanner>
      <CrashBoundary>{children}</CrashBoundary>
    </WithOfflineBanner>
  );
  return (
    <AccentContext value={route.accent ?? (atWork ? 'shop' : 'customer')}>
      <BackContext value={route.tab ? undefined : nav.back}>
        <ScreenFocusContext value={focused}>
          {route.open ? screen : <Admitted {...route}>{screen}</Admitted>}
        </ScreenFocusContext>
      </BackContext>
    </AccentContext>
  );
}
