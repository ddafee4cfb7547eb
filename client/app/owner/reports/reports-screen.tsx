import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrintActions } from '../../../components/print-actions';
import { QueryView } from '../../../components/query-view';
import { useApi } from '../../../hooks/use-api';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { usePeriod } from '../../../hooks/use-period';
import { useWorkplace } from '../../../hooks/use-workplace';
import { MoneyScreen } from '../../money/money-screen';
import type { ScreenProps } from '../../navigation/routes';
import { ReportCards } from './report-cards';
import { buildSummaryPage } from './summary-page';

const REPORT = 'GET /shops/:shopId/reports';

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { shopId, shop, today } = useWorkplace();
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const input = { params: { shopId }, query: period };
  const query = useApiQuery(REPORT, input, useMoneyRead());

  // Bypasses the cache, so that the page's three sources are consistent.
  async function fetchSummaryPage(): Promise<string> {
    const [report, finance, { items: commissions }] = await Promise.all([
      api.call(REPORT, input),
      api.call('GET /shops/:shopId/finance', input),
      api.call('GET /shops/:shopId/commissions', input),
    ]);
    return buildSummaryPage({
      report,
      finance,
      commissions,
      shopName: shop.name,
      today,
    });
  }

  return (
    <MoneyScreen
      title={t('reports.title')}
      gap="md"
      period={period}
      setPeriod={setPeriod}
      footer={
        query.data && (
          <PrintActions
            page={fetchSummaryPage}
            fileName={t('reports.summary.fileName', { ...period })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(report) => (
          <ReportCards key={report.from + report.to} report={report} />
        )}
      </QueryView>
    </MoneyScreen>
  );
}
