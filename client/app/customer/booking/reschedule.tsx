import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { ShopProfile } from '@aprumo/domain/api/shops';
import { formatRelativeDay } from '@aprumo/domain/format/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { Divider, Stack } from '../../../components/layout';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useSignedIn } from '../../../services/session';
import { SignInScreen } from '../../auth/sign-in-screen';
import { ShopHeading } from '../appointments/shop-heading';
import { servicesWithBarber, useDayAndTime } from '../appointments/visit-words';
import { BookingPage } from './booking-page';
import { ContactShopScreen } from './contact-shop-screen';
import { useBookingChoice } from './use-booking-choice';
import { useOnSaved } from './use-on-saved';
import { WithShop } from './with-shop';

interface MoveFormProps {
  shop: ShopProfile;
  visit: AppointmentWithShop;
  onMoved: (visit: AppointmentWithShop) => void;
}

function CurrentVisit({ visit }: { visit: AppointmentWithShop }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ShopHeading shop={visit.shop} subtitle={servicesWithBarber(visit)} />
      <Divider />
      <Stack gap="xxs">
        <Text variant="card">{useDayAndTime(visit)}</Text>
        <Text color="secondary">{t('booking.reschedule.kept')}</Text>
      </Stack>
    </Card>
  );
}

function MoveForm({ shop, visit, onMoved }: MoveFormProps): ReactElement {
  const { t } = useTranslation();
  const move = useApiMutation('POST /appointments/:appointmentId/reschedule', {
    onSuccess: useOnSaved((moved) => {
      const day = formatRelativeDay(moved.date, shop.today);
      toast.success(t('booking.reschedule.done', { day, time: moved.time }));
      onMoved(moved);
    }),
  });
  const choice = useBookingChoice({
    shop,
    serviceIds: visit.services.map(({ serviceId }) => serviceId),
    preset: { barberId: visit.barberId, date: visit.date },
    moving: visit,
    write: move,
  });

  // A visit's availability needs a session. `choice` keeps the selection meanwhile.
  if (!useSignedIn()) return <SignInScreen />;

  const error = move.error ?? choice.availability.error;
  if (error?.code === 'cancel_deadline_passed') {
    return (
      <ContactShopScreen
        shop={shop}
        title={t('appointments.tooLate.title')}
        message={t('appointments.tooLate.move')}
      />
    );
  }
  if (error?.code === 'status_not_allowed') {
    return (
      <ContactShopScreen
        shop={shop}
        title={t('booking.reschedule.notAllowed')}
        message={t('booking.errors.status_not_allowed')}
      />
    );
  }

  const barberId = choice.barber?.id ?? null;
  return (
    <BookingPage
      title={t('booking.reschedule.title')}
      shop={shop}
      services={visit.services}
      choice={choice}
      originalVisit={visit}
      heldStart={barberId === visit.barberId ? visit.start : undefined}
      write={move}
      buildInput={({ start }) => ({
        params: { appointmentId: visit.id },
        body: { start, barberId },
      })}
      header={<CurrentVisit visit={visit} />}
    />
  );
}

interface RescheduleProps extends Pick<MoveFormProps, 'onMoved'> {
  shopId: string;
  appointmentId: string;
}

/** Booking for a visit that keeps its services and prices. */
export function Reschedule({
  shopId,
  appointmentId,
  onMoved,
}: RescheduleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <WithShop
      title={t('booking.reschedule.title')}
      shopId={shopId}
      visitId={appointmentId}
    >
      {(shop, visit) =>
        visit && <MoveForm shop={shop} visit={visit} onMoved={onMoved} />
      }
    </WithShop>
  );
}
