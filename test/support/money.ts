import { addDays, timeOf } from '@aprumo/domain/days';
import { parse } from 'csv-parse/sync';
import { hireBarber, openShop, setStatus, walkIn } from './builders';
import { TODAY, at } from './time';

export const MARCH = { from: '2027-03-01', to: '2027-03-31' };
export const march = (dayOfMonth) => addDays(TODAY, dayOfMonth - 1);
export const getMarchPeriod = (firstDay, lastDay) => ({
  from: march(firstDay),
  to: march(lastDay),
});

/** `-1234,56` as a spreadsheet holds it, in cents. */
export const cellCents = (cell) => Number(cell.replace(',', ''));

export const readCsv = (text) =>
  parse(text, { bom: true, delimiter: ';', columns: true });

/**
 * A premium shop with one hired barber, after closing time, and short ways to
 * move its money as the owner. `rate: null` leaves the barber without one.
 */
export async function openBooks(
  server,
  { rate = 40, barberName = 'Bruno Barbeiro', ...options } = {},
) {
  const shop = await openShop(server, {
    premium: true,
    services: [{ name: 'Corte', priceCents: 5000, durationMin: 30 }],
    ...options,
  });
  const barber = await hireBarber(server, shop, barberName);
  const { barberId } = barber;
  const { owner, path } = shop;
  let today;
  let served = 0;

  const books = {
    shop,
    owner,
    barber,
    barberId,
    path,
    eveningOf(day) {
      today = day;
      server.clock.hold(at('19:00', day));
    },
    setRate: (commissionPct, id = barberId) =>
      owner.must.patch(`${path}/barbers/${id}`, { commissionPct }),
    complete: (visit, priceCents = 5000, more = {}) =>
      setStatus(owner.must, visit, 'completed', {
        prices: [{ serviceId: shop.serviceId, priceCents }],
        ...more,
      }),
    /** A walk-in of today, completed at this price. */
    async serve(priceCents = 5000, { paymentMethod, ...more } = {}) {
      const time = timeOf(9 * 60 + (served++ % 17) * 30);
      const visit = await walkIn(owner.must, shop, time, {
        day: today,
        barberId,
        ...more,
      });
      return books.complete(visit, priceCents, { paymentMethod });
    },
    revert: (visit) => setStatus(owner.must, visit, 'booked'),
    spend: (amountCents, more = {}) =>
      owner.must.post(`${path}/expenses`, {
        amountCents,
        category: 'Produtos',
        date: today,
        ...more,
      }),
    advance: (amountCents, more = {}) =>
      owner.must.post(`${path}/advances`, { barberId, amountCents, ...more }),
    /** `pay` and `undo` give `{status, body}`. */
    pay: (expectedCents, more = {}) =>
      owner.post(`${path}/payouts`, {
        barberId,
        ...MARCH,
        expectedCents,
        ...more,
      }),
    undo: (payout) => owner.post(`${path}/payouts/${payout.id}/undo`),
    read: (what, query = {}) =>
      owner.must.get(`${path}/${what}`, { ...MARCH, ...query }),
    finance: (period = MARCH) => books.read('finance', period),
    statement: (period = MARCH, id = barberId) =>
      books.read(`commissions/${id}`, period),
    /** Every page of a list. */
    async readAll(what, query = {}) {
      const { items, nextCursor: cursor } = await books.read(what, query);
      return cursor
        ? [...items, ...(await books.readAll(what, { ...query, cursor }))]
        : items;
    },
    spreadsheet: async (of, period = MARCH) =>
      readCsv((await books.read('spreadsheet', { ...period, of })).text),
  };
  books.eveningOf(TODAY);
  if (rate !== null) await books.setRate(rate);
  return books;
}
