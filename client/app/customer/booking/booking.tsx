import { acceptsBookings } from '@aprumo/domain/booking-choice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingForm, type BookingOptions } from './booking-form';
import { ContactShopScreen } from './contact-shop-screen';
import { WithShop } from './with-shop';

export interface BookingProps extends BookingOptions {
  shopId: string;
  /** The id of the visit to repeat. */
  repeatId?: string;
}

export function Booking({
  shopId,
  repeatId,
  ...options
}: BookingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <WithShop title={t('booking.title')} shopId={shopId} visitId={repeatId}>
      {(shop, originalVisit) =>
        acceptsBookings(shop) ? (
          <BookingForm shop={shop} originalVisit={originalVisit} {...options} />
        ) : (
          <ContactShopScreen
            shop={shop}
            title={t('booking.none.title')}
            message={t('booking.none.message')}
          />
        )
      }
    </WithShop>
  );
}
