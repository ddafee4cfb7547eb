import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { book, openShop, setStatus, signUp } from '../support/builders';
import {
  deliverCopies,
  generateEmail,
  getInboxState,
  getNotices,
  getReminderTimes,
  getVisitNoticeKinds,
} from '../support/notices';
import { TOMORROW, at } from '../support/time';

const server = await serverForFile();

const updateSettings = (user, settings) =>
  user.must.patch('/me/notification-settings', settings);

describe('notification settings', () => {
  test('an update leaves the omitted settings at their default, enabled', async () => {
    const customer = await signUp(server);
    await updateSettings(customer, { sms: false });
    await updateSettings(customer, {});
    expect(await customer.must.get('/me/notification-settings')).toEqual({
      reminders: true,
      agenda: true,
      email: true,
      sms: false,
    });
  });

  test('the reminders setting applies to visits already booked', async () => {
    const customer = await signUp(server);
    await book(customer.must, await openShop(server), '15:00', {
      day: TOMORROW,
    });
    await updateSettings(customer, { reminders: false });
    expect(await getReminderTimes(customer)).toEqual([]);
    server.clock.hold(at('15:00'));
    await server.runJobs();
    expect(await getNotices(customer)).toEqual([]);
    await updateSettings(customer, { reminders: true });
    expect(await getReminderTimes(customer)).toEqual([at('13:00', TOMORROW)]);
  });

  test.each([
    ['email', generateEmail()],
    ['sms', undefined],
  ])(
    'with %s disabled, a notice goes only to the inbox',
    async (channel, identifier) => {
      const shop = await openShop(server);
      const customer = await signUp(server, 'Carlos', identifier);
      await updateSettings(customer, { [channel]: false });
      await setStatus(
        shop.owner.must,
        await book(customer.must, shop, '15:00'),
        'cancelled',
      );
      expect(await deliverCopies(server, customer)).toEqual([]);
      expect(await getVisitNoticeKinds(customer)).toEqual(['visit_cancelled']);
    },
  );

  test('with agenda disabled, a booking is an unread notice with no alert or e-mail', async () => {
    const owner = await signUp(server, 'Otávio', generateEmail());
    const shop = await openShop(server, { owner });
    await book((await signUp(server)).must, shop, '15:00');
    expect((await getInboxState(owner)).alerts).toHaveLength(1);
    await updateSettings(owner, { agenda: false });
    expect(await getInboxState(owner)).toMatchObject({ unread: 1, alerts: [] });
    expect(await deliverCopies(server, owner)).toEqual([]);
  });
});
