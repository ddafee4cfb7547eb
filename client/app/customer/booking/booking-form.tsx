import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { useCreate } from '../../../hooks/use-create';
import { ShopHeading } from '../appointments/shop-heading';
import { BookingPage } from './booking-page';
import { BookingSummary } from './booking-summary';
import { DetailsFields } from './details-fields';
import { ServicePicker } from './service-picker';
import {
  useBookingChoice,
  type ChosenSlot,
  type Preset,
} from './use-booking-choice';
import { useOnSaved } from './use-on-saved';
import { useVisitDetails } from './use-visit-details';
import { WaitingOffer } from './waiting-offer';

export interface BookingOptions extends Preset {
  serviceIds?: string[];
  source?: 'app' | 'link';
  onBooked: (visit: AppointmentWithShop) => void;
  /** Asks before the page is left with text that was never sent. */
  LeaveGuard?: ComponentType<{ dirty: boolean }>;
}

interface BookingFormProps extends BookingOptions {
  shop: ShopProfile;
  earlier?: AppointmentWithShop;
}

function firstServiceIds({
  shop,
  earlier,
  serviceIds,
}: BookingFormProps): string[] {
  if (earlier) return earlier.services.map(({ serviceId }) => serviceId);
  if (serviceIds) return serviceIds;
  return shop.services.length === 1 ? shop.services.map(({ id }) => id) : [];
}

export function BookingForm(props: BookingFormProps): ReactElement {
  const { shop, earlier, source, onBooked, date, time, LeaveGuard } = props;
  const { t } = useTranslation();
  const queries = useQueryClient();
  const [wantedIds, setWantedIds] = useState(() => firstServiceIds(props));
  const services = wantedIds.flatMap((id) =>
    shop.services.filter((service) => service.id === id),
  );
  const serviceIds = services.map(({ id }) => id);

  const details = useVisitDetails(earlier?.guestName);
  const book = useCreate('POST /appointments', {
    onSuccess: useOnSaved(onBooked),
    // Whoever gives up on a lost reply must still find the visit, if it was saved.
    onError: ({ refused }) =>
      refused ||
      void queries.invalidateQueries({ queryKey: ['GET /appointments'] }),
  });
  const choice = useBookingChoice({
    shop,
    serviceIds,
    preset: { date, time, barberId: earlier?.barberId ?? props.barberId },
    write: book,
  });
  const wish = { shopId: shop.id, serviceIds, barberId: choice.barber?.id };

  function chooseServices(ids: string[]): void {
    if (book.error) book.reset();
    setWantedIds(ids);
  }

  function inputFor({ start }: ChosenSlot): typeof book.variables {
    const typed = details.submit();
    return typed ? { body: { ...wish, ...typed, start, source } } : undefined;
  }

  return (
    <BookingPage
      title={t('booking.title')}
      shop={shop}
      services={services}
      choice={choice}
      earlier={earlier}
      write={book}
      inputFor={inputFor}
      opening={
        <>
          {LeaveGuard && (
            <LeaveGuard
              dirty={details.dirty && !book.isPending && !book.isSuccess}
            />
          )}
          <Card padding="md">
            <ShopHeading
              shop={shop}
              subtitle={[shop.address, shop.district]
                .filter(Boolean)
                .join(', ')}
            />
          </Card>
          <ServicePicker
            offered={shop.services}
            wantedIds={wantedIds}
            earlier={earlier}
            onChange={chooseServices}
          />
        </>
      }
      fullDayOffer={
        choice.day && <WaitingOffer {...wish} date={choice.day.date} />
      }
    >
      <DetailsFields details={details} fieldError={book.fieldError} />
      {choice.slot && (
        <BookingSummary
          shop={shop}
          services={services}
          barber={choice.barber}
          slot={choice.slot}
        />
      )}
    </BookingPage>
  );
}
