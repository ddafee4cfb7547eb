import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { book, move, openShop, setStatus, signUp } from '../support/builders';
import {
  deliverCopies,
  generateEmail,
  getInboxState,
  getNotices,
  getReminderTimes,
  getVisitNoticeKinds,
} from '../support/notices';
import { recordingPush } from '../support/recording-push';
import { TOMORROW, at } from '../support/time';

const push = recordingPush();
const server = await serverForFile({ adapters: { push } });

describe('reminders', () => {
  test('moving 15:00 to 17:00 leaves one at 15:00, and cancelling leaves none', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server);
    const visit = await book(customer.must, shop, '15:00');
    await move(customer.must, visit, '17:00');
    expect(await getReminderTimes(customer)).toEqual([at('15:00')]);
    await setStatus(customer.must, visit, 'cancelled');
    expect(await getReminderTimes(customer)).toEqual([]);

    expect(push.calls.filter(([, id]) => id === visit.id)).toEqual([
      ['schedule', visit.id, at('13:00')],
      ['cancel', visit.id],
      ['schedule', visit.id, at('15:00')],
      ['cancel', visit.id],
    ]);
    server.clock.hold(at('15:00'));
    await server.runJobs();
    expect(await getNotices(customer)).toEqual([]);
  });

  test('are scheduled 24 and 2 hours before, each with the text for its time', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server, 'Carlos', generateEmail());
    await book(customer.must, shop, '15:00', { day: TOMORROW });
    expect((await getInboxState(customer)).reminders).toMatchObject([
      {
        at: at('15:00'),
        body: expect.stringContaining('amanhã, 2 de março, às 15:00'),
      },
      {
        at: at('13:00', TOMORROW),
        body: expect.stringContaining('hoje, 2 de março, às 15:00'),
      },
    ]);
  });

  test('are delivered once each, when due', async () => {
    const shop = await openShop(server);
    const customer = await signUp(server, 'Carlos', generateEmail());
    await book(customer.must, shop, '15:00', { day: TOMORROW });
    for (const [now, expectedCount] of [
      [at('14:59'), 0],
      [at('15:00'), 1],
      [at('15:01'), 1],
      [at('13:00', TOMORROW), 2],
    ]) {
      server.clock.hold(now);
      expect(await deliverCopies(server, customer)).toHaveLength(expectedCount);
    }
    expect(await getInboxState(customer)).toEqual({
      unread: 2,
      alerts: [],
      reminders: [],
    });
  });

  test('one already due at booking is skipped', async () => {
    const customer = await signUp(server);
    await book(customer.must, await openShop(server), '09:00');
    await server.runJobs();
    expect(await getInboxState(customer)).toMatchObject({
      unread: 0,
      reminders: [],
    });
  });

  test('two that came due during an outage arrive as one', async () => {
    const customer = await signUp(server);
    await book(customer.must, await openShop(server), '15:00', {
      day: TOMORROW,
    });
    server.clock.hold(at('14:00', TOMORROW));
    await server.runJobs();
    expect(await getVisitNoticeKinds(customer)).toEqual(['reminder']);
  });
});
