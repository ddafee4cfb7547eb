import { expect, test } from 'vitest';
import { addSampleData } from '../../dev/sample/index';
import { testLogins } from '../../dev/sample/logins';
import { serverForFile } from '../support/api-suite';
import { signUp } from '../support/builders';

const server = await serverForFile();

test(
  'the sample data is added once, and each test login finds its part of it',
  { timeout: 180_000 },
  async () => {
    await addSampleData(server.runtime);
    await addSampleData(server.runtime);
    expect(await server.sql('select from shops where published')).toHaveLength(
      12,
    );

    const as = (login) => signUp(server, 'Teste', testLogins[login].identifier);
    expect((await as('freeOwner')).ownedShop.tier).toBe('free');
    expect((await as('freeBarber')).membership.shop.tier).toBe('free');
    expect((await as('premiumBarber')).membership.shop.tier).toBe('premium');

    const owner = await as('premiumOwner');
    const february = await owner.must.get(
      `/shops/${owner.ownedShop.id}/finance`,
      { from: '2027-02-01', to: '2027-02-28' },
    );
    expect(february.expensesCents).toBeGreaterThan(0);
    expect(february.balanceCents).toBeGreaterThan(0);

    const customer = await as('customer');
    expect((await customer.must.get('/appointments')).items).toHaveLength(1);
    expect(
      (await customer.must.get('/appointments', { when: 'past' })).items.length,
    ).toBeGreaterThan(3);
  },
);
