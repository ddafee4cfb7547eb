import { dayOf, timeOf, wallAtOffset } from '@aprumo/domain/days';
import { openState } from '@aprumo/domain/schedule/hours';
import { customerWindow } from '@aprumo/domain/schedule/slots';
import { totals } from '@aprumo/domain/visit';
import { randomUUID } from 'node:crypto';
import { everyDay } from '../support/builders';
import { NOW, TODAY } from '../support/time';

export const now = new Date(NOW);
export const UTC_OFFSET_MIN = -240;
export const bookable = customerWindow(now, UTC_OFFSET_MIN);
export const onWall = (instant) =>
  wallAtOffset(new Date(instant), UTC_OFFSET_MIN);

/** A premium shop in Manaus with one barber and one service. */
export function newShop() {
  const hours = everyDay('09:00', '12:00');
  return {
    id: randomUUID(),
    slug: 'navalha-sao-jorge',
    name: 'Navalha São Jorge',
    description: '',
    address: 'Av. Eduardo Ribeiro, 520',
    district: 'Centro',
    city: null,
    lat: -3.13,
    lng: -60.02,
    pinExact: true,
    phone: '+559232321000',
    published: true,
    bookable: true,
    tier: 'premium',
    premiumUntil: '2028-01-01T00:00:00.000Z',
    timezone: 'America/Manaus',
    utcOffsetMin: UTC_OFFSET_MIN,
    today: TODAY,
    openNow: openState(hours, [], onWall(now)),
    hours,
    closures: [],
    cover: null,
    gallery: [],
    services: [
      {
        id: randomUUID(),
        name: 'Corte',
        priceCents: 4500,
        durationMin: 30,
        photo: null,
        archived: false,
      },
    ],
    barbers: [
      { id: randomUUID(), displayName: 'Bruno', photo: null, serviceIds: null },
    ],
  };
}

export function newUser(identifier, name = null, ownedShop = null) {
  const [email, phone] = identifier.includes('@')
    ? [identifier, null]
    : [null, identifier];
  return {
    id: randomUUID(),
    authId: randomUUID(),
    identifier,
    name,
    email,
    phone,
    provedPhone: phone,
    roles: ownedShop ? ['customer', 'owner'] : ['customer'],
    ownedShop,
    membership: null,
    createdAt: NOW,
  };
}

export function wishFor(shop, { serviceIds, barberId }) {
  const services = shop.services
    .filter(({ id }) => serviceIds.includes(id))
    .map((service) => ({ ...service, serviceId: service.id }));
  return { serviceIds, barberId, services, ...totals(services) };
}

export function newVisit(shop, customer, order) {
  const wish = wishFor(shop, order);
  const start = onWall(order.start);
  return {
    ...wish,
    id: randomUUID(),
    shop,
    shopId: shop.id,
    barberName: shop.barbers.find(({ id }) => id === order.barberId)
      .displayName,
    serviceId: order.serviceIds[0],
    start: order.start,
    end: new Date(+order.start + wish.durationMin * 60_000),
    date: dayOf(start),
    time: timeOf(start),
    endTime: timeOf(start + wish.durationMin),
    bookedPriceCents: wish.priceCents,
    paymentMethod: null,
    status: 'booked',
    source: 'app',
    completedAt: null,
    cancelledBy: null,
    customerId: customer.id,
    customerName: customer.name,
    customerPhone: customer.phone,
    walkInName: null,
    walkInPhone: null,
    guestName: order.guestName ?? null,
    note: order.note ?? null,
    flag: null,
  };
}

/** The shop and its visits as the domain's rules read them. */
export function scheduleOf({ shop, visits }) {
  return {
    ...shop,
    barbers: shop.barbers.map((barber) => ({
      ...barber,
      active: true,
      hours: null,
      timeOff: [],
      visits: visits
        .filter(
          ({ status, barberId }) =>
            status === 'booked' && barberId === barber.id,
        )
        .map(({ start, end }) => ({ start: onWall(start), end: onWall(end) })),
    })),
  };
}
