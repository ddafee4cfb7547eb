import type {
  Appointment,
  AppointmentWithShop,
} from '@aprumo/domain/api/appointments';
import { startOfDay, timeOf } from '@aprumo/domain/days';
import {
  DELETED_CUSTOMER,
  UNNAMED_CUSTOMER,
  totals,
  type Role,
} from '@aprumo/domain/visit';
import { allowedActions } from '@aprumo/domain/visit-actions';
import { offsetOn } from '@aprumo/domain/zone';
import type { Staff, UserContext } from '../../context';
import type { Visit } from '../../models/appointments';
import type { Shop } from '../../models/shops';
import { photoOf } from '../photos/urls';
import type { VisitRow } from './queries';

/** Who is looking. A `StaffContext` is one. */
export type Viewer = Pick<UserContext, 'user' | 'now'> & {
  staff: Staff | null;
};

/** The part of a row that a view is made from. */
export interface ShownRow extends Pick<
  VisitRow,
  'barberName' | 'accountName' | 'accountPhone'
> {
  visit: Pick<
    Visit,
    | (keyof Appointment & keyof Visit)
    | 'day'
    | 'startMinute'
    | 'bookedServices'
    | 'completedAt'
    | 'anonymised'
  >;
}

/** What the viewer may act as on this visit, strongest first. */
export function rolesOn(
  visit: ShownRow['visit'],
  { user, staff }: Viewer,
): Role[] {
  const held: Role[] = [];
  if (
    staff?.active &&
    (staff.role === 'owner' || staff.barberId === visit.barberId)
  ) {
    held.push(staff.role);
  }
  if (visit.customerId === user.id) held.push('customer');
  return held;
}

export function customerNameOf(
  visit: Pick<Visit, 'anonymised' | 'walkInName'>,
  accountName: string | null,
): string {
  if (visit.anonymised) return DELETED_CUSTOMER;
  return visit.walkInName ?? accountName ?? UNNAMED_CUSTOMER;
}

export function visitView(
  { visit, barberName, accountName, accountPhone }: ShownRow,
  viewer: Viewer,
): Appointment {
  const held = rolesOn(visit, viewer);
  // A deactivated barber holds no role, and reads their past without phones.
  const walkInPhone = held.length > 0 ? visit.walkInPhone : null;
  return {
    id: visit.id,
    shopId: visit.shopId,
    barberId: visit.barberId,
    barberName,
    serviceId: visit.services[0]?.serviceId ?? '',
    services: visit.services,
    start: visit.start.toISOString(),
    end: visit.end.toISOString(),
    date: visit.day,
    time: timeOf(visit.startMinute),
    endTime: timeOf(visit.startMinute + visit.durationMin),
    durationMin: visit.durationMin,
    priceCents: visit.priceCents,
    bookedPriceCents: visit.bookedServices
      ? totals(visit.bookedServices).priceCents
      : visit.priceCents,
    paymentMethod: visit.paymentMethod,
    status: visit.status,
    source: visit.source,
    cancelledBy: visit.cancelledBy,
    customerId: visit.customerId,
    customerName: customerNameOf(visit, accountName),
    customerPhone: held.length > 0 ? (walkInPhone ?? accountPhone) : null,
    walkInName: visit.walkInName,
    walkInPhone,
    guestName: visit.guestName,
    note: visit.note,
    flag: held[0] === 'customer' ? null : visit.flag,
    actions: allowedActions(visit, held, viewer.now),
  };
}

export function visitWithShopView(
  row: VisitRow,
  shop: Shop,
  viewer: Viewer,
): AppointmentWithShop {
  return {
    ...visitView(row, viewer),
    shop: {
      id: shop.id,
      slug: shop.slug,
      name: shop.name,
      address: [shop.address, shop.district].filter(Boolean).join(', '),
      phone: shop.phone,
      cover: photoOf(shop.coverFileId),
      timezone: shop.timezone,
      utcOffsetMin: offsetOn(shop.timezone, startOfDay(row.visit.day)),
      bookable: shop.published,
    },
  };
}
