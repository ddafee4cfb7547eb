import type { Agenda } from '@aprumo/domain/api/agenda';
import { startOfDay, timeOf } from '@aprumo/domain/days';
import { soonestSeat } from '@aprumo/domain/schedule/day-grid';
import { staffWindow } from '@aprumo/domain/schedule/slots';
import { useNow } from '../../hooks/use-now';
import { useWorkplace } from '../../hooks/use-workplace';
import type { Slot } from '../visit/use-slot-draft';

/** The initial slot of a walk-in on the day of `agenda`; null if staff cannot book that day. */
export function useDefaultSlot(agenda: Agenda | undefined): Slot | null {
  const { shop, now } = useWorkplace();
  const horizon = staffWindow(useNow(), shop.utcOffsetMin);
  if (!agenda) return null;

  const { date, columns, items } = agenda;
  const midnight = startOfDay(date);
  if (midnight < horizon.start || midnight >= horizon.end) return null;
  const earliestSlot = soonestSeat(columns, items, now - midnight);
  if (!earliestSlot) return null;
  return {
    barberId: earliestSlot.barberId,
    date,
    time: timeOf(earliestSlot.start),
  };
}
