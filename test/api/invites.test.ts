import { addDays } from '@aprumo/domain/days';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  changeBarber,
  freeTimes,
  hireBarber,
  invite,
  openShop,
  signUp,
} from '../support/builders';
import { outcome } from '../support/client';
import { TODAY, at } from '../support/time';

const server = await serverForFile();
const limited = await serverForFile({ config: { limitByAddress: true } });

const accept = (person, { code }) =>
  person.post(`/invites/${encodeURIComponent(code)}/accept`);
const stateOf = async ({ code }) =>
  (await server.guest.must.get(`/invites/${code}`)).state;
const teamOf = async (shop) =>
  (await shop.owner.must.get(`${shop.path}/barbers`)).items;
const invitePath = (shop, { barberId }) =>
  `${shop.path}/barbers/${barberId}/invite`;
const countOf = (answers, wanted) =>
  answers.filter((answer) => outcome(answer) === wanted).length;

describe('an invite', () => {
  test('has a code without look-alikes and a link, and names only the shop', async () => {
    const shop = await openShop(server);
    const { code, url } = await invite(shop);
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(url).toBe(`${server.url}/convite/${code}`);
    expect(await server.guest.must.get(`/invites/${code}`)).toEqual({
      code,
      state: 'pending',
      shop: {
        id: shop.id,
        name: shop.name,
        address: shop.address,
        cover: null,
      },
    });
  });

  test('makes its barber bookable only once accepted', async () => {
    const shop = await openShop(server, { ownerIsBarber: false });
    const sent = await invite(shop);
    expect(await freeTimes(server, shop)).toEqual([]);
    expect((await server.guest.must.get(shop.path)).barbers).toEqual([]);
    expect(
      outcome(
        await changeBarber(shop.owner, shop, sent.barberId, { active: true }),
      ),
    ).toBe('422 barber_needs_invite');

    const me = await accept((await signUp(server)).must, sent);
    expect(me.membership).toMatchObject({
      barberId: sent.barberId,
      active: true,
    });
    expect(await freeTimes(server, shop)).toContain('09:00');
  });

  test.each([
    [
      'in lower case with a hyphen',
      ({ code }) => `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(),
    ],
    [
      'with spaces and a direction mark',
      ({ code }) => ` \u200e${[...code].join(' ')} `,
    ],
    ['as its link', ({ url }) => `${url}?utm=zap`],
    [
      'inside a forwarded message',
      ({ url }) => `Entre na equipe:\n${url}. Até já!`,
    ],
  ])('is taken %s', async (_name, typed) => {
    const sent = await invite(await openShop(server));
    expect(
      outcome(await accept(await signUp(server), { code: typed(sent) })),
    ).toBe('200');
  });

  test('serves one person, also when ten accept together', async () => {
    const sent = await invite(await openShop(server));
    const people = await Promise.all(
      Array.from({ length: 10 }, () => signUp(server)),
    );
    const answers = await Promise.all(
      people.map((person) => accept(person, sent)),
    );
    expect([
      countOf(answers, '200'),
      countOf(answers, '422 invite_used'),
    ]).toEqual([1, 9]);
    expect(await stateOf(sent)).toBe('used');
  });

  test('lasts 7 days, and renewing replaces its code', async () => {
    const shop = await openShop(server);
    const [sent, barber] = [await invite(shop), await signUp(server)];
    server.clock.hold(at('06:59', addDays(TODAY, 7)));
    expect(await stateOf(sent)).toBe('pending');
    server.clock.hold(at('07:00', addDays(TODAY, 7)));
    expect(outcome(await accept(barber, sent))).toBe('422 invite_expired');
    expect((await teamOf(shop))[1].invite.state).toBe('expired');

    const renewed = await shop.owner.must.post(invitePath(shop, sent));
    expect(renewed).toMatchObject({
      barberId: sent.barberId,
      expiresOn: addDays(TODAY, 14),
    });
    expect(outcome(await accept(barber, sent))).toBe('422 invite_revoked');
    expect(outcome(await accept(barber, renewed))).toBe('200');
  });

  test('leaves the team list when revoked', async () => {
    const shop = await openShop(server);
    const sent = await invite(shop);
    await shop.owner.must.delete(invitePath(shop, sent));
    expect(outcome(await accept(await signUp(server), sent))).toBe(
      '422 invite_revoked',
    );
    expect(await teamOf(shop)).toHaveLength(1);
  });

  test('ends when its shop closes', async () => {
    const shop = await openShop(server);
    const sent = await invite(shop);
    await shop.owner.must.post(`${shop.path}/close`);
    expect(outcome(await accept(await signUp(server), sent))).toBe(
      '422 invite_revoked',
    );
  });

  test("cannot be renewed to hand a barber's place to someone else", async () => {
    const shop = await openShop(server);
    const barber = await hireBarber(server, shop);
    expect(outcome(await shop.owner.post(invitePath(shop, barber)))).toBe(
      '422 invite_used',
    );
  });

  test('stays pending when its owner, or an active barber, tries it', async () => {
    const shop = await openShop(server, { ownerIsBarber: false });
    const sent = await invite(shop);
    const employed = await hireBarber(server, await openShop(server));
    expect(outcome(await accept(shop.owner, sent))).toBe('422 invite_own_shop');
    const colleague = await hireBarber(server, shop);
    expect(outcome(await accept(colleague, sent))).toBe('422 already_on_team');
    expect(outcome(await accept(employed, sent))).toBe('422 already_barber');
    expect(await stateOf(sent)).toBe('pending');
  });

  test('gives a returning barber their old place and visits back', async () => {
    const shop = await openShop(server, { premium: true });
    const barber = await hireBarber(server, shop);
    const { barberId } = barber;
    const visit = await book((await signUp(server)).must, shop, '10:00', {
      barberId,
    });
    await barber.must.post(`${shop.path}/leave`);
    const sent = await invite(shop, 'Brunão');
    await changeBarber(shop.owner.must, shop, sent.barberId, {
      commissionPct: 45,
    });

    await accept(barber.must, sent);
    expect((await teamOf(shop)).slice(1)).toMatchObject([
      {
        id: barberId,
        state: 'active',
        displayName: 'Brunão',
        commissionPct: 45,
      },
    ]);
    expect(
      (await barber.must.get(`/appointments/${visit.id}`)).flag,
    ).toBeNull();
  });

  test('holds one of the 50 places', async () => {
    const shop = await openShop(server, { ownerIsBarber: false });
    const sent = await Promise.all(
      Array.from({ length: 50 }, () => invite(shop)),
    );
    const oneMore = () =>
      shop.owner.post(`${shop.path}/invites`, { displayName: 'Zeca' });
    expect(outcome(await oneMore())).toBe('422 too_many_barbers');
    expect(outcome(await shop.owner.post(`${shop.path}/owner-chair`))).toBe(
      '422 too_many_barbers',
    );
    await shop.owner.must.delete(invitePath(shop, sent[0]));
    expect(outcome(await oneMore())).toBe('200');
  });
});

describe('unknown codes', () => {
  test('stop an account after 10, even when sent together', async () => {
    const sent = await invite(await openShop(server));
    const person = await signUp(server);
    const answers = await Promise.all(
      Array.from({ length: 25 }, () => accept(person, { code: 'ABCD2345' })),
    );
    expect(countOf(answers, '404 invite_unknown')).toBe(10);
    expect(outcome(await accept(person, sent))).toBe(
      '429 too_many_invite_tries',
    );
    expect(outcome(await accept(await signUp(server), sent))).toBe('200');
  });

  test('stop an address after 60, while real codes do not count', async () => {
    const { code } = await invite(await openShop(limited));
    await limited.guest.must.get(`/invites/${code}`);
    const answers = await Promise.all(
      Array.from({ length: 70 }, () => limited.guest.get('/invites/ABCD2345')),
    );
    expect(countOf(answers, '404 invite_unknown')).toBe(60);
    expect(outcome(await limited.guest.get(`/invites/${code}`))).toBe(
      '429 too_many_invite_tries',
    );
  });
});

test('an invite used by a returning barber cannot be renewed', async () => {
  const shop = await openShop(server);
  const barber = await hireBarber(server, shop);
  await barber.must.post(`${shop.path}/leave`);
  const { code, barberId } = await invite(shop);
  await barber.must.post(`/invites/${code}/accept`);
  expect(
    outcome(await shop.owner.post(`${shop.path}/barbers/${barberId}/invite`)),
  ).toBe('422 invite_used');
});
