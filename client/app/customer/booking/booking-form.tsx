import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import { useQueryClient } from '@tanstack/react-query';
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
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

export interface BookingSelection extends Preset {
  serviceIds?: string[];
}

export interface BookingOptions extends BookingSelection {
  source?: 'app' | 'link';
  onBooked: (visit: AppointmentWithShop) => void;
  /** Must be a stable function: it is a dependency of an effect. */
  onSelectionChange?: (selection: BookingSelection) => void;
  /** Asks for confirmation before navigating away while `dirty`. */
  LeaveGuard?: ComponentType<{ dirty: boolean }>;
}

interface BookingFormProps extends BookingOptions {
  shop: ShopProfile;
  originalVisit?: AppointmentWithShop;
}

function getInitialServiceIds({
  shop,
  originalVisit,
  serviceIds,
}: BookingFormProps): string[] {
  if (originalVisit)
    return originalVisit.services.map(({ serviceId }) => serviceId);
  if (serviceIds) return serviceIds;
  return shop.services.length === 1 ? shop.services.map(({ id }) => id) : [];
}

export function BookingForm(props: BookingFormProps): ReactElement {
  const { shop, originalVisit, source, date, time } = props;
  const { onBooked, onSelectionChange, LeaveGuard } = props;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [requestedIds, setRequestedIds] = useState(() =>
    getInitialServiceIds(props),
  );
  const services = requestedIds.flatMap((id) =>
    shop.services.filter((service) => service.id === id),
  );
  const serviceIds = services.map(({ id }) => id);

  const details = useVisitDetails(originalVisit?.guestName);
  const book = useCreate('POST /appointments', {
    onSuccess: useOnSaved(onBooked),
    onError({ refused }) {
      if (refused) return;
      // A request without a response may still have saved the visit.
      void queryClient.invalidateQueries({ queryKey: ['GET /appointments'] });
    },
  });
  const choice = useBookingChoice({
    shop,
    serviceIds,
    preset: { date, time, barberId: originalVisit?.barberId ?? props.barberId },
    write: book,
  });
  const bookingFields = {
    shopId: shop.id,
    serviceIds,
    barberId: choice.barber?.id,
  };

  const { requested } = choice;
  useEffect(() => {
    onSelectionChange?.({
      serviceIds: requestedIds,
      barberId: requested.barberId,
      date: requested.date,
      time: requested.time,
    });
  }, [
    onSelectionChange,
    requestedIds,
    requested.barberId,
    requested.date,
    requested.time,
  ]);

  function chooseServices(ids: string[]): void {
    if (book.error) book.reset();
    setRequestedIds(ids);
  }

  function buildInput({ start }: ChosenSlot): typeof book.variables {
    const detailFields = details.validateFields();
    return detailFields
      ? { body: { ...bookingFields, ...detailFields, start, source } }
      : undefined;
  }

  return (
    <BookingPage
      title={t('booking.title')}
      shop={shop}
      services={services}
      choice={choice}
      originalVisit={originalVisit}
      write={book}
      buildInput={buildInput}
      header={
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
            shop={shop}
            requestedIds={requestedIds}
            originalVisit={originalVisit}
            onChange={chooseServices}
          />
        </>
      }
      fullDayOffer={
        choice.day && <WaitingOffer {...bookingFields} date={choice.day.date} />
      }
    >
      <DetailsFields details={details} fieldError={book.fieldError} />
      {choice.slot && (
        <BookingSummary
          shop={shop}
          services={services}
          barber={choice.barber}
          slot={choice.slot}
          guestName={details.forGuest ? details.guestName.trim() : undefined}
        />
      )}
    </BookingPage>
  );
}
