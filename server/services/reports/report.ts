import type { Report } from '@aprumo/domain/api/reports';
import { sumOf } from '@aprumo/domain/money/sum';
import type { DayRange } from '@aprumo/domain/periods';
import {
  averageTicket,
  everyHour,
  noShowPct,
  stepOf,
  timelineOf,
} from '@aprumo/domain/report';
import type { StaffContext } from '../../context';
import { expensesByCategory } from '../expenses/categories';
import { breakdown, clientCounts, takingsByDay } from './queries';

export async function reportOf(
  ctx: StaffContext,
  period: DayRange,
): Promise<Report> {
  const [{ services, barbers, hours }, clients, days, expenses] =
    await Promise.all([
      breakdown(ctx, period),
      clientCounts(ctx, period),
      takingsByDay(ctx, period),
      expensesByCategory(ctx, period),
    ]);
  const takings = {
    visits: sumOf(days, 'visits'),
    revenueCents: sumOf(days, 'revenueCents'),
  };
  const noShows = sumOf(barbers, 'noShows');
  return {
    ...period,
    ...takings,
    noShows,
    noShowPct: noShowPct(takings.visits, noShows),
    expensesCents: sumOf(expenses, 'amountCents'),
    averageTicketCents: averageTicket(takings),
    step: stepOf(period),
    timeline: timelineOf(period, days),
    services,
    barbers: barbers.map((barber) => ({
      ...barber,
      noShowPct: noShowPct(barber.visits, barber.noShows),
    })),
    hours: everyHour(hours),
    clients,
    expenses,
  };
}
