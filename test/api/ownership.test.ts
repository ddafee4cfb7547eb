import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  hireBarber,
  invite,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { at, NOW } from '../support/time';

const server = await serverForFile();

describe('closing a shop', () => {
  test('cancels what is to come, tells the customers and frees everyone', async () => {
    const shop = await openShop(server);
    const { owner, path } = shop;
    const barber = await hireBarber(server, shop);
    const { code } = await invite(shop, 'Convidado');
    const customer = await signUp(server);
    const done = await book(customer.must, shop, '09:00');
    await book(customer.must, shop, '15:00');
    await walkIn(owner.must, shop, '16:00');
    server.clock.hold(at('09:30'));
    await setStatus(owner.must, done, 'completed');
    server.clock.hold(NOW);

    expect(await owner.must.post(`${path}/close?preview=true`)).toEqual({
      cancelledVisits: 2,
    });
    expect(outcome(await server.guest.get(path))).toBe('200');
    await owner.must.post(`${path}/close`);

    await server.runJobs();
    expect(server.outbox.read(customer.identifier)[0].text).toContain(
      'A barbearia cancelou',
    );
    expect(
      (await customer.must.get('/appointments', { when: 'past' })).items,
    ).toMatchObject([
      { status: 'cancelled', cancelledBy: 'shop' },
      { status: 'completed' },
    ]);
    expect(outcome(await server.guest.get(path))).toBe('404 not_found');
    expect(outcome(await book(customer, shop, '15:00'))).toBe('404 not_found');
    expect(outcome(await customer.post(`/invites/${code}/accept`))).toBe(
      '422 invite_revoked',
    );
    expect((await barber.must.get('/me')).membership.active).toBe(false);
    expect((await openShop(server, { owner })).id).not.toBe(shop.id);
  });
});

describe('transferring a shop', () => {
  async function offered(options = {}) {
    const shop = await openShop(server, options);
    const heir = await hireBarber(server, shop);
    const transfer = `${shop.path}/transfer`;
    await shop.owner.must.put(transfer, { barberId: heir.barberId });
    const accept = async (person) =>
      outcome(await person.post(`${transfer}/accept`));
    return { shop, heir, transfer, accept };
  }

  test('takes the acceptance of the barber chosen, and of nobody else', async () => {
    const { shop, heir, transfer, accept } = await offered({ premium: true });
    const colleague = await hireBarber(server, shop, 'Colega');
    expect((await heir.must.get('/notices')).items).toMatchObject([
      { kind: 'transfer_offered' },
    ]);
    expect(await colleague.must.get(transfer)).toEqual({ offer: null });
    expect(outcome(await colleague.delete(transfer))).toBe('404 not_found');
    expect(await accept(colleague)).toBe('404 not_found');
    expect(await accept(shop.owner)).toBe('404 not_found');

    expect(await accept(heir)).toBe('200');
    expect((await heir.must.get('/me')).ownedShop).toMatchObject({
      id: shop.id,
      tier: 'premium',
    });
    expect(await shop.owner.must.get('/me')).toMatchObject({
      ownedShop: null,
      membership: { active: true },
    });
    expect(outcome(await shop.owner.get(`${shop.path}/barbers`))).toBe(
      '404 not_found',
    );
  });

  test.each([
    ['withdrawn', ({ shop, transfer }) => shop.owner.must.delete(transfer)],
    ['declined', ({ heir, transfer }) => heir.must.delete(transfer)],
    ['7 days old', () => server.clock.hold(at('07:00', '2027-03-08'))],
    [
      'to a barber who left',
      ({ shop, heir }) => heir.must.post(`${shop.path}/leave`),
    ],
  ])('an offer that is %s cannot be accepted', async (_how, end) => {
    const offer = await offered();
    await end(offer);
    expect(await offer.accept(offer.heir)).toBe('404 not_found');
    expect(await offer.shop.owner.must.get(offer.transfer)).toEqual({
      offer: null,
    });
  });

  test('is refused to the owner themself, an invite, or the owner of another shop', async () => {
    const { shop, heir, transfer, accept } = await offered();
    for (const { barberId } of [shop, await invite(shop, 'Convidado')]) {
      expect(outcome(await shop.owner.put(transfer, { barberId }))).toBe(
        '422 transfer_needs_barber',
      );
    }
    await openShop(server, { owner: heir, ownerIsBarber: false });
    expect(await accept(heir)).toMatch(/already_owner/);
  });

  test("drops the new owner's draft, and the former owner's own phone", async () => {
    const owner = await signUp(server, 'Otávio Dono');
    const { shop, heir, accept } = await offered({ owner, phone: owner.phone });
    await heir.must.post('/shops', { name: 'Rascunho' });
    expect(await accept(heir)).toBe('200');
    expect((await server.guest.must.get(shop.path)).phone).toBe(heir.phone);
  });
});

describe("a former owner's inbox no longer names the shop's customers", () => {
  const getInboxText = async (user) =>
    JSON.stringify(await user.must.get('/notices'));

  async function openBookedShop() {
    const shop = await openShop(server);
    const customer = await signUp(server, 'Zuleica Cliente');
    await book(customer.must, shop, '15:00');
    expect(await getInboxText(shop.owner)).toContain('Zuleica');
    return shop;
  }

  test('after closing the shop', async () => {
    const { owner, path } = await openBookedShop();
    await owner.must.post(`${path}/close`);
    expect(await getInboxText(owner)).not.toContain('Zuleica');
  });

  test('after transferring the shop', async () => {
    const shop = await openBookedShop();
    const { barberId, must: barber } = await hireBarber(server, shop);
    await shop.owner.must.put(`${shop.path}/transfer`, { barberId });
    await barber.post(`${shop.path}/transfer/accept`);
    expect(await getInboxText(shop.owner)).not.toContain('Zuleica');
  });
});

test('closing a shop notifies its active barbers', async () => {
  const shop = await openShop(server);
  const barber = await hireBarber(server, shop);
  await shop.owner.must.post(`${shop.path}/close`);
  expect((await barber.must.get('/notices')).items).toMatchObject([
    { kind: 'barber_deactivated' },
  ]);
});

test("a draft's barber can join another shop after its owner's account is deleted", async () => {
  const owner = await signUp(server);
  const { id } = await owner.must.post('/shops', { name: 'Rascunho' });
  const barber = await hireBarber(server, { owner, path: `/shops/${id}` });
  await owner.must.post('/me/deletion', { confirmation: 'EXCLUIR' });
  const { code } = await invite(await openShop(server));
  expect(outcome(await barber.post(`/invites/${code}/accept`))).toBe('200');
});

test('a closed shop is absent from every search', async () => {
  const TEFE_CITY_ID = 1304203;
  const shop = await openShop(server, {
    name: 'Tesoura Dourada',
    cityId: TEFE_CITY_ID,
  });
  const { lat, lng } = shop;
  await shop.owner.must.post(`${shop.path}/close`);
  for (const query of [
    { q: 'tesoura' },
    { lat, lng },
    { cityId: TEFE_CITY_ID },
  ]) {
    expect((await server.guest.must.get('/shops', query)).items).toEqual([]);
  }
});
