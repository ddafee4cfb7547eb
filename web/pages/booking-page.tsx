import { Booking } from '@aprumo/client/app/customer/booking/booking';
import {
  AppOnly,
  LinkedShop,
  UnknownLink,
} from '@aprumo/client/app/customer/booking/linked-shop';
import { Button } from '@aprumo/client/components/button';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'wouter';
import { navigate } from 'wouter/use-browser-location';
import { useWaysOut } from './use-ways-out';

export function BookingPage({ slug }: { slug: string }): ReactElement {
  const { t } = useTranslation();
  const { getApp, goHome } = useWaysOut();
  const [query] = useSearchParams();
  const visits = `/agendamentos/${slug}`;
  const myVisits = (
    <Button
      label={t('site.myVisits')}
      icon="calendar"
      variant="plain"
      small
      onPress={() => navigate(visits)}
    />
  );
  return (
    <LinkedShop slug={slug} wayOut={goHome}>
      {(shop) =>
        shop.tier === 'premium' ? (
          <Booking
            shopId={shop.id}
            source="link"
            repeatId={query.get('repetir') ?? undefined}
            action={myVisits}
            onBooked={({ id }) => navigate(`${visits}/${id}/confirmacao`)}
          />
        ) : (
          // Visits booked before the plan lapsed can still be cancelled or moved.
          <AppOnly shop={shop} wayOut={getApp} footer={myVisits} />
        )
      }
    </LinkedShop>
  );
}

export function MissingPage(): ReactElement {
  return <UnknownLink wayOut={useWaysOut().goHome} />;
}
