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
import {
  getInboxState,
  getNotices,
  getReminderTimes,
  getVisitNoticeKinds,
} from '../support/notices';
import { TODAY, TOMORROW, at } from '../support/time';

const server = await serverForFile();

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
    expect(await getVisitNoticeKinds(shop.owner)).toEqual(told);
    expect(await getVisitNoticeKinds(bruno)).toEqual(told);
    expect(await getVisitNoticeKinds(colleague)).toEqual([]);
    expect(await getVisitNoticeKinds(customer)).toEqual([]);
    expect((await getNotices(bruno)).map(({ body }) => body)).toEqual([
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

    expect(await getNotices(customer)).toMatchObject([
      {
        kind: 'visit_reassigned',
        appointmentId: visit.id,
        body: expect.stringContaining('Caio vai atender você'),
      },
    ]);
    expect(await getVisitNoticeKinds(bruno)).toEqual([
      'visit_unassigned',
      'visit_booked',
    ]);
    expect(await getVisitNoticeKinds(caio)).toEqual(['visit_assigned']);
    expect(await getReminderTimes(customer)).toEqual([at('13:00')]);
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
    expect(await getNotices(shop.owner)).toMatchObject([
      { kind: 'visit_booked', audience: 'owner' },
    ]);
  });

  test('cancelling a visit that is already over tells nobody', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '09:00');
    server.clock.hold(at('18:00'));
    await setStatus(shop.owner.must, visit, 'cancelled');
    expect(await getNotices(customer)).toEqual([]);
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
    expect((await getInboxState(bruno)).unread).toBe(22);
    await bruno.must.post('/notices/read', { ids });
    expect((await getInboxState(bruno)).unread).toBe(21);
    await bruno.must.post('/notices/read', {});
    expect(await getInboxState(bruno)).toMatchObject({ unread: 0, alerts: [] });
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
