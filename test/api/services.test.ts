import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { book, move, openShop, setStatus, signUp } from '../support/builders';
import { outcome } from '../support/client';
import { at } from '../support/time';

const server = await serverForFile();

const HAIRCUT = { name: 'Corte', priceCents: 4500, durationMin: 30 };

describe('services', () => {
  const updateService = (shop, body, id = shop.serviceId) =>
    shop.owner.patch(`${shop.path}/services/${id}`, body);

  test('a booked visit keeps its price when its service is changed and archived', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '10:00');
    await updateService(shop, { priceCents: 6000, durationMin: 60 });
    await updateService(shop, { archived: true });

    expect((await server.guest.must.get(shop.path)).services).toMatchObject([
      { name: 'Barba' },
    ]);
    expect(
      (await shop.owner.must.get(`${shop.path}/services`)).items,
    ).toMatchObject([
      { priceCents: 6000, archived: true },
      { archived: false },
    ]);
    expect((await book(customer, shop, '15:00')).body.error).toBeDefined();
    await move(customer.must, visit, '11:00');
    server.clock.hold(at('11:30'));
    expect(await setStatus(shop.owner.must, visit, 'completed')).toMatchObject({
      priceCents: 4500,
    });

    await updateService(shop, { archived: false });
    expect(await book(customer.must, shop, '15:00')).toMatchObject({
      priceCents: 6000,
    });
  });

  test('a 101st active service is refused, added or restored', async () => {
    const shop = await openShop(server, { services: Array(100).fill(HAIRCUT) });
    const addService = async () =>
      outcome(await shop.owner.post(`${shop.path}/services`, HAIRCUT));
    expect(await addService()).toBe('422 too_many_services');
    expect(outcome(await updateService(shop, { archived: false }))).toBe('200');
    await updateService(shop, { archived: true });
    expect(await addService()).toBe('200');
    expect(outcome(await updateService(shop, { archived: false }))).toBe(
      '422 too_many_services',
    );
  });

  test('an empty update returns the service unchanged', async () => {
    const shop = await openShop(server);
    expect((await updateService(shop, {})).body).toEqual(shop.services[0]);
  });

  test("updating another shop's service gives 404", async () => {
    const [shop, otherShop] = [await openShop(server), await openShop(server)];
    expect(
      outcome(await updateService(shop, { name: 'Meu' }, otherShop.serviceId)),
    ).toBe('404 not_found');
  });
});
