import { dayOf, eachDay, instantAtOffset, timeOf } from '@aprumo/domain/days';
import { offsetBetween } from '@aprumo/domain/geo';
import { placeForCustomer } from '@aprumo/domain/schedule/placement';
import { findFreeSlots } from '@aprumo/domain/schedule/slots';
import { isEmail } from '@aprumo/domain/typed/identifier';
import { fold } from '@aprumo/domain/typed/text';
import { DELETED_CUSTOMER } from '@aprumo/domain/visit';
import { allowedActions, permit } from '@aprumo/domain/visit-actions';
import { randomInt } from 'node:crypto';
import {
  bookable,
  newUser,
  newVisit,
  now,
  onWall,
  scheduleOf,
  UTC_OFFSET_MIN,
  wishFor,
} from './records';

export class Refused extends Error {
  constructor(
    readonly code,
    readonly details = {},
  ) {
    super(code);
  }
}

const ACTION_FOR = {
  cancelled: 'cancel',
  completed: 'complete',
  no_show: 'no_show',
  booked: 'revert',
};

const rolesOn = (visit, user) =>
  [
    user.ownedShop && 'owner',
    visit.customerId === user.id && 'customer',
  ].filter(Boolean);

const asSeenBy = (user) => (visit) => ({
  ...visit,
  actions: allowedActions(visit, rolesOn(visit, user), now),
});

function reachVisit({ visits }, { params, user }) {
  const visit = visits.find(({ id }) => id === params.appointmentId);
  if (!visit || rolesOn(visit, user).length === 0)
    throw new Refused('not_found');
  return visit;
}

const freeOn = (server, date, order) =>
  findFreeSlots(
    scheduleOf(server),
    date,
    wishFor(server.shop, order),
    bookable,
  );

const slotsOn = (server, date, order) =>
  freeOn(server, date, order).starts.map((start) => ({
    start: instantAtOffset(start, UTC_OFFSET_MIN),
    time: timeOf(start),
  }));

export const keyCalls = {
  'GET /auth/channels': () => ({ email: true, sms: true }),

  'POST /auth/codes'({ codes }, { body: { identifier } }) {
    codes.set(identifier, String(randomInt(100_000, 1_000_000)));
    return {
      sentTo: identifier,
      channel: isEmail(identifier) ? 'email' : 'sms',
    };
  },

  'POST /auth/sessions'(server, { body: { identifier, code } }) {
    if (server.codes.get(identifier) !== code) throw new Refused('code_wrong');
    server.codes.delete(identifier);
    const user = server.users.get(identifier) ?? newUser(identifier);
    return { token: server.signIn(user), user };
  },

  'GET /me': (_server, { user }) => user,
  'PATCH /me': (_server, { user, body }) => Object.assign(user, body),

  'POST /me/deletion'({ users, visits }, { user }) {
    users.delete(user.identifier);
    for (const visit of visits.filter(
      ({ customerId }) => customerId === user.id,
    )) {
      Object.assign(visit, {
        customerName: DELETED_CUSTOMER,
        customerPhone: null,
        guestName: null,
        note: null,
      });
      if (visit.status === 'booked') visit.status = 'cancelled';
    }
  },

  'GET /shops'({ shop }, { query }) {
    const { eastKm, northKm } = offsetBetween(query, shop);
    const distanceMeters =
      'lat' in query ? Math.round(Math.hypot(eastKm, northKm) * 1000) : null;
    const listed = query.q
      ? fold(shop.name).includes(fold(query.q))
      : distanceMeters !== null && distanceMeters <= 10_000;
    const card = {
      ...shop,
      city: 'Manaus – AM',
      distanceMeters,
      fromPriceCents: shop.services[0].priceCents,
    };
    return { items: listed ? [card] : [] };
  },

  'GET /shops/:shopId': ({ shop }) => shop,

  'GET /shops/:shopId/slots': (server, { query }) => ({
    items: slotsOn(server, query.date, query),
  }),

  'GET /shops/:shopId/availability': (server, { query }) => ({
    days: eachDay(server.shop.today, dayOf(bookable.end - 1)).map((date) => {
      const { state, starts } = freeOn(server, date, query);
      return {
        date,
        state,
        utcOffsetMin: UTC_OFFSET_MIN,
        times: starts.map(timeOf),
      };
    }),
  }),

  'POST /appointments'(server, { user, body }) {
    const start = onWall(body.start);
    const seat = placeForCustomer(
      scheduleOf(server),
      { ...wishFor(server.shop, body), start },
      bookable,
    );
    if ('refusal' in seat)
      throw new Refused(seat.refusal, {
        slots: slotsOn(server, dayOf(start), body),
      });
    const visit = newVisit(server.shop, user, { ...body, ...seat });
    server.visits.push(visit);
    return asSeenBy(user)(visit);
  },

  'GET /appointments': ({ visits }, { user, query }) => ({
    items: visits
      .filter(({ customerId }) => customerId === user.id)
      .filter(
        ({ status }) => (status === 'booked') === (query.when === 'upcoming'),
      )
      .map(asSeenBy(user)),
  }),

  'GET /appointments/:appointmentId': (server, input) =>
    asSeenBy(input.user)(reachVisit(server, input)),

  'POST /appointments/:appointmentId/status'(server, input) {
    const {
      user,
      body: { status },
    } = input;
    const visit = reachVisit(server, input);
    const verdict = permit(
      ACTION_FOR[status],
      visit,
      rolesOn(visit, user),
      now,
    );
    if ('refusal' in verdict) throw new Refused(verdict.refusal);
    visit.status = status;
    visit.completedAt = status === 'completed' ? now : null;
    if (status === 'cancelled')
      visit.cancelledBy = verdict.role === 'customer' ? 'customer' : 'shop';
    return asSeenBy(user)(visit);
  },
};
