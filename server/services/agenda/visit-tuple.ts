// A day's visits are read as one JSON array of tuples. For 150 visits, that
// parses faster than result rows or JSON objects.
import { MINUTE_MS, type Day } from '@aprumo/domain/days';
import { sql } from 'drizzle-orm';
import type { Visit } from '../../models/appointments';
import type { ShownRow } from '../appointments/views';

/** Expects the aliases `a` (appointments), `b` (barbers) and `u` (users). */
export const visitTupleSql = sql`json_build_array(
  a.id, a.barber_id, a.customer_id,
  date_part('epoch', a.start) * 1000, round(date_part('epoch', a.completed_at) * 1000),
  a.start_minute, a.duration_min, a.services, a.booked_services, a.price_cents,
  a.payment_method, a.status, a.source, a.flag, a.cancelled_by,
  a.walk_in_name, a.walk_in_phone, a.guest_name, a.note, a.anonymised,
  b.display_name, u.name, u.phone)`;

export type VisitTuple = [
  id: string,
  barberId: string,
  customerId: string | null,
  startMs: number,
  completedAtMs: number | null,
  startMinute: number,
  durationMin: number,
  services: Visit['services'],
  bookedServices: Visit['bookedServices'],
  priceCents: number,
  paymentMethod: Visit['paymentMethod'],
  status: Visit['status'],
  source: Visit['source'],
  flag: Visit['flag'],
  cancelledBy: Visit['cancelledBy'],
  walkInName: string | null,
  walkInPhone: string | null,
  guestName: string | null,
  note: string | null,
  anonymised: boolean,
  barberName: string,
  accountName: string | null,
  accountPhone: string | null,
];

export function parseVisitTuple(
  tuple: VisitTuple,
  shopId: string,
  day: Day,
): ShownRow {
  const [
    id,
    barberId,
    customerId,
    startMs,
    completedAtMs,
    startMinute,
    durationMin,
    services,
    bookedServices,
    priceCents,
    paymentMethod,
    status,
    source,
    flag,
    cancelledBy,
    walkInName,
    walkInPhone,
    guestName,
    note,
    anonymised,
    barberName,
    accountName,
    accountPhone,
  ] = tuple;
  const visit = {
    id,
    shopId,
    barberId,
    customerId,
    start: new Date(startMs),
    end: new Date(startMs + durationMin * MINUTE_MS),
    completedAt: completedAtMs === null ? null : new Date(completedAtMs),
    day,
    startMinute,
    durationMin,
    services,
    bookedServices,
    priceCents,
    paymentMethod,
    status,
    source,
    flag,
    cancelledBy,
    walkInName,
    walkInPhone,
    guestName,
    note,
    anonymised,
  };
  return { visit, barberName, accountName, accountPhone };
}
