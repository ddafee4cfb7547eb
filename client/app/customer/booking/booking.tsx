import type { ShopProfile } from '@aprumo/domain/api/shops';
import { takesBookings } from '@aprumo/domain/booking-choice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/screen';
import { Empty } from '../../../components/states';
import { ShopContact } from '../appointments/shop-contact';
import { BookingForm, type BookingOptions } from './booking-form';
import { WithShop } from './with-shop';

function NoBookings({ shop }: { shop: ShopProfile }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={shop.name} footer={<ShopContact phone={shop.phone} />}>
      <Empty
        icon="calendar"
        title={t('booking.none.title')}
        message={t('booking.none.message')}
      />
    </Screen>
  );
}

export interface BookingProps extends BookingOptions {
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
      {(shop, earlier) =>
        takesBookings(shop) ? (
          <BookingForm shop={shop} earlier={earlier} {...options} />
        ) : (
          <NoBookings shop={shop} />
        )
      }
    </WithShop>
  );
}
