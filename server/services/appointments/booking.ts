import { randomUUID } from 'node:crypto';
import type { AppointmentWithShop } from '@aprumo/domain/api/appointments';
import type { Read } from '@aprumo/domain/api/types';
import type { Assignment } from '@aprumo/domain/schedule/placement';
import { totals, type Role } from '@aprumo/domain/visit';
import { dayAt } from '@aprumo/domain/zone';
import { sql } from 'drizzle-orm';
import type { StaffContext, UserContext } from '../../context';
import { createPlaceholders, prepared } from '../../database/prepared';
import { appointments, type Visit } from '../../models/appointments';
import type { Shop } from '../../models/shops';
import { Refusal } from '../../refusal';
import { lockUser } from '../auth/users';
import { loadSchedule } from '../schedule/load';
import { place, type VisitTime } from '../schedule/placing';
import { chooseServices, newVisitWish } from '../schedule/wishes';
import { lockShop, requirePremium } from '../shops/access';
import { reachBarber } from '../team/barbers';
import { recordVisitChange } from './changes';
import { checkCustomerCanHold } from './customer-rules';
import type { VisitRow } from './queries';
import { visitWithShopView } from './views';

interface Order {
  serviceIds: string[];
  start: Date;
  barberId?: string | null;
  outsideHours?: boolean;
}

type Plan = Assignment &
  VisitTime &
  Pick<Visit, 'shopId' | 'services' | 'priceCents'>;
type Person = Pick<
  Visit,
  'source' | 'customerId' | 'walkInName' | 'walkInPhone' | 'guestName' | 'note'
>;

async function planVisit(
  ctx: UserContext,
  shop: Shop,
  role: Role,
  order: Order,
): Promise<Plan> {
  const day = dayAt(shop.timezone, order.start);
  const schedule = await loadSchedule(ctx, {
    shopId: shop.id,
    from: day,
    to: day,
    serviceIds: order.serviceIds,
  });
  const services = chooseServices(schedule, order.serviceIds);
  return {
    ...place(ctx, schedule, newVisitWish(schedule, order), { ...order, role }),
    shopId: shop.id,
    services,
    priceCents: totals(services).priceCents,
  };
}

const insertVisit = prepared('insert_visit', (db) =>
  db.insert(appointments).values({
    ...createPlaceholders([
      'id',
      'shopId',
      'barberId',
      'customerId',
      'start',
      'end',
      'day',
      'startMinute',
      'durationMin',
      'services',
      'priceCents',
      'source',
      'walkInName',
      'walkInPhone',
      'guestName',
      'note',
      'createdAt',
    ]),
    // Drizzle would encode a null placeholder as JSON null instead of SQL NULL.
    waiver: sql`${sql.placeholder('waiver')}`,
  }),
);

async function saveVisit(
  ctx: UserContext,
  shop: Shop,
  role: Role,
  visit: Plan & Person,
): Promise<VisitRow> {
  const id = randomUUID();
  await insertVisit(ctx.db).execute({
    ...visit,
    id,
    waiver: visit.waiver && JSON.stringify(visit.waiver),
    createdAt: ctx.now,
  });
  return recordVisitChange(ctx, id, {
    kind: 'booked',
    shop,
    role,
    before: null,
  });
}

export async function bookAsCustomer(
  ctx: UserContext,
  order: Read<'POST /appointments', 'body'>,
): Promise<AppointmentWithShop> {
  await lockUser(ctx);
  const shop = await lockShop(ctx, order.shopId);
  if (!shop.published) throw new Refusal('not_found');
  if (order.source === 'link') requirePremium(ctx, shop);

  const visit = {
    ...(await planVisit(ctx, shop, 'customer', order)),
    source: order.source,
    customerId: ctx.user.id,
    walkInName: null,
    walkInPhone: null,
    guestName: order.guestName ?? null,
    note: order.note ?? null,
  };
  await checkCustomerCanHold(ctx, visit);
  return visitWithShopView(
    await saveVisit(ctx, shop, 'customer', visit),
    shop,
    { ...ctx, staff: null },
  );
}

export async function bookWalkIn(
  ctx: StaffContext,
  order: Read<'POST /shops/:shopId/appointments', 'body'>,
): Promise<AppointmentWithShop> {
  const { shop, staff } = ctx;
  await reachBarber(ctx, order.barberId);
  const row = await saveVisit(ctx, shop, staff.role, {
    ...(await planVisit(ctx, shop, staff.role, order)),
    source: 'manual',
    customerId: null,
    walkInName: order.walkInName,
    walkInPhone: order.walkInPhone ?? null,
    guestName: null,
    note: order.note ?? null,
  });
  return visitWithShopView(row, shop, ctx);
}
