import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  changeBarber,
  hireBarber,
  lastCode,
  newPhone,
  openShop,
  setStatus,
  signUp,
} from '../support/builders';
import { outcome } from '../support/client';
import { at, TODAY } from '../support/time';

const server = await serverForFile();

async function prove(person, identifier) {
  await person.must.post('/me/identifiers/codes', { identifier });
  const code = lastCode(server, identifier);
  return person.post('/me/identifiers', { identifier, code });
}

describe('changing what signs an account in', () => {
  test('a proved e-mail opens the same account, and ends its other sign-ins', async () => {
    const person = await signUp(server);
    const elsewhere = await signUp(server, person.name, person.identifier);

    const { body } = await prove(person, ' Nova@Example.com');
    expect(body).toMatchObject({
      email: 'nova@example.com',
      provedPhone: person.identifier,
    });
    expect(outcome(await elsewhere.get('/me'))).toBe('401 signed_out');
    expect(outcome(await person.get('/me'))).toBe('200');
    expect((await signUp(server, 'Ana', 'nova@example.com')).id).toBe(
      person.id,
    );
  });

  test('a new phone becomes the contact, and the old one opens a new account', async () => {
    const person = await signUp(server);
    const phone = newPhone();
    expect((await prove(person, phone)).body).toMatchObject({
      phone,
      provedPhone: phone,
    });
    expect((await signUp(server, 'Bia', person.identifier)).id).not.toBe(
      person.id,
    );
  });

  test('one proved on another account is refused, but one merely typed blocks nobody', async () => {
    const [person, other] = [await signUp(server), await signUp(server)];
    expect(outcome(await prove(person, other.identifier))).toBe(
      '422 identifier_taken',
    );
    expect((await person.must.get('/me')).provedPhone).toBe(person.identifier);

    const phone = newPhone();
    await other.must.patch('/me', { phone });
    expect(outcome(await prove(person, phone))).toBe('200');
  });

  test('a code serves one purpose and one account', async () => {
    const [person, other] = [await signUp(server), await signUp(server)];
    const identifier = newPhone();
    await person.must.post('/me/identifiers/codes', { identifier });
    const proof = { identifier, code: lastCode(server, identifier) };

    expect(outcome(await server.guest.post('/auth/sessions', proof))).toBe(
      '422 code_expired',
    );
    expect(outcome(await other.post('/me/identifiers', proof))).toBe(
      '422 code_expired',
    );
    expect(outcome(await person.post('/me/identifiers', proof))).toBe('200');
  });
});

test('a sign-in older than 10 minutes takes neither the account nor the shop', async () => {
  const shop = await openShop(server);
  const { owner, path } = shop;
  const { barberId } = await hireBarber(server, shop);
  const identifier = newPhone();

  server.clock.hold(at('07:10'));
  await owner.must.post('/me/identifiers/codes', { identifier });
  server.clock.hold(at('07:10:01'));
  const answers = [
    await owner.post('/me/identifiers', {
      identifier,
      code: lastCode(server, identifier),
    }),
    await owner.post('/me/identifiers/codes', { identifier }),
    await owner.put(`${path}/transfer`, { barberId }),
    await owner.post(`${path}/close`),
  ];
  expect(answers.map(outcome)).toEqual(Array(4).fill('422 sign_in_not_recent'));
});

test("the export holds the person's own data and nobody else's", async () => {
  const shop = await openShop(server);
  const person = await signUp(server, 'Ana Lima');
  const other = await signUp(server, 'Outra Pessoa');
  await book(person.must, shop, '10:00', { note: 'Sem máquina' });
  await book(other.must, shop, '11:00');

  const copy = await person.must.get('/me/export');
  expect(copy).toMatchObject({
    account: { name: 'Ana Lima', phone: person.identifier },
    appointments: [
      {
        shop: shop.name,
        start: at('10:00'),
        note: 'Sem máquina',
        priceCents: 4500,
      },
    ],
    shops: [],
  });
  expect(JSON.stringify(copy)).not.toMatch(/Outra Pessoa|commission|tokenHash/);

  const owners = await shop.owner.must.get('/me/export');
  expect(owners).toMatchObject({
    shops: [{ name: shop.name }],
    memberships: [{ id: shop.barberId }],
  });
  expect(JSON.stringify(owners)).not.toContain('Ana Lima');
});

describe('the export after a payout', () => {
  async function createPaidVisit() {
    const shop = await openShop(server, { premium: true });
    const owner = shop.owner.must;
    const barber = await hireBarber(server, shop);
    const { barberId } = barber;
    const customer = await signUp(server);
    await changeBarber(owner, shop, barberId, { commissionPct: 40 });
    const visit = await book(customer.must, shop, '10:00', { barberId });
    server.clock.hold(at('10:30'));
    await setStatus(owner, visit, 'completed');
    await owner.post(`${shop.path}/advances`, {
      barberId,
      amountCents: 500,
      date: TODAY,
    });
    const payout = await owner.post(`${shop.path}/payouts`, {
      barberId,
      from: TODAY,
      to: TODAY,
      expectedCents: 1300,
    });
    return { barber, customer, payout };
  }

  test("includes the barber's payouts and deductions", async () => {
    const { barber } = await createPaidVisit();
    expect(await barber.must.get('/me/export')).toMatchObject({
      payouts: [{ amountCents: 1300 }],
      deductions: [{ amountCents: 500 }],
    });
  });

  test('does not reveal the payout to the customer', async () => {
    const { customer, payout } = await createPaidVisit();
    const exportedData = await customer.must.get('/me/export');
    expect(JSON.stringify(exportedData)).not.toContain(payout.id);
  });
});

test("a shop's spreadsheet lists a deleted customer as Cliente excluído", async () => {
  const shop = await openShop(server, { premium: true });
  const customer = await signUp(server, 'Zuleica Quaresma');
  const visit = await book(customer.must, shop, '09:00');
  server.clock.hold(at('10:00'));
  await setStatus(shop.owner.must, visit, 'completed');
  await customer.must.post('/me/deletion', { confirmation: 'EXCLUIR' });

  const { text } = await shop.owner.must.get(`${shop.path}/spreadsheet`, {
    of: 'ledger',
    from: TODAY,
    to: TODAY,
  });
  expect(text).toContain('Cliente excluído');
  expect(text).not.toContain('Zuleica');
});
