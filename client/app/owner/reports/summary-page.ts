import type { Commission } from '@aprumo/domain/api/commissions';
import type { Finance } from '@aprumo/domain/api/finance';
import type { Report } from '@aprumo/domain/api/reports';
import type { Day } from '@aprumo/domain/days';
import { formatPeriod } from '@aprumo/domain/format/days';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { t } from 'i18next';
import type { Chart } from '../../../components/charts/chart';
import { printedColumns } from '../../../print/columns';
import { html, type Html } from '../../../print/html';
import { figures, printedPage, table } from '../../../print/page';
import { hasValues, hoursChart, timelineChart } from './report-charts';
import { buildMainFigures } from './report-words';
import {
  barbersTable,
  buildCommissionsTable,
  clientsTable,
  expensesTable,
  buildMethodsTable,
  servicesTable,
  timelineTable,
} from './summary-tables';

interface Summary {
  report: Report;
  finance: Finance;
  commissions: Commission[];
  shopName: string;
  today: Day;
}

function renderHeadline({ report, finance }: Summary): Html {
  const { revenue, ticket, noShows } = buildMainFigures(report);
  const totals = (['expenses', 'balance', 'result'] as const).map((name) => ({
    label: t(`reports.summary.${name}`),
    value: formatMoney(finance[`${name}Cents`]),
    hint: t(`reports.summary.${name}Hint`, {
      commission: formatMoney(finance.commissionCents),
      costs: formatMoney(finance.costsCents),
    }),
  }));
  return figures([revenue, ...totals, ticket, noShows]);
}

function openVisits({ open }: Finance): Html[] {
  const warning = t('reports.summary.open', {
    count: open.visits,
    amount: formatMoney(open.priceCents),
  });
  return open.visits > 0 ? [html`<section>${warning}</section>`] : [];
}

const drawn = (chart: Chart): Html[] =>
  hasValues(chart) ? [printedColumns(chart)] : [];

/** The A4 summary of a period: Finance's totals, commissions and every report. */
export function buildSummaryPage(summary: Summary): string {
  const { report, finance, commissions, shopName, today } = summary;
  return printedPage({
    title: t('reports.summary.title'),
    shopName,
    subtitle: formatPeriod(report.from, report.to),
    today,
    body: [
      renderHeadline(summary),
      ...openVisits(finance),
      ...drawn(timelineChart(report)),
      table(barbersTable(report)),
      table(buildCommissionsTable(commissions)),
      table(servicesTable(report)),
      table(expensesTable(report)),
      table(buildMethodsTable(finance)),
      table(clientsTable(report)),
      ...drawn(hoursChart(report)),
      table(timelineTable(report)),
    ],
  });
}
