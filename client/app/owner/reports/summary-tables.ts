import type { Commission } from '@aprumo/domain/api/commissions';
import type { Finance } from '@aprumo/domain/api/finance';
import type { Report } from '@aprumo/domain/api/reports';
import { formatCount, formatMoney } from '@aprumo/domain/format/numbers';
import { sumOf } from '@aprumo/domain/money/sum';
import { averageTicket, type Takings } from '@aprumo/domain/report';
import { t } from 'i18next';
import type { Table } from '../../../print/page';
import { moneyOrDash, rateOrDash, shareOf, stepName } from './report-words';

const takingsColumns = (): string[] => [
  t('reports.visits'),
  t('reports.averageTicket'),
  t('reports.revenue'),
];

const takingsCells = (takings: Takings): string[] => [
  formatCount(takings.visits),
  moneyOrDash(averageTicket(takings)),
  formatMoney(takings.revenueCents),
];

export function barbersTable(report: Report): Table {
  const row = (
    name: string,
    barber: Omit<Report['barbers'][number], 'barberId' | 'name'>,
  ): string[] => [
    name,
    `${formatCount(barber.noShows)} (${rateOrDash(barber.noShowPct)})`,
    ...takingsCells(barber),
  ];
  return {
    title: t('reports.barbers.title'),
    columns: [
      t('reports.barbers.point'),
      t('reports.noShows.count'),
      ...takingsColumns(),
    ],
    rows: report.barbers.map((barber) => row(barber.name, barber)),
    total: row(t('reports.total'), report),
  };
}

const COMMISSION_COLUMNS = [
  { field: 'earnedCents', label: 'payouts.receipt.commission' },
  { field: 'roundingCents', label: 'commissions.rounding' },
  { field: 'paidCents', label: 'commissions.paid' },
  { field: 'deductedCents', label: 'commissions.deducted' },
  { field: 'owedCents', label: 'commissions.owed.owner' },
] as const;

export function buildCommissionsTable(commissions: Commission[]): Table {
  const earners = commissions.filter(({ earnedCents }) => earnedCents > 0);
  const hasRounding = earners.some(({ roundingCents }) => roundingCents !== 0);
  const columns = COMMISSION_COLUMNS.filter(
    ({ field }) => field !== 'roundingCents' || hasRounding,
  );
  return {
    title: t('commissions.title'),
    columns: [
      t('reports.barbers.point'),
      ...columns.map(({ label }) => t(label)),
    ],
    rows: earners.map((commission) => [
      commission.barberName,
      ...columns.map(({ field }) => formatMoney(commission[field])),
    ]),
    total: [
      t('reports.total'),
      ...columns.map(({ field }) => formatMoney(sumOf(earners, field))),
    ],
  };
}

export const servicesTable = (report: Report): Table => ({
  title: t('reports.services.title'),
  columns: [
    t('reports.services.point'),
    t('reports.visits'),
    t('reports.summary.share'),
    t('reports.revenue'),
  ],
  rows: report.services.map(({ name, visits, revenueCents }) => [
    name,
    formatCount(visits),
    shareOf(revenueCents, report.revenueCents),
    formatMoney(revenueCents),
  ]),
  total: [t('reports.total'), '', '', formatMoney(report.revenueCents)],
});

export const expensesTable = ({ expenses, expensesCents }: Report): Table => ({
  title: t('reports.expenses.title'),
  columns: [
    t('reports.expenses.point'),
    t('reports.summary.share'),
    t('reports.summary.expenses'),
  ],
  rows: expenses.map(({ category, amountCents }) => [
    category,
    shareOf(amountCents, expensesCents),
    formatMoney(amountCents),
  ]),
  total: [t('reports.total'), '', formatMoney(expensesCents)],
});

export const buildMethodsTable = (finance: Finance): Table => ({
  title: t('reports.summary.methods'),
  columns: [
    t('reports.summary.method'),
    t('reports.summary.in'),
    t('reports.summary.out'),
  ],
  rows: finance.byMethod
    .filter(({ inCents, outCents }) => inCents + outCents > 0)
    .map(({ method, inCents, outCents }) => [
      t(`finance.methods.${method}`),
      formatMoney(inCents),
      formatMoney(outCents),
    ]),
  total: [
    t('reports.total'),
    formatMoney(finance.revenueCents),
    formatMoney(finance.expensesCents),
  ],
});

export const clientsTable = ({ clients }: Report): Table => ({
  title: t('reports.clients.title'),
  columns: [
    t('reports.clients.point'),
    t('reports.summary.share'),
    t('reports.total'),
  ],
  rows: (['new', 'returning'] as const)
    .filter((kind) => clients[kind] > 0)
    .map((kind) => [
      t(`reports.clients.${kind}`),
      shareOf(clients[kind], clients.new + clients.returning),
      formatCount(clients[kind]),
    ]),
});

export const timelineTable = (report: Report): Table => ({
  title: t(`reports.timeline.${report.step}.table`),
  columns: [t(`reports.timeline.${report.step}.point`), ...takingsColumns()],
  rows: report.timeline
    .filter(({ visits }) => visits > 0)
    .map((point) => [stepName(report, point.date), ...takingsCells(point)]),
  total: [t('reports.total'), ...takingsCells(report)],
});
