import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  hireBarber,
  move,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { at } from '../support/time';

const server = await serverForFile();

/** A customer's noon visit with a hired barber. */
async function noonVisit() {
  const shop = await openShop(server);
  const barber = await hireBarber(server, shop);
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '12:00', {
    barberId: barber.barberId,
  });
  return { shop, visit, owner: shop.owner, barber, customer };
}

const NOT_THEIRS = '404 not_found';
const LATE = '422 cancel_deadline_passed';

describe('completing', () => {
  test('takes a method, an added service and a price; reverting restores what was booked', async () => {
    const { shop, owner, visit } = await noonVisit();
    server.clock.hold(at('12:30'));
    const done = await setStatus(owner.must, visit, 'completed', {
      paymentMethod: 'pix',
      addedServiceIds: [shop.services[1].id],
      prices: [{ serviceId: shop.serviceId, priceCents: 4000 }],
    });
    expect(done).toMatchObject({
      priceCents: 7000,
      bookedPriceCents: 4500,
      paymentMethod: 'pix',
    });
    expect(await setStatus(owner.must, visit, 'booked')).toMatchObject({
      priceCents: 4500,
      services: visit.services,
      paymentMethod: null,
    });
  });

  test('lets a barber add a service but change no price', async () => {
    const { shop, barber, visit } = await noonVisit();
    server.clock.hold(at('12:30'));
    const prices = [{ serviceId: shop.serviceId, priceCents: 1 }];
    expect(
      outcome(await setStatus(barber, visit, 'completed', { prices })),
    ).toBe(NOT_THEIRS);
    expect(
      (
        await setStatus(barber.must, visit, 'completed', {
          addedServiceIds: [shop.services[1].id],
        })
      ).priceCents,
    ).toBe(7500);
  });

  test('cannot be reverted over a visit booked since', async () => {
    const { shop, owner, visit } = await noonVisit();
    server.clock.hold(at('12:15'));
    await setStatus(owner.must, visit, 'completed');
    await walkIn(owner.must, shop, '12:15', { barberId: visit.barberId });
    expect(outcome(await setStatus(owner, visit, 'booked'))).toBe(
      '409 revert_overlaps',
    );
  });
});

describe('moving', () => {
  test('keeps the id and price of a visit whose service was since archived, and it completes at that price', async () => {
    const { shop, owner, customer, visit } = await noonVisit();
    await server.sql(
      'update services set archived = true, price_cents = 9900 where id = $1',
      [shop.serviceId],
    );
    const { days } = await customer.must.get(
      `/appointments/${visit.id}/availability`,
      { barberId: visit.barberId },
    );
    expect(days[0].times).toContain('12:15');
    expect(await move(customer.must, visit, '12:15')).toMatchObject({
      id: visit.id,
      time: '12:15',
      barberId: visit.barberId,
    });
    expect(outcome(await book(customer, shop, '15:00'))).toBe(
      '422 service_archived',
    );
    server.clock.hold(at('13:00'));
    expect((await setStatus(owner.must, visit, 'completed')).priceCents).toBe(
      4500,
    );
  });

  test('that fails leaves the visit as it was', async () => {
    const { shop, barber, customer, visit } = await noonVisit();
    await walkIn(barber.must, shop, '15:00', { barberId: barber.barberId });
    expect(outcome(await move(customer, visit, '15:00'))).toBe(
      '409 slot_taken',
    );
    expect(await customer.must.get(`/appointments/${visit.id}`)).toEqual(visit);
    expect(
      (await move(customer.must, visit, '15:00', { barberId: null })).barberId,
    ).toBe(shop.barberId);
  });

  test('closes for the customer 2 hours ahead, but not for the owner', async () => {
    const { owner, customer, visit } = await noonVisit();
    server.clock.hold(at('10:00:01'));
    expect(outcome(await move(customer, visit, '16:00'))).toBe(LATE);
    expect(outcome(await move(owner, visit, '16:05'))).toBe('200');
  });

  test("is a barber's only for their own walk-ins, within their own column", async () => {
    const { shop, barber, visit } = await noonVisit();
    const own = await walkIn(barber.must, shop, '09:00', {
      barberId: barber.barberId,
    });
    expect(outcome(await move(barber, visit, '16:00'))).toBe(NOT_THEIRS);
    expect(
      outcome(await move(barber, own, '16:00', { barberId: shop.barberId })),
    ).toBe(NOT_THEIRS);
    expect(outcome(await walkIn(barber, shop, '16:00'))).toBe(NOT_THEIRS);
    expect(outcome(await move(barber, own, '16:00'))).toBe('200');
    expect((await setStatus(barber.must, own, 'cancelled')).cancelledBy).toBe(
      'shop',
    );
  });
});

test("a revert is refused if it would overlap another of the customer's visits", async () => {
  const services = [{ name: 'Platinado', priceCents: 15000, durationMin: 120 }];
  const shop = await openShop(server, { services });
  const customer = await signUp(server);
  const visit = await book(customer.must, shop, '10:00');
  server.clock.hold(at('10:10'));
  await setStatus(shop.owner.must, visit, 'completed');
  await book(customer.must, await openShop(server), '11:00');
  expect(outcome(await setStatus(shop.owner, visit, 'booked'))).toBe(
    '422 customer_overlap',
  );
});
