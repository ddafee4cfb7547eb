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
import { at } from '../support/time';

const server = await serverForFile();

const getRecord = (user, { shopId, id }) =>
  user.must.get(`/shops/${shopId}/appointments/${id}`);

describe("a visit's record", () => {
  test('lists each change with its actor and time', async () => {
    const shop = await openShop(server);
    const { owner } = shop;
    const { barberId, ...barber } = await hireBarber(server, shop);
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '10:00', {
      barberId: shop.barberId,
    });
    await move(customer.must, visit, '11:00');
    await move(owner.must, visit, '11:00', { barberId });
    server.clock.hold(at('11:25'));
    await setStatus(owner.must, visit, 'completed', {
      prices: [{ serviceId: shop.serviceId, priceCents: 4000 }],
    });
    await setStatus(barber.must, visit, 'booked');

    const { events } = await getRecord(owner, visit);
    expect(
      events.map((event) =>
        [
          event.at.time,
          event.actorName,
          event.kind,
          event.time,
          event.barberName,
          event.priceCents,
        ].join(),
      ),
    ).toEqual([
      '07:00,Carlos Cliente,booked,10:00,Otávio Dono,4500',
      '07:00,Carlos Cliente,moved,11:00,Otávio Dono,4500',
      '07:00,Otávio Dono,reassigned,11:00,Bruno Barbeiro,4500',
      '11:25,Otávio Dono,completed,11:00,Bruno Barbeiro,4000',
      '11:25,Bruno Barbeiro,reverted,11:00,Bruno Barbeiro,4500',
    ]);
  });

  test('counts earlier no-shows only among the visits that the caller can see', async () => {
    const shop = await openShop(server);
    const { owner } = shop;
    const { barberId, ...barber } = await hireBarber(server, shop);
    const otherShop = await openShop(server);
    const customer = await signUp(server);
    const otherShopNoShow = await book(customer.must, otherShop, '09:00');
    const noShow = await book(customer.must, shop, '10:00', {
      barberId: shop.barberId,
    });
    const visit = await book(customer.must, shop, '11:00', { barberId });
    const sameNameWalkIn = await walkIn(owner.must, shop, '12:00', {
      walkInName: customer.name,
      walkInPhone: customer.phone,
    });
    server.clock.hold(at('10:30'));
    await setStatus(otherShop.owner.must, otherShopNoShow, 'no_show');
    await setStatus(owner.must, noShow, 'no_show');

    const countNoShows = async (user, appointment) =>
      (await getRecord(user, appointment)).earlier.noShows;
    expect(await countNoShows(owner, visit)).toBe(1);
    expect(await countNoShows(owner, noShow)).toBe(0);
    expect(await countNoShows(owner, sameNameWalkIn)).toBe(0);
    expect(await countNoShows(barber, visit)).toBe(0);
  });
});
