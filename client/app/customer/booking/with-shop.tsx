import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import { useState, type ReactElement } from 'react';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useMyVisit } from '../../../hooks/use-my-visits';
import { useSignedIn } from '../../../services/session';
import { SignInScreen } from '../../auth/sign-in-screen';
import { REFRESH_EVERY_MS } from './use-booking-choice';

interface WithShopProps {
  title: string;
  shopId: string;
  /** A visit of the customer's to start from. */
  visitId?: string;
  children: (
    shop: ShopProfile,
    visit?: AppointmentWithShop,
  ) => ReactElement | undefined;
}

/** Shows a loading or failed screen until the page has all that it opens with. */
export function WithShop({
  title,
  shopId,
  visitId,
  children,
}: WithShopProps): ReactElement | undefined {
  const signedIn = useSignedIn();
  const shop = useApiQuery(
    'GET /shops/:shopId',
    { params: { shopId } },
    { refetchInterval: REFRESH_EVERY_MS },
  );
  const visit = useMyVisit(visitId);
  // Kept, so that a sign-in lapsing at Confirm loses no choice.
  const [known, setKnown] = useState(visit.data);
  if (visit.data && visit.data !== known) setKnown(visit.data);

  const lacksVisit = visitId !== undefined && !known;
  if (lacksVisit && !signedIn) return <SignInScreen />;
  if (shop.data && !lacksVisit) return children(shop.data, known);
  return (
    <Screen title={title}>
      <QueryView<unknown> query={shop.data ? visit : shop}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
