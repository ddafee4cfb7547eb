import type { Finance } from '@aprumo/domain/api/finance';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { FigureTile } from '../../../components/figure-tile';
import { IconCircle } from '../../../components/icon';
import { IconButton } from '../../../components/icon-button';
import { Grid, Stack } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { Text } from '../../../components/text';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { usePeriod } from '../../../hooks/use-period';
import { useWorkplace } from '../../../hooks/use-workplace';
import { MoneyScreen } from '../../money/money-screen';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { ExpenseSheet } from '../expenses/expense-sheet';
import { BalanceCard } from './balance-card';
import { ExportButton } from './export-button';
import { ResultSheet } from './result-sheet';
import { Till } from './till';

const SHORTCUTS = [
  { screen: 'Ledger', icon: 'list', label: 'finance.ledger.title' },
  { screen: 'Commissions', icon: 'percent', label: 'commissions.title' },
  { screen: 'Reports', icon: 'bar-chart-2', label: 'finance.reports' },
] as const;

function Overview({ finance }: { finance: Finance }): ReactElement {
  const { t } = useTranslation();
  const { from, to, resultCents, owedCents, open } = finance;
  const [explaining, setExplaining] = useState(false);
  return (
    <Stack>
      <BalanceCard finance={finance} />
      <Grid>
        <FigureTile
          label={t('finance.result')}
          value={formatMoney(resultCents)}
          color={resultCents < 0 ? 'danger' : 'money'}
          onPress={() => setExplaining(true)}
        />
        <FigureTile
          label={t('finance.owed')}
          value={formatMoney(owedCents)}
          color={owedCents > 0 ? 'warning' : 'heading'}
          onPress={() => nav.go('Commissions', { from, to })}
        />
      </Grid>
      <Grid columns={SHORTCUTS.length}>
        {SHORTCUTS.map(({ screen, icon, label }) => (
          <Card
            key={screen}
            padding="sm"
            onPress={() => nav.go(screen, { from, to })}
          >
            <Stack gap="xs" align="center">
              <IconCircle name={icon} size={36} />
              <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
                {t(label)}
              </Text>
            </Stack>
          </Card>
        ))}
      </Grid>
      {open.visits > 0 && (
        <Banner
          tone="warning"
          title={t('finance.open.title', { count: open.visits })}
          message={t('finance.open.message', {
            amount: formatMoney(open.priceCents),
          })}
          action={{
            label: t('finance.open.action'),
            onPress: () => nav.go('Ledger', { from, to, show: 'open' }),
          }}
        />
      )}
      {explaining && (
        <ResultSheet finance={finance} onClose={() => setExplaining(false)} />
      )}
    </Stack>
  );
}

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
            <Overview finance={finance} />
            <Till finance={finance} />
          </>
        )}
      </QueryView>
      {adding && <ExpenseSheet onClose={() => setAdding(false)} />}
    </MoneyScreen>
  );
}
