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
import { useWaysOut } from './use-ways-out';
import { WithSignOut } from './with-sign-out';

function Pages({
  slug,
  shopId,
}: {
  slug: string;
  shopId: string;
}): ReactElement {
  const [query] = useSearchParams();
  const list = `/agendamentos/${slug}` as const;
  const book = (): void => navigate(`/b/${slug}`);
  const showInList = (id: string): void =>
    navigate(`${list}?destaque=${id}`, { replace: true });
  const actions = {
    onReschedule: ({ id }: { id: string }): void =>
      navigate(`${list}/${id}/remarcar`),
    onRepeat: ({ id }: { id: string }): void =>
      navigate(`/b/${slug}?repetir=${id}`),
  };

  if (!useSignedIn()) return <SignInScreen onBack={book} />;
  return (
    // Up, not back: a page may have been opened straight from a link.
    <BackContext value={() => navigate(list)}>
      <Switch>
        <Route path="/agendamentos/:slug">
          <BackContext value={book}>
            <WithSignOut>
              <AppointmentList
                shopId={shopId}
                highlightId={query.get('destaque') ?? undefined}
                onOpen={({ id }) => navigate(`${list}/${id}`)}
                onBook={book}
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
    <LinkedShop slug={slug} wayOut={useWaysOut().goHome}>
      {(shop) => <Pages slug={slug} shopId={shop.id} />}
    </LinkedShop>
  );
}
