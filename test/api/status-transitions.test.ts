import { beforeEach, describe, expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  changeBarber,
  hireBarber,
  openShop,
  setStatus,
  signUp,
} from '../support/builders';
import { outcome } from '../support/client';
import { takeSnapshot } from '../support/snapshot';
import { TOMORROW, at } from '../support/time';

const server = await serverForFile();
const shop = await openShop(server);
const userByRole = {
  owner: shop.owner,
  barber: await hireBarber(server, shop),
  customer: await signUp(server),
};
const visit = await book(userByRole.customer.must, shop, '12:00', {
  barberId: userByRole.barber.barberId,
});
const restoreSnapshot = await takeSnapshot(server);
beforeEach(restoreSnapshot);

const ACTION_BY_STATUS = {
  booked: 'revert',
  cancelled: 'cancel',
  completed: 'complete',
  no_show: 'no_show',
};
const NOT_FOUND = '404 not_found';
const NOT_ALLOWED = '422 status_not_allowed';
const NOT_STARTED = '422 not_started';
const CANCEL_LATE = '422 cancel_deadline_passed';
const REVERT_LATE = '422 revert_window_passed';

// The visit starts at 12:00. A `from` status other than booked is set at 13:00.
describe.each`
  from           | to             | when                            | customer       | barber         | owner
  ${'booked'}    | ${'cancelled'} | ${at('10:00')}                  | ${'200'}       | ${NOT_FOUND}   | ${'200'}
  ${'booked'}    | ${'cancelled'} | ${at('10:00:00.001')}           | ${CANCEL_LATE} | ${NOT_FOUND}   | ${'200'}
  ${'booked'}    | ${'cancelled'} | ${at('15:00')}                  | ${CANCEL_LATE} | ${NOT_FOUND}   | ${'200'}
  ${'booked'}    | ${'completed'} | ${at('11:59:59.999')}           | ${NOT_FOUND}   | ${NOT_STARTED} | ${NOT_STARTED}
  ${'booked'}    | ${'completed'} | ${at('12:00')}                  | ${NOT_FOUND}   | ${'200'}       | ${'200'}
  ${'booked'}    | ${'no_show'}   | ${at('11:59:59.999')}           | ${NOT_FOUND}   | ${NOT_STARTED} | ${NOT_STARTED}
  ${'booked'}    | ${'no_show'}   | ${at('12:00')}                  | ${NOT_FOUND}   | ${'200'}       | ${'200'}
  ${'booked'}    | ${'booked'}    | ${at('13:00')}                  | ${NOT_FOUND}   | ${NOT_ALLOWED} | ${NOT_ALLOWED}
  ${'completed'} | ${'booked'}    | ${at('13:00', TOMORROW)}        | ${NOT_FOUND}   | ${'200'}       | ${'200'}
  ${'completed'} | ${'booked'}    | ${at('13:00:00.001', TOMORROW)} | ${NOT_FOUND}   | ${REVERT_LATE} | ${REVERT_LATE}
  ${'completed'} | ${'completed'} | ${at('13:00')}                  | ${NOT_FOUND}   | ${NOT_ALLOWED} | ${NOT_ALLOWED}
  ${'completed'} | ${'cancelled'} | ${at('13:00')}                  | ${NOT_ALLOWED} | ${NOT_FOUND}   | ${NOT_ALLOWED}
  ${'completed'} | ${'no_show'}   | ${at('13:00')}                  | ${NOT_FOUND}   | ${NOT_ALLOWED} | ${NOT_ALLOWED}
  ${'no_show'}   | ${'booked'}    | ${at('13:00')}                  | ${NOT_FOUND}   | ${NOT_ALLOWED} | ${NOT_ALLOWED}
  ${'no_show'}   | ${'completed'} | ${at('13:00')}                  | ${NOT_FOUND}   | ${NOT_ALLOWED} | ${NOT_ALLOWED}
  ${'no_show'}   | ${'cancelled'} | ${at('13:00')}                  | ${NOT_ALLOWED} | ${NOT_FOUND}   | ${NOT_ALLOWED}
  ${'cancelled'} | ${'booked'}    | ${at('13:00')}                  | ${NOT_FOUND}   | ${NOT_ALLOWED} | ${NOT_ALLOWED}
  ${'cancelled'} | ${'completed'} | ${at('13:00')}                  | ${NOT_FOUND}   | ${NOT_ALLOWED} | ${NOT_ALLOWED}
  ${'cancelled'} | ${'no_show'}   | ${at('13:00')}                  | ${NOT_FOUND}   | ${NOT_ALLOWED} | ${NOT_ALLOWED}
`('$from to $to at $when', ({ from, to, when, ...expectedByRole }) => {
  test.each(Object.entries(expectedByRole))(
    'by the %s: %s',
    async (role, expected) => {
      const user = userByRole[role];
      server.clock.hold(at('13:00'));
      if (from !== 'booked') await setStatus(shop.owner.must, visit, from);
      server.clock.hold(when);

      const { actions } = await user.must.get(`/appointments/${visit.id}`);
      expect(actions.includes(ACTION_BY_STATUS[to])).toBe(expected === '200');
      expect(outcome(await setStatus(user, visit, to))).toBe(expected);
    },
  );
});

test('a past visit stays booked until staff change its status', async () => {
  server.clock.hold(at('12:00', TOMORROW));
  await server.runJobs();
  const { status } = await shop.owner.must.get(`/appointments/${visit.id}`);
  expect(status).toBe('booked');
});

test.each(['completed', 'no_show'])(
  'a deactivated barber cannot set their own past visit to %s',
  async (status) => {
    const { barber } = userByRole;
    server.clock.hold(at('13:00'));
    await changeBarber(shop.owner.must, shop, barber.barberId, {
      active: false,
    });
    expect(outcome(await setStatus(barber, visit, status))).toBe(NOT_FOUND);
  },
);
