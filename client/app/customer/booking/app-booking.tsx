import type { ReactElement } from 'react';
import { nav } from '../../navigation/nav';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { Booking, type BookingProps } from './booking';

function LeaveGuard({ dirty }: { dirty: boolean }): null {
  useLeaveGuard(dirty);
  return null;
}

/** Connects `Booking` to React Navigation, which the public site does not load. */
export function AppBooking(
  props: Omit<BookingProps, 'onBooked'>,
): ReactElement {
  return (
    <Booking
      {...props}
      LeaveGuard={LeaveGuard}
      onBooked={({ id }) => nav.replace('Confirmation', { appointmentId: id })}
    />
  );
}
