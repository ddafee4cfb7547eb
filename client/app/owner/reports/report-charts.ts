import type { Report } from '@aprumo/domain/api/reports';
import {
  dayOfMonth,
  formatShortDate,
  monthName,
  monthShort,
} from '@aprumo/domain/format/days';
import { formatCount, formatMoney } from '@aprumo/domain/format/numbers';
import { averageTicket } from '@aprumo/domain/report';
import { t } from 'i18next';
import type { Chart, ChartPoint } from '../../../components/charts/chart';
import { formatCountOf } from '../../money/wording';
import { moneyOrDash, rateOrDash, shareOf, stepName } from './report-words';

/** Axes count whole reais. */
const money = (cents: number): Pick<ChartPoint, 'value' | 'valueText'> => ({
  value: cents / 100,
  valueText: formatMoney(cents),
});

const ofTotal = (part: number, whole: number): string =>
  t('reports.share', { percent: shareOf(part, whole) });

function tickOf({ step, from, to }: Report, date: string): string {
  if (step === 'month') return monthShort(date);
  return monthName(from) === monthName(to)
    ? String(dayOfMonth(date))
    : formatShortDate(date);
}

export const timelineChart = (report: Report): Chart => ({
  title: t(`reports.timeline.${report.step}.title`),
  valueAxis: t('reports.axis.revenue'),
  pointAxis: t(`reports.timeline.${report.step}.point`),
  points: report.timeline.map(({ date, visits, revenueCents }) => ({
    key: date,
    label: stepName(report, date),
    tick: tickOf(report, date),
    ...money(revenueCents),
    detail: formatCountOf('visit', visits),
  })),
});

export const servicesChart = (report: Report): Chart => ({
  title: t('reports.services.title'),
  valueAxis: t('reports.axis.revenue'),
  pointAxis: t('reports.services.point'),
  points: report.services.map(({ serviceId, name, visits, revenueCents }) => ({
    key: serviceId,
    label: name,
    ...money(revenueCents),
    detail: `${formatCountOf('visit', visits)} · ${ofTotal(revenueCents, report.revenueCents)}`,
  })),
});

export const barbersChart = ({ barbers }: Report): Chart => ({
  title: t('reports.barbers.title'),
  valueAxis: t('reports.axis.revenue'),
  pointAxis: t('reports.barbers.point'),
  points: barbers.map((barber) => ({
    key: barber.barberId,
    label: barber.name,
    ...money(barber.revenueCents),
    detail: `${formatCountOf('visit', barber.visits)} · ${t('reports.ticketOf', { amount: moneyOrDash(averageTicket(barber)) })}`,
  })),
});

export const noShowsChart = ({ barbers }: Report): Chart => ({
  title: t('reports.noShows.title'),
  valueAxis: t('reports.axis.noShows'),
  pointAxis: t('reports.barbers.point'),
  points: barbers
    .map(({ barberId, name, visits, noShows, noShowPct }) => ({
      key: barberId,
      label: name,
      value: noShowPct ?? 0,
      valueText: rateOrDash(noShowPct),
      detail: `${formatCountOf('noShow', noShows)} · ${formatCountOf('visit', visits)}`,
    }))
    .sort((a, b) => b.value - a.value),
});

export const hoursChart = (report: Report): Chart => ({
  title: t('reports.hours.title'),
  valueAxis: t('reports.visits'),
  pointAxis: t('reports.hours.point'),
  points: report.hours.map(({ hour, visits }) => ({
    key: String(hour),
    label: t('reports.hours.label', { hour, next: hour + 1 }),
    tick: t('reports.hours.tick', { hour }),
    value: visits,
    valueText: formatCountOf('visit', visits),
    detail: ofTotal(visits, report.visits),
  })),
});

export const clientsChart = ({ clients }: Report): Chart => ({
  title: t('reports.clients.title'),
  valueAxis: t('reports.clients.point'),
  pointAxis: t('reports.clients.point'),
  points: (['new', 'returning'] as const).map((kind) => ({
    key: kind,
    label: t(`reports.clients.${kind}`),
    value: clients[kind],
    valueText: formatCount(clients[kind]),
    detail: `${shareOf(clients[kind], clients.new + clients.returning)} ${t(`reports.clients.${kind}Hint`)}`,
  })),
});

export const expensesChart = (report: Report): Chart => ({
  title: t('reports.expenses.title'),
  valueAxis: t('reports.axis.expenses'),
  pointAxis: t('reports.expenses.point'),
  points: report.expenses.map(({ category, amountCents }) => ({
    key: category,
    label: category,
    ...money(amountCents),
    detail: ofTotal(amountCents, report.expensesCents),
  })),
});

export const hasValues = ({ points }: Chart): boolean =>
  points.some(({ value }) => value > 0);
