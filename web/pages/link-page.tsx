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
import { parseSelection, saveSelectionInUrl } from './selection-url';
import { useSiteActions } from './use-site-actions';

export function LinkPage({ slug }: { slug: string }): ReactElement {
  const { t } = useTranslation();
  const { getApp, goHome } = useSiteActions();
  const [query] = useSearchParams();
  const visitsPath = `/agendamentos/${slug}`;
  const myVisitsButton = (
    <Button
      label={t('site.myVisits')}
      icon="calendar"
      variant="plain"
      small
      onPress={() => navigate(visitsPath)}
    />
  );
  return (
    <LinkedShop slug={slug} fallbackAction={goHome}>
      {(shop) => (
        // Also on a lapsed link: earlier visits can still be cancelled or moved.
        <BarActionContext value={myVisitsButton}>
          {shop.tier === 'premium' ? (
            <Booking
              shopId={shop.id}
              source="link"
              repeatId={query.get('repetir') ?? undefined}
              {...parseSelection(query)}
              onSelectionChange={saveSelectionInUrl}
              onBooked={({ id }) =>
                navigate(`${visitsPath}/${id}/confirmacao`, { replace: true })
              }
            />
          ) : (
            <AppOnly shop={shop} fallbackAction={getApp} />
          )}
        </BarActionContext>
      )}
    </LinkedShop>
  );
}

export function MissingPage(): ReactElement {
  return <UnknownLink fallbackAction={useSiteActions().goHome} />;
}
