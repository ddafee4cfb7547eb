import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../../../components/period-picker';
import { PrintActions } from '../../../components/print-actions';
import { Locked, QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { useApi } from '../../../hooks/use-api';
import { useApiQuery } from '../../../hooks/use-api-query';
import { usePeriod } from '../../../hooks/use-period';
import { useWorkplace } from '../../../hooks/use-workplace';
import type { ScreenProps } from '../../navigation/routes';
import { ReportCards } from './report-cards';
import { summaryPage } from './summary-page';

const REPORT = 'GET /shops/:shopId/reports';

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { shopId, shop, premium, today } = useWorkplace();
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const input = { params: { shopId }, query: period };
  const shown = useApiQuery(REPORT, input, { enabled: premium });

  // Both are read anew and together, so that the page agrees with itself.
  async function page(): Promise<string> {
    const [report, finance] = await Promise.all([
      api.call(REPORT, input),
      api.call('GET /shops/:shopId/finance', input),
    ]);
    return summaryPage({ report, finance, shopName: shop.name, today });
  }

  if (!premium) {
    return (
      <Screen title={t('reports.title')}>
        <Locked />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('reports.title')}
      gap="md"
      toolbar={
        <PeriodPicker value={period} onChange={setPeriod} today={today} />
      }
      footer={
        shown.isSuccess && (
          <PrintActions
            page={page}
            fileName={t('reports.summary.fileName', { ...period })}
          />
        )
      }
      onRefresh={shown.refetch}
    >
      <QueryView query={shown}>
        {(report) => (
          <ReportCards key={report.from + report.to} report={report} />
        )}
      </QueryView>
    </Screen>
  );
}
