import { addDays } from '@aprumo/domain/days';
import { and, eq, gt, gte, isNotNull, lte, type SQL } from 'drizzle-orm';
import { type ShopMoment, shopToday, type StaffContext } from '../../context';
import { appointments } from '../../models/appointments';
import { ofBarber } from '../team/barbers';

/** The owner sees the shop's visits, a barber their own, a deactivated one their own past. */
export const visibleToStaff = (ctx: StaffContext): SQL | undefined =>
  and(
    eq(appointments.shopId, ctx.shop.id),
    ofBarber(ctx, appointments.barberId),
    ctx.staff.active ? undefined : lte(appointments.start, ctx.now),
  );

const isBooked = ({ shop }: ShopMoment): SQL | undefined =>
  and(eq(appointments.shopId, shop.id), eq(appointments.status, 'booked'));

/** Booked and not yet over. One of yesterday may run past midnight. */
export const isComing = (ctx: ShopMoment): SQL | undefined =>
  and(
    isBooked(ctx),
    gte(appointments.day, addDays(shopToday(ctx), -1)),
    gt(appointments.end, ctx.now),
  );

export const isFlagged = (ctx: ShopMoment): SQL | undefined =>
  and(isComing(ctx), isNotNull(appointments.flag));

/** Over, and never completed, cancelled or marked a no-show. */
export const isLeftOpen = (ctx: ShopMoment): SQL | undefined =>
  and(
    isBooked(ctx),
    lte(appointments.day, shopToday(ctx)),
    lte(appointments.end, ctx.now),
  );
