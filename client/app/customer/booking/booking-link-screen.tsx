import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { Booking } from './booking';
import { AppOnly, LinkedShop } from './linked-shop';

export function BookingLinkScreen({
  route: { params },
}: ScreenProps<'BookingLink'>): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkedShop
      slug={params.slug}
      wayOut={{
        label: t('link.unknown.discover'),
        onPress: () => nav.go('Discover'),
      }}
    >
      {(shop) =>
        shop.tier === 'premium' ? (
          <Booking
            shopId={shop.id}
            source="link"
            onBooked={({ id }) =>
              nav.replace('Confirmation', { appointmentId: id })
            }
          />
        ) : (
          <AppOnly
            shop={shop}
            wayOut={{
              label: t('link.appOnly.seeShop'),
              onPress: () => nav.replace('ShopProfile', { shopId: shop.id }),
            }}
          />
        )
      }
    </LinkedShop>
  );
}
