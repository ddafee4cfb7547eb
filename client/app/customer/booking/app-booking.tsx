import type { ReactElement } from 'react';
import { nav } from '../../navigation/nav';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { Booking, type BookingProps } from './booking';

function LeaveGuard({ dirty }: { dirty: boolean }): null {
  useLeaveGuard(dirty);
  return null;
}

/** Booking within the app's navigation. The public site has its own. */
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
