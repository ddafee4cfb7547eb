import { SignInScreen } from '@aprumo/client/app/auth/sign-in-screen';
import { AppointmentDetail } from '@aprumo/client/app/customer/appointments/appointment-detail';
import { AppointmentList } from '@aprumo/client/app/customer/appointments/appointment-list';
import { Confirmation } from '@aprumo/client/app/customer/booking/confirmation';
import { LinkedShop } from '@aprumo/client/app/customer/booking/linked-shop';
import { Reschedule } from '@aprumo/client/app/customer/booking/reschedule';
import { BackContext } from '@aprumo/client/components/screen-context';
import { useSignedIn } from '@aprumo/client/services/session';
import type { ReactElement } from 'react';
import { Route, Switch, useSearchParams } from 'wouter';
import { navigate } from 'wouter/use-browser-location';
import { MissingPage } from './link-page';
import { buildSelectionUrl } from './selection-url';
import { useSiteActions } from './use-site-actions';
import { WithSignOut } from './with-sign-out';

function Pages({
  slug,
  shopId,
}: {
  slug: string;
  shopId: string;
}): ReactElement {
  const [query] = useSearchParams();
  const listPath = `/agendamentos/${slug}`;
  const bookingPath = `/b/${slug}`;
  const openBooking = (): void => navigate(bookingPath);
  const showInList = (id: string): void =>
    navigate(`${listPath}?destaque=${id}`, { replace: true });
  const actions = {
    onReschedule: ({ id }: { id: string }): void =>
      navigate(`${listPath}/${id}/remarcar`),
    onRepeat: ({ id }: { id: string }): void =>
      navigate(`${bookingPath}?repetir=${id}`),
  };

  if (!useSignedIn()) return <SignInScreen onBack={openBooking} />;
  return (
    // Up, not back: a page may have been opened straight from a link.
    <BackContext value={() => navigate(listPath)}>
      <Switch>
        <Route path="/agendamentos/:slug">
          <BackContext value={openBooking}>
            <WithSignOut>
              <AppointmentList
                shopId={shopId}
                highlightId={query.get('destaque') ?? undefined}
                onOpen={({ id }) => navigate(`${listPath}/${id}`)}
                onBook={openBooking}
                onOpenBooking={(_shopId, selection) =>
                  navigate(buildSelectionUrl(bookingPath, selection))
                }
                {...actions}
              />
            </WithSignOut>
          </BackContext>
        </Route>
        <Route path="/agendamentos/:slug/:id">
          {({ id }) => <AppointmentDetail appointmentId={id} {...actions} />}
        </Route>
        <Route path="/agendamentos/:slug/:id/confirmacao">
          {({ id }) => (
            <Confirmation appointmentId={id} onDone={() => showInList(id)} />
          )}
        </Route>
        <Route path="/agendamentos/:slug/:id/remarcar">
          {({ id }) => (
            <Reschedule
              shopId={shopId}
              appointmentId={id}
              onMoved={() => showInList(id)}
            />
          )}
        </Route>
        <Route component={MissingPage} />
      </Switch>
    </BackContext>
  );
}

/** A customer's visits to one shop. The app does not claim these addresses. */
export function AppointmentPages({ slug }: { slug: string }): ReactElement {
  return (
    <LinkedShop slug={slug} fallbackAction={useSiteActions().goHome}>
      {(shop) => <Pages slug={slug} shopId={shop.id} />}
    </LinkedShop>
  );
}
