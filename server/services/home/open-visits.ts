import { dayAt } from '@aprumo/domain/zone';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { StaffContext } from '../../context';
import { appointments } from '../../models/appointments';

/** Over, and never completed, cancelled or marked a no-show. */
export const isLeftOpen = ({ shop, now }: StaffContext): SQL | undefined =>
  and(
    eq(appointments.shopId, shop.id),
    eq(appointments.status, 'booked'),
    lte(appointments.day, dayAt(shop.timezone, now)),
    lte(appointments.end, now),
  );
