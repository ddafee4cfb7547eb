import { timeOf } from '@aprumo/domain/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import {
  book,
  everyDay,
  freeTimes,
  hireBarber,
  openShop,
  setStatus,
  signUp,
  walkIn,
} from '../support/builders';
import { NOW, TODAY, at } from '../support/time';

const server = await serverForFile();

const minute = (min, max) => fc.noBias(fc.integer({ min, max }));
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const span = (longest) =>
  fc
    .tuple(minute(540, 780), minute(1, longest))
    .map(([from, length]) => [from, from + length]);
const hours = fc.record({
  opens: minute(480, 599),
  closes: minute(721, 840),
  pause: maybe(fc.tuple(minute(600, 659), minute(660, 720))),
});
const shops = fc.record({
  hours,
  durationMin: minute(5, 70),
  now: minute(400, 640),
  anyBarber: fc.boolean(),
  barbers: fc.array(
    fc.record({
      hours: maybe(hours),
      cuts: minute(0, 5).map(Boolean),
      off: maybe(span(90)),
      walkIns: fc.array(minute(480, 840), { maxLength: 3 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});
const WALK_IN_MIN = 25;

const week = ({ opens, closes, pause }) =>
  everyDay(
    timeOf(opens),
    timeOf(closes),
    pause && { breakStarts: timeOf(pause[0]), breakEnds: timeOf(pause[1]) },
  );

/** The rules, read naively: a start is free if some barber is free in each of its minutes. */
function referenceTimes(plan, barbers) {
  const within = (at, range) => range && at >= range[0] && at < range[1];
  const open = (at, day) =>
    !day || (within(at, [day.opens, day.closes]) && !within(at, day.pause));
  const free = (barber, at) =>
    barber.cuts &&
    open(at, plan.hours) &&
    open(at, barber.hours) &&
    ![barber.off, ...barber.busy].some((range) => within(at, range));

  const times = [];
  for (let start = plan.now + 30; start < 1440; start++) {
    const minutes = Array.from(
      { length: plan.durationMin },
      (_, index) => start + index,
    );
    if (
      start % 15 === 0 &&
      barbers.some((barber) => minutes.every((at) => free(barber, at)))
    )
      times.push(timeOf(start));
  }
  return times;
}

async function staff(shop, barber) {
  const { barberId } = await hireBarber(server, shop);
  const serviceIds = [shop.services[1].id];
  await server.sql(
    'update barbers set hours = $2, service_ids = $3 where id = $1',
    [
      barberId,
      barber.hours && JSON.stringify(week(barber.hours)),
      barber.cuts ? null : serviceIds,
    ],
  );
  if (barber.off) {
    await server.sql(
      'insert into time_off (barber_id, start, "end") values ($1, $2, $3)',
      [barberId, ...barber.off.map((edge) => `${TODAY} ${timeOf(edge)}`)],
    );
  }
  const busy = [];
  for (const start of barber.walkIns) {
    const { status } = await walkIn(shop.owner, shop, timeOf(start), {
      barberId,
      serviceIds,
      outsideHours: true,
    });
    expect(status).toBe(
      busy.some(([from]) => Math.abs(from - start) < WALK_IN_MIN) ? 409 : 200,
    );
    if (status === 200) busy.push([start, start + WALK_IN_MIN]);
  }
  return { ...barber, barberId, busy };
}

test(
  'the slots equal a minute-by-minute reference; each can be booked, and no other time can',
  { timeout: 240_000 },
  async () => {
    const customer = await signUp(server);
    let offeredInAll = 0;

    await fc.assert(
      fc.asyncProperty(shops, async (plan) => {
        server.clock.hold(NOW);
        const shop = await openShop(server, {
          ownerIsBarber: false,
          hours: week(plan.hours),
          services: [plan.durationMin, WALK_IN_MIN].map(
            (durationMin, index) => ({
              name: `Serviço ${index}`,
              priceCents: 4000,
              durationMin,
            }),
          ),
        });
        const barbers = [];
        for (const barber of plan.barbers)
          barbers.push(await staff(shop, barber));
        const choice = plan.anyBarber ? {} : { barberId: barbers[0].barberId };
        server.clock.hold(at(timeOf(plan.now)));

        const offered = await freeTimes(server, shop, choice);
        expect(offered).toEqual(
          referenceTimes(plan, plan.anyBarber ? barbers : barbers.slice(0, 1)),
        );
        offeredInAll += offered.length;

        const booked = [];
        const grid = Array.from({ length: 27 }, (_, index) => 465 + index * 15);
        for (const start of [...grid, 605, 670, 731]) {
          const { status, body } = await book(
            customer,
            shop,
            timeOf(start),
            choice,
          );
          expect([200, 409, 422]).toContain(status);
          if (status !== 200) continue;
          booked.push(body.time);
          await setStatus(shop.owner.must, body, 'cancelled');
        }
        expect(booked).toEqual(offered);
      }),
      { seed: 20270301, numRuns: 40, endOnFailure: true },
    );
    expect(offeredInAll).toBeGreaterThan(100);
  },
);
