import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { AppBooking } from './app-booking';
import { AppOnly, LinkedShop } from './linked-shop';

export function BookingLinkScreen({
  route: { params },
}: ScreenProps<'BookingLink'>): ReactElement {
  const { t } = useTranslation();
  const { slug, serviceIds, barberId, date, time } = params;
  return (
    <LinkedShop
      slug={slug}
      fallbackAction={{
        label: t('link.unknown.discover'),
        onPress: () => nav.go('Discover'),
      }}
    >
      {(shop) =>
        shop.tier === 'premium' ? (
          <AppBooking
            shopId={shop.id}
            source="link"
            {...{ serviceIds, barberId, date, time }}
          />
        ) : (
          <AppOnly
            shop={shop}
            fallbackAction={{
              label: t('appointments.openShop'),
              onPress: () => nav.replace('ShopProfile', { shopId: shop.id }),
            }}
          />
        )
      }
    </LinkedShop>
  );
}
