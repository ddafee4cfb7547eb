import type { Report } from '@aprumo/domain/api/reports';
import { formatCount } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { BarChart } from '../../../components/charts/bar-chart';
import { ColumnChart } from '../../../components/charts/column-chart';
import { FigureTile } from '../../../components/figure-tile';
import { Icon } from '../../../components/icon';
import { Grid, Row } from '../../../components/layout';
import { Empty } from '../../../components/states';
import { Text } from '../../../components/text';
import { nav } from '../../navigation/nav';
import {
  barbersChart,
  clientsChart,
  expensesChart,
  hasValues,
  hoursChart,
  noShowsChart,
  servicesChart,
  timelineChart,
} from './report-charts';
import { buildMainFigures } from './report-words';

const cards = [
  [timelineChart, ColumnChart, 'bar-chart-2', 'shop'],
  [servicesChart, BarChart, 'scissors', 'shop'],
  [barbersChart, BarChart, 'users', 'shop'],
  [noShowsChart, BarChart, 'user-x', 'warning'],
  [hoursChart, ColumnChart, 'activity', 'customer'],
  [clientsChart, BarChart, 'repeat', 'completed'],
  [expensesChart, BarChart, 'shopping-bag', 'danger'],
] as const;

function Charts({ report }: { report: Report }): ReactElement[] {
  const { t } = useTranslation();
  // A single day's timeline would be one column.
  const visibleCards = cards.filter(
    ([buildChart]) =>
      buildChart !== timelineChart || report.timeline.length > 1,
  );
  return visibleCards.map(([buildChart, ChartComponent, icon, tone]) => {
    const chart = buildChart(report);
    return (
      <Card key={icon} role="group" aria-label={chart.title}>
        <Row gap="sm">
          <Icon name={icon} color={tone} />
          <Text variant="card" role="heading" aria-level={2}>
            {chart.title}
          </Text>
        </Row>
        {hasValues(chart) ? (
          <ChartComponent chart={chart} tone={tone} />
        ) : (
          <Text color="secondary">{t('print.nothing')}</Text>
        )}
      </Card>
    );
  });
}

export function ReportCards({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { revenue, ticket, noShows } = buildMainFigures(report);
  const eventful = report.barbers.length + report.expenses.length > 0;
  return (
    <>
      <Grid>
        <FigureTile {...revenue} icon="dollar-sign" color="money" />
        <FigureTile
          label={t('reports.visits')}
          value={formatCount(report.visits)}
          hint={t('reports.completed')}
          icon="check-circle"
          tone="completed"
        />
        <FigureTile {...ticket} icon="tag" tone="customer" />
        <FigureTile {...noShows} icon="user-x" tone="warning" />
      </Grid>
      {eventful ? (
        <Charts report={report} />
      ) : (
        <Empty
          icon="bar-chart-2"
          title={t('reports.empty')}
          message={t('reports.emptyHint')}
          action={{
            label: t('reports.openAgenda'),
            onPress: () => nav.go('Agenda'),
          }}
        />
      )}
    </>
  );
}
