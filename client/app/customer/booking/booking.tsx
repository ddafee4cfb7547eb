import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingForm, type BookingOptions } from './booking-form';
import { WithShop } from './with-shop';

interface BookingProps extends BookingOptions {
  shopId: string;
  /** The earlier visit that is being booked again. */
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
      {(shop, earlier) => (
        <BookingForm shop={shop} earlier={earlier} {...options} />
      )}
    </WithShop>
  );
}
