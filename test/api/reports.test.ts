import { sumOf } from '@aprumo/domain/money/sum';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/api-suite';
import { setPlan, setStatus, walkIn } from '../support/builders';
import { MARCH, march, openBooks } from '../support/money';

const server = await serverForFile();

const services = [
  { name: 'Corte', priceCents: 5000, durationMin: 30 },
  { name: 'Barba', priceCents: 3000, durationMin: 30 },
];

test('every figure of a month, in agreement with Finance', async () => {
  const books = await openBooks(server, { services });
  const { shop, owner, barberId } = books;
  const seat = (time, walkInName, more) =>
    walkIn(owner.must, shop, time, { walkInName, ...more });

  await books.complete(await seat('09:00', 'Ana', { barberId }));
  await books.complete(await seat('09:45', 'Beto', { barberId }), 3490, {
    addedServiceIds: [shop.services[1].id],
  });
  await setStatus(
    owner.must,
    await seat('14:00', 'Caio', { barberId }),
    'no_show',
  );
  await setStatus(owner.must, await seat('15:00', 'Davi'), 'cancelled');
  await books.revert(await books.complete(await seat('16:00', 'Enzo')));
  books.eveningOf(march(3));
  await books.complete(await seat('11:00', 'Ana', { day: march(3) }));
  await books.spend(120000, { category: 'Aluguel' });
  await books.spend(1990);
  await books.spend(10);

  const report = await books.read('reports');
  expect(report).toMatchObject({
    visits: 3,
    revenueCents: 16490,
    averageTicketCents: 5497,
    noShows: 1,
    noShowPct: 25,
    step: 'day',
    services: [
      { name: 'Corte', visits: 3, revenueCents: 13490 },
      { name: 'Barba', visits: 1, revenueCents: 3000 },
    ],
    barbers: [
      { barberId, visits: 2, revenueCents: 11490, noShowPct: 100 / 3 },
      { name: 'Otávio Dono', visits: 1, revenueCents: 5000, noShowPct: 0 },
    ],
    hours: [
      { hour: 9, visits: 2 },
      { hour: 10, visits: 0 },
      { hour: 11, visits: 1 },
    ],
    clients: { new: 2, returning: 0 },
    expenses: [
      { category: 'Aluguel', amountCents: 120000 },
      { category: 'Produtos', amountCents: 2000 },
    ],
  });
  expect(report.timeline.map(({ revenueCents }) => revenueCents)).toEqual([
    11490,
    0,
    5000,
    ...Array(28).fill(0),
  ]);
  const { revenueCents, expensesCents } = await books.finance();
  expect(report).toMatchObject({ revenueCents, expensesCents });

  const clientsOn = async (day) =>
    (await books.read('reports', { from: day, to: day })).clients;
  expect(await clientsOn(march(2))).toEqual({ new: 0, returning: 0 });
  expect(await clientsOn(march(3))).toEqual({ new: 0, returning: 1 });
});

test('a renamed and repriced service stays one line, at the prices charged', async () => {
  const books = await openBooks(server);
  await books.serve(5000);
  await books.owner.must.patch(
    `${books.path}/services/${books.shop.serviceId}`,
    { name: 'Corte clássico', priceCents: 6000 },
  );
  await books.serve(6000);
  expect((await books.read('reports')).services).toMatchObject([
    { name: 'Corte clássico', visits: 2, revenueCents: 11000 },
  ]);
});

test('past 62 days the revenue goes by month', async () => {
  const books = await openBooks(server);
  await books.serve(5000);
  const until = (to) => books.read('reports', { from: '2027-01-15', to });

  const daily = await until('2027-03-17');
  expect(daily.timeline).toHaveLength(62);
  expect(sumOf(daily.timeline, 'revenueCents')).toBe(5000);
  expect(await until('2027-03-18')).toMatchObject({
    step: 'month',
    timeline: [
      { date: '2027-01-15', revenueCents: 0 },
      { date: '2027-02-01', revenueCents: 0 },
      { date: '2027-03-01', revenueCents: 5000 },
    ],
  });
});

test('with no visits there is no rate and no ticket; with only no-shows, no ticket', async () => {
  const books = await openBooks(server);
  expect(await books.read('reports')).toMatchObject({
    revenueCents: 0,
    noShowPct: null,
    averageTicketCents: null,
    services: [],
    barbers: [],
    hours: [],
    clients: { new: 0, returning: 0 },
  });
  await setStatus(
    books.owner.must,
    await walkIn(books.owner.must, books.shop, '09:00'),
    'no_show',
  );
  expect(await books.read('reports')).toMatchObject({
    noShowPct: 100,
    averageTicketCents: null,
    barbers: [{ visits: 0, revenueCents: 0, noShows: 1 }],
  });
});

test('reports are for the owner of a premium shop, over at most 366 days', async () => {
  const { shop, owner, barber, path } = await openBooks(server);
  const status = async (person, period = MARCH) =>
    (await person.get(`${path}/reports`, period)).status;
  expect(await status(barber)).toBe(404);
  expect(await status(owner, { from: '2026-03-01', to: '2027-03-01' })).toBe(
    200,
  );
  expect(await status(owner, { from: '2026-03-01', to: '2027-03-02' })).toBe(
    422,
  );
  await setPlan(server, shop, 'lapsed');
  expect(await status(owner)).toBe(403);
});
