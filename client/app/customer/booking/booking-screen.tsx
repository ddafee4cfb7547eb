import type { ReactElement } from 'react';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { AppBooking } from './app-booking';
import { Reschedule } from './reschedule';

export function BookingScreen({
  route: { params },
}: ScreenProps<'Booking'>): ReactElement {
  const { shopId, rescheduleId, repeatId, serviceIds, barberId, date, time } =
    params;
  // A tapped notice can bring other params to a page that is already open.
  const key = JSON.stringify(params);
  return rescheduleId ? (
    <Reschedule
      key={key}
      shopId={shopId}
      appointmentId={rescheduleId}
      onMoved={nav.back}
    />
  ) : (
    <AppBooking
      key={key}
      {...{ shopId, repeatId, serviceIds, barberId, date, time }}
    />
  );
}
