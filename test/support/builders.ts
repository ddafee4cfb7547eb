import { parseIdentifier } from '@aprumo/domain/typed/identifier';
import { createApiClient } from './client';
import { TODAY, at } from './time';

export const MANAUS = 1302603;

let people = 0;
export const newPhone = () => `+55929910${String(++people).padStart(5, '0')}`;

export function lastCode(server, identifier) {
  return server.outbox
    .read(parseIdentifier(identifier).value)[0]
    .text.match(/\d{6}/)[0];
}

/** Signs in through the API. Returns an API client merged with the account's fields. */
export async function signUp(
  server,
  name = 'Carlos Cliente',
  identifier = newPhone(),
) {
  await server.guest.must.post('/auth/codes', { identifier });
  const { token } = await server.guest.must.post('/auth/sessions', {
    identifier,
    code: lastCode(server, identifier),
  });
  const client = createApiClient(server.url, token, server.clientHeaders);
  const me = await client.must.patch('/me', {
    name,
    phone: identifier.includes('@') ? newPhone() : undefined,
  });
  return { ...me, ...client, identifier };
}

export const everyDay = (opens, closes, more = {}) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    opens,
    closes,
    closed: false,
    ...more,
  }));

/** A published Manaus shop, open 09:00–18:00 every day, whose owner cuts. */
export async function openShop(server, options = {}) {
  const {
    owner = await signUp(server, 'Otávio Dono'),
    services = [
      { name: 'Corte', priceCents: 4500, durationMin: 30 },
      { name: 'Barba', priceCents: 3000, durationMin: 30 },
    ],
    ownerIsBarber = true,
    premium = false,
    ...fields
  } = options;
  const { id } = await owner.must.post('/shops', {
    name: 'Navalha São Jorge',
    address: 'Av. Eduardo Ribeiro, 520',
    district: 'Centro',
    cityId: MANAUS,
    phone: '(92) 3232-1000',
    hours: everyDay('09:00', '18:00'),
    ...fields,
  });
  for (const service of services)
    await owner.must.post(`/shops/${id}/services`, service);
  const profile = await owner.must.post(`/shops/${id}/publish`, {
    ownerIsBarber,
  });
  const shop = {
    ...profile,
    owner,
    path: `/shops/${id}`,
    barberId: profile.barbers[0]?.id,
    serviceId: profile.services[0].id,
  };
  if (premium) await setPlan(server, shop, 'active');
  return shop;
}

export const setPlan = (server, shop, state) =>
  server.guest.must.post(`/dev/shops/${shop.id}/plan`, { state });

export const invite = (shop, displayName = 'Bruno Barbeiro') =>
  shop.owner.must.post(`${shop.path}/invites`, { displayName });

/** A signed-in barber of the shop, with their `barberId`. */
export async function hireBarber(
  server,
  shop,
  name = 'Bruno Barbeiro',
  identifier = newPhone(),
) {
  const barber = await signUp(server, name, identifier);
  const { barberId, code } = await invite(shop, name);
  await barber.must.post(`/invites/${code}/accept`);
  return { ...barber, barberId };
}

/** The body that books the shop's first service at a time of today, or of `day`. */
export const order = (shop, time, { day = TODAY, ...more } = {}) => ({
  shopId: shop.id,
  serviceIds: [shop.serviceId],
  start: at(time, day),
  ...more,
});

// Each of these gives `{status, body}` for a person, and the body for `person.must`.

export const book = (customer, shop, time, more) =>
  customer.post('/appointments', order(shop, time, more));

export const walkIn = (staff, shop, time, more) =>
  staff.post(
    `${shop.path}/appointments`,
    order(shop, time, {
      barberId: shop.barberId,
      walkInName: 'Wagner Avulso',
      ...more,
    }),
  );

export const setStatus = (person, visit, status, more) =>
  person.post(`/appointments/${visit.id}/status`, { status, ...more });

export const move = (person, visit, time, { day = TODAY, ...more } = {}) =>
  person.post(`/appointments/${visit.id}/reschedule`, {
    start: at(time, day),
    ...more,
  });

export async function freeTimes(server, shop, query = {}) {
  const { items } = await server.guest.must.get(`${shop.path}/slots`, {
    serviceIds: shop.serviceId,
    date: TODAY,
    ...query,
  });
  return items.map(({ time }) => time);
}

export const changeBarber = (owner, shop, barberId, changes) =>
  owner.patch(`${shop.path}/barbers/${barberId}`, changes);

/** Today, whole, unless `entry` says otherwise. */
export const blockTime = (staff, shop, barberId, entry) =>
  staff.post(`${shop.path}/barbers/${barberId}/time-off`, {
    from: TODAY,
    to: entry?.from ?? TODAY,
    ...entry,
  });
