import {
  addDays,
  eachDay,
  wallMinuteAt,
  weekdayOf,
  type Day,
} from '@aprumo/domain/days';
import { periodBefore, periodOf } from '@aprumo/domain/periods';
import { dayAt, instantAt } from '@aprumo/domain/zone';
import type { UserContext } from '@aprumo/server/context';
import { min } from 'date-fns/min';
import { act } from './acting';
import type { Chance } from './chance';
import { HISTORY_DAYS } from './history';
import type { OpenedShop } from './opening';

const RATES = [45, 40, 37.5];
const MONTHLY_CENTS = {
  Aluguel: 580_000,
  'Água e luz': 74_000,
  Internet: 14_990,
};

export async function setRates({ owner, profile }: OpenedShop): Promise<void> {
  for (const [index, { id }] of profile.barbers.slice(1).entries()) {
    await act(
      owner,
      'PATCH /shops/:shopId/barbers/:barberId',
      { shopId: profile.id, barberId: id },
      { body: { commissionPct: RATES[index] } },
    );
  }
}

async function payLastFortnight(
  owner: UserContext,
  shopId: string,
  day: Day,
): Promise<void> {
  const period = periodBefore(periodOf('fortnight', day));
  const { items } = await act(
    owner,
    'GET /shops/:shopId/commissions',
    { shopId },
    { query: period },
  );
  for (const { barberId, owedCents } of items.filter(
    (item) => item.owedCents > 0,
  )) {
    await act(
      owner,
      'POST /shops/:shopId/payouts',
      { shopId },
      {
        body: {
          ...period,
          barberId,
          expectedCents: owedCents,
          paymentMethod: 'pix',
        },
      },
    );
  }
}

/** Posts payouts, expenses and advances for the `HISTORY_DAYS` before `now`. */
export async function addFinancialRecords(
  { owner, profile }: OpenedShop,
  now: Date,
  random: Chance,
): Promise<void> {
  const shopId = profile.id;
  const today = dayAt(profile.timezone, now);
  const firstDay = addDays(today, -HISTORY_DAYS);
  const getOwnerContext = (day: Day): UserContext => ({
    ...owner,
    now: min([now, instantAt(profile.timezone, wallMinuteAt(day, '09:30'))]),
  });

  for (const day of eachDay(firstDay, today)) {
    if (periodOf('fortnight', day).from === day)
      await payLastFortnight(getOwnerContext(day), shopId, day);
    if (weekdayOf(day) !== 1) continue;
    const amountCents = 18_000 + random.below(2500) * 10;
    await act(
      getOwnerContext(day),
      'POST /shops/:shopId/expenses',
      { shopId },
      {
        body: {
          amountCents,
          category: 'Produtos',
          date: day,
          note: 'Lâminas, pomada e toalhas',
          paymentMethod: 'debit',
        },
      },
    );
    const barberId = random.pick(profile.barbers.slice(1)).id;
    await act(
      getOwnerContext(day),
      'POST /shops/:shopId/advances',
      { shopId },
      { body: { barberId, amountCents: 10_000, paymentMethod: 'cash' } },
    );
  }

  const date = addDays(periodOf('month', firstDay).to, 5);
  for (const [category, amountCents] of Object.entries(MONTHLY_CENTS)) {
    await act(
      getOwnerContext(today),
      'POST /shops/:shopId/expenses',
      { shopId },
      {
        body: {
          amountCents,
          category,
          date,
          monthly: true,
          paymentMethod: 'pix',
        },
      },
    );
  }
}
