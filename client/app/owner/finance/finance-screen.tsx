import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/icon-button';
import { QueryView } from '../../../components/query-view';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { usePeriod } from '../../../hooks/use-period';
import { useWorkplace } from '../../../hooks/use-workplace';
import { MoneyScreen } from '../../money/money-screen';
import type { ScreenProps } from '../../navigation/routes';
import { ExpenseSheet } from '../expenses/expense-sheet';
import { ExportButton } from './export-button';
import { FinanceOverview } from './finance-overview';
import { Till } from './till';

export function FinanceScreen({ route }: ScreenProps<'Finance'>): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const [adding, setAdding] = useState(false);
  const query = useApiQuery(
    'GET /shops/:shopId/finance',
    { params, query: period },
    useMoneyRead(),
  );
  return (
    <MoneyScreen
      tab
      title={t('finance.title')}
      period={period}
      setPeriod={setPeriod}
      actions={
        <>
          <ExportButton period={period} of="ledger" />
          <IconButton
            icon="plus"
            variant="solid"
            label={t('expenses.add')}
            onPress={() => setAdding(true)}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(finance) => (
          <>
            <FinanceOverview finance={finance} />
            <Till finance={finance} />
          </>
        )}
      </QueryView>
      {adding && <ExpenseSheet onClose={() => setAdding(false)} />}
    </MoneyScreen>
  );
}
