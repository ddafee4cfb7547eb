import { addDays } from '@aprumo/domain/days';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  hireBarber,
  move,
  openShop,
  order,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { outcome } from '../support/client';
import { recordingPush } from '../support/recording-push';
import { TODAY, TOMORROW, at } from '../support/time';

const push = recordingPush();
const server = await serverForFile({ adapters: { push } });

let addresses = 0;
const newEmail = () => `pessoa${++addresses}@example.com`;

const inbox = async (person) => (await person.must.get('/notices')).items;
const kinds = async (person) =>
  (await inbox(person))
    .filter(({ appointmentId }) => appointmentId)
    .map(({ kind }) => kind);
const state = (person) => person.must.get('/notices/state');
const reminderTimes = async (person) =>
  (await state(person)).reminders.map((reminder) => reminder.at);
const choose = (person, settings) =>
  person.must.patch('/me/notification-settings', settings);

/** What reached a person by e-mail or SMS after their sign-in code. */
async function copies(person) {
  await server.runJobs();
  return server.outbox.read(person.identifier).slice(0, -1);
}

describe('notices of visits', () => {
  test('reach the owner and the barber, and neither a colleague nor the one who acted', async () => {
    const shop = await openShop(server);
    const bruno = await hireBarber(server, shop);
    const colleague = await hireBarber(server, shop, 'Caio');
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '15:00', {
      barberId: bruno.barberId,
      guestName: 'Davi',
    });
    await move(customer.must, visit, '09:30', { day: TOMORROW });
    await setStatus(customer.must, visit, 'cancelled');

    const told = ['visit_cancelled', 'visit_moved', 'visit_booked'];
    expect(await kinds(shop.owner)).toEqual(told);
    expect(await kinds(bruno)).toEqual(told);
    expect(await kinds(colleague)).toEqual([]);
    expect(await kinds(customer)).toEqual([]);
    expect((await inbox(bruno)).map(({ body }) => body)).toEqual([
      'Carlos Cliente: amanhã, 2 de março, às 09:30. Corte para Davi com Bruno Barbeiro.',
      'Carlos Cliente: agora é amanhã, 2 de março, às 09:30, com Bruno Barbeiro. Antes: hoje, 1 de março, às 15:00.',
      'Carlos Cliente: hoje, 1 de março, às 15:00. Corte para Davi com Bruno Barbeiro.',
    ]);
  });

  test('a reassignment tells the customer and both barbers, and keeps the reminder', async () => {
    const shop = await openShop(server);
    const bruno = await hireBarber(server, shop);
    const caio = await hireBarber(server, shop, 'Caio');
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '15:00', {
      barberId: bruno.barberId,
    });
    await move(shop.owner.must, visit, '15:00', { barberId: caio.barberId });

    expect(await inbox(customer)).toMatchObject([
      {
        kind: 'visit_reassigned',
        appointmentId: visit.id,
        body: expect.stringContaining('Caio vai atender você'),
      },
    ]);
    expect(await kinds(bruno)).toEqual(['visit_unassigned', 'visit_booked']);
    expect(await kinds(caio)).toEqual(['visit_assigned']);
    expect(await reminderTimes(customer)).toEqual([at('13:00')]);
  });

  test('an owner who cuts is told once, and not of a retried or refused booking', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const confirm = () =>
      customer.must.post('/appointments', order(shop, '10:00'), {
        'Idempotency-Key': 'once',
      });
    await confirm();
    await confirm();
    expect(outcome(await book(await signUp(server), shop, '10:00'))).toBe(
      '409 slot_taken',
    );
    expect(await inbox(shop.owner)).toMatchObject([
      { kind: 'visit_booked', audience: 'owner' },
    ]);
  });

  test('cancelling a visit that is already over tells nobody', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '09:00');
    server.clock.hold(at('18:00'));
    await setStatus(shop.owner.must, visit, 'cancelled');
    expect(await inbox(customer)).toEqual([]);
  });
});

describe('the inbox', () => {
  test('is paged, counts what is unread, and is marked by its owner alone', async () => {
    const shop = await openShop(server);
    const bruno = await hireBarber(server, shop);
    for (let days = 0; days < 22; days++)
      await walkIn(shop.owner.must, shop, '10:00', {
        day: addDays(TODAY, days),
        barberId: bruno.barberId,
      });

    const first = await bruno.must.get('/notices');
    const second = await bruno.must.get('/notices', {
      cursor: first.nextCursor,
    });
    expect(first.items).toHaveLength(20);
    expect(second).toEqual({
      items: [TOMORROW, TODAY].map((date) => expect.objectContaining({ date })),
    });

    const ids = [first.items[0].id];
    await shop.owner.must.post('/notices/read', { ids });
    expect((await state(bruno)).unread).toBe(22);
    await bruno.must.post('/notices/read', { ids });
    expect((await state(bruno)).unread).toBe(21);
    await bruno.must.post('/notices/read', {});
    expect(await state(bruno)).toMatchObject({ unread: 0, alerts: [] });
  });

  test("keeps the phone's push token", async () => {
    const customer = await signUp(server);
    await customer.must.put('/me/push-token', { pushToken: 'this-phone' });
    expect(
      await server.sql('select push_token from users where id = $1', [
        customer.id,
      ]),
    ).toEqual([{ push_token: 'this-phone' }]);
  });
});

describe('reminders', () => {
  test('moving 15:00 to 17:00 leaves one at 15:00, and cancelling leaves none', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '15:00');
    await move(customer.must, visit, '17:00');
    expect(await reminderTimes(customer)).toEqual([at('15:00')]);
    await setStatus(customer.must, visit, 'cancelled');
    expect(await reminderTimes(customer)).toEqual([]);

    expect(push.calls.filter(([, id]) => id === visit.id)).toEqual([
      ['schedule', visit.id, at('13:00')],
      ['cancel', visit.id],
      ['schedule', visit.id, at('15:00')],
      ['cancel', visit.id],
    ]);
    server.clock.hold(at('15:00'));
    await server.runJobs();
    expect(await inbox(customer)).toEqual([]);
  });

  test('come the day before and 2 hours before, once each, worded for that moment', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server, 'Carlos', newEmail());
    await book(customer.must, shop, '15:00', { day: TOMORROW });
    expect((await state(customer)).reminders).toMatchObject([
      {
        at: at('15:00'),
        body: expect.stringContaining('amanhã, 2 de março, às 15:00'),
      },
      {
        at: at('13:00', TOMORROW),
        body: expect.stringContaining('hoje, 2 de março, às 15:00'),
      },
    ]);

    for (const [now, sent] of [
      [at('14:59'), 0],
      [at('15:00'), 1],
      [at('15:01'), 1],
      [at('13:00', TOMORROW), 2],
    ]) {
      server.clock.hold(now);
      expect(await copies(customer)).toHaveLength(sent);
    }
    expect(await state(customer)).toEqual({
      unread: 2,
      alerts: [],
      reminders: [],
    });
  });

  test('one already due at booking is skipped', async () => {
    const customer = await signUp(server);
    await book(customer.must, await openShop(server), '09:00');
    await server.runJobs();
    expect(await state(customer)).toMatchObject({ unread: 0, reminders: [] });
  });

  test('two that came due during an outage arrive as one', async () => {
    const customer = await signUp(server);
    await book(customer.must, await openShop(server), '15:00', {
      day: TOMORROW,
    });
    server.clock.hold(at('14:00', TOMORROW));
    await server.runJobs();
    expect(await kinds(customer)).toEqual(['reminder']);
  });
});

describe('copies', () => {
  test('when the shop moves or cancels, a customer gets an e-mail, or without one an SMS', async () => {
    const shop = await openShop(server, { premium: true });
    const byEmail = await signUp(server, 'Edu', newEmail());
    const byPhone = await signUp(server);
    await move(
      shop.owner.must,
      await book(byEmail.must, shop, '14:00'),
      '16:00',
    );
    await setStatus(
      shop.owner.must,
      await book(byPhone.must, shop, '15:00'),
      'cancelled',
    );

    const [mail, ...more] = await copies(byEmail);
    expect(more).toEqual([]);
    expect(mail.subject).toBe('Seu horário mudou · Navalha São Jorge');
    expect(mail.text).toContain('Agora é hoje, 1 de março, às 16:00');
    expect(mail.text).toContain(`/b/${shop.slug}`);
    expect(server.outbox.read(byEmail.phone)).toEqual([]);
    expect((await copies(byPhone)).map(({ text }) => text)).toEqual([
      'Aprumo: A barbearia cancelou seu horário. Era hoje, 1 de março, às 15:00, em Navalha São Jorge.',
    ]);
    expect(await copies(shop.owner)).toEqual([]);
  });

  test('a queued move notice is not sent after the visit moves again', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '14:00');
    await move(shop.owner.must, visit, '15:00');
    await move(shop.owner.must, visit, '17:00');
    expect(await copies(customer)).toMatchObject([
      { text: expect.stringContaining('Agora é hoje, 1 de março, às 17:00') },
    ]);
  });
});

describe('notification settings', () => {
  test('start all on, and change one at a time', async () => {
    const customer = await signUp(server);
    await choose(customer, { sms: false });
    await choose(customer, {});
    expect(await customer.must.get('/me/notification-settings')).toEqual({
      reminders: true,
      agenda: true,
      email: true,
      sms: false,
    });
  });

  test('reminders off holds for visits already booked, and on brings them back', async () => {
    const customer = await signUp(server);
    await book(customer.must, await openShop(server), '15:00', {
      day: TOMORROW,
    });
    await choose(customer, { reminders: false });
    expect(await reminderTimes(customer)).toEqual([]);
    server.clock.hold(at('15:00'));
    await server.runJobs();
    expect(await inbox(customer)).toEqual([]);
    await choose(customer, { reminders: true });
    expect(await reminderTimes(customer)).toEqual([at('13:00', TOMORROW)]);
  });

  test.each([
    ['email', newEmail()],
    ['sms', undefined],
  ])(
    '%s off leaves the notice in the inbox alone',
    async (channel, identifier) => {
      const shop = await openShop(server);
      const customer = await signUp(server, 'Carlos', identifier);
      await choose(customer, { [channel]: false });
      await setStatus(
        shop.owner.must,
        await book(customer.must, shop, '15:00'),
        'cancelled',
      );
      expect(await copies(customer)).toEqual([]);
      expect(await kinds(customer)).toEqual(['visit_cancelled']);
    },
  );

  test('agenda off stops the alerts and e-mails of bookings, which still count as unread', async () => {
    const owner = await signUp(server, 'Otávio', newEmail());
    const shop = await openShop(server, { owner });
    await book((await signUp(server)).must, shop, '15:00');
    expect((await state(owner)).alerts).toHaveLength(1);
    await choose(owner, { agenda: false });
    expect(await state(owner)).toMatchObject({ unread: 1, alerts: [] });
    expect(await copies(owner)).toEqual([]);
  });
});
