import type { CategoryTotal } from '@aprumo/domain/api/expenses';
import { formatMoney, formatPercent } from '@aprumo/domain/format/numbers';
import { sumOf } from '@aprumo/domain/money/sum';
import type { DayRange } from '@aprumo/domain/periods';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { ValueRow } from '../../../components/detail-rows';
import { RowGroup } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { Segmented } from '../../../components/segmented';
import { Empty } from '../../../components/states';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { usePeriod } from '../../../hooks/use-period';
import { useWorkplace } from '../../../hooks/use-workplace';
import { AmountRow } from '../../money/amount-row';
import { MoneyScreen } from '../../money/money-screen';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { LedgerList } from '../finance/ledger-list';
import { ExpenseSheet } from './expense-sheet';
import { MonthlyExpenses } from './monthly-expenses';

const TABS = ['list', 'categories', 'monthly'] as const;

function CategoryRows({
  totals,
  period,
}: {
  totals: CategoryTotal[];
  period: DayRange;
}): ReactElement {
  const { t } = useTranslation();
  const totalCents = sumOf(totals, 'amountCents');
  return (
    <RowGroup>
      {totals.map(({ category, amountCents }) => (
        <AmountRow
          key={category}
          title={category}
          details={[
            t('reports.share', {
              percent: formatPercent((100 * amountCents) / totalCents, 1),
            }),
          ]}
          cents={amountCents}
          onPress={() =>
            nav.go('Ledger', { ...period, show: 'expenses', category })
          }
        />
      ))}
    </RowGroup>
  );
}

export function ExpensesScreen({
  route,
}: ScreenProps<'Expenses'>): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'list';
  const [adding, setAdding] = useState(false);
  const totals = useApiQuery(
    'GET /shops/:shopId/expense-totals',
    { params, query: period },
    useMoneyRead(),
  );
  const spentCents = sumOf(totals.data?.items ?? [], 'amountCents');

  const header = (
    <>
      <Segmented
        options={TABS.map((value) => ({
          value,
          label: t(`expenses.tabs.${value}`),
        }))}
        value={tab}
        onChange={(name) => nav.setParams<'Expenses'>({ tab: name })}
      />
      {tab !== 'monthly' && spentCents > 0 && (
        <Card>
          <ValueRow
            label={t('expenses.total')}
            value={formatMoney(spentCents)}
            strong
          />
        </Card>
      )}
    </>
  );
  const empty = (
    <Empty
      icon="shopping-bag"
      title={t('expenses.empty')}
      message={t('expenses.emptyMessage')}
    />
  );

  return (
    <MoneyScreen
      title={t('finance.expenses')}
      period={period}
      setPeriod={setPeriod}
      scroll={tab !== 'list'}
      gap="md"
      footer={
        <Button
          label={t('expenses.add')}
          icon="plus"
          onPress={() => setAdding(true)}
        />
      }
    >
      {tab === 'list' ? (
        <LedgerList
          query={{ ...period, show: 'expenses' }}
          header={header}
          empty={empty}
        />
      ) : (
        header
      )}
      {tab === 'categories' && (
        <QueryView query={totals}>
          {({ items }) =>
            items.length > 0 ? (
              <CategoryRows totals={items} period={period} />
            ) : (
              empty
            )
          }
        </QueryView>
      )}
      {tab === 'monthly' && <MonthlyExpenses />}
      {adding && (
        <ExpenseSheet
          monthly={tab === 'monthly'}
          onClose={() => setAdding(false)}
        />
      )}
    </MoneyScreen>
  );
}
