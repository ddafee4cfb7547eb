import { Booking } from '@aprumo/client/app/customer/booking/booking';
import {
  AppOnly,
  LinkedShop,
  UnknownLink,
} from '@aprumo/client/app/customer/booking/linked-shop';
import { Button } from '@aprumo/client/components/button';
import { BarActionContext } from '@aprumo/client/components/screen-context';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'wouter';
import { navigate } from 'wouter/use-browser-location';
import { useWaysOut } from './use-ways-out';

export function LinkPage({ slug }: { slug: string }): ReactElement {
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
      {(shop) => (
        // Also on a lapsed link: earlier visits can still be cancelled or moved.
        <BarActionContext value={myVisits}>
          {shop.tier === 'premium' ? (
            <Booking
              shopId={shop.id}
              source="link"
              repeatId={query.get('repetir') ?? undefined}
              onBooked={({ id }) => navigate(`${visits}/${id}/confirmacao`)}
            />
          ) : (
            <AppOnly shop={shop} wayOut={getApp} />
          )}
        </BarActionContext>
      )}
    </LinkedShop>
  );
}

export function MissingPage(): ReactElement {
  return <UnknownLink wayOut={useWaysOut().goHome} />;
}
