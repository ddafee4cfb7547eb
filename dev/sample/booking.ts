import type { Appointment } from '@aprumo/domain/api/appointments';
import { startAt } from '@aprumo/domain/days';
import type { UserContext } from '@aprumo/server/context';
import { found } from '@aprumo/server/database/rows';
import { shopAvailability } from '@aprumo/server/services/schedule/slots';
import { act } from './acting';

interface SampleBooking {
  shopId: string;
  serviceIds: string[];
  barberId: string;
  note?: string;
}

/** Books the first free time that is at least `minDaysAhead` days away. */
export async function bookFirstFreeTime(
  customer: UserContext,
  booking: SampleBooking,
  minDaysAhead: number,
): Promise<Appointment> {
  const { days } = await shopAvailability(customer, booking.shopId, booking);
  const { date, times, utcOffsetMin } = found(
    days.slice(minDaysAhead).filter(({ state }) => state === 'open'),
  );
  const start = startAt(date, found(times), utcOffsetMin);
  return act(
    customer,
    'POST /appointments',
    {},
    { body: { ...booking, start } },
  );
}
