import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  hireBarber,
  lastCode,
  newPhone,
  openShop,
  signUp,
} from '../support/builders';
import { outcome } from '../support/client';
import { march, openBooks } from '../support/money';
import { at } from '../support/time';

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

test("an export holds a barber's own money, and none of it for their customer", async () => {
  const books = await openBooks(server);
  const customer = await signUp(server);
  const visit = await book(customer.must, books.shop, '10:00', {
    day: march(2),
    barberId: books.barberId,
  });
  books.eveningOf(march(2));
  await books.complete(visit);
  await books.advance(500);
  const payout = (await books.pay(1500)).body;
  expect(JSON.stringify(await customer.must.get('/me/export'))).not.toContain(
    payout.id,
  );
  expect(await books.barber.must.get('/me/export')).toMatchObject({
    payouts: [{ amountCents: 1500 }],
    deductions: [{ amountCents: 500 }],
  });
});
