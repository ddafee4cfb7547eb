import type { Finance } from '@aprumo/domain/api/finance';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { IconCircle } from '../../../components/icon';
import { Grid, Stack } from '../../../components/layout';
import { RowGroup } from '../../../components/list-row';
import { Text } from '../../../components/text';
import { AmountRow } from '../../money/amount-row';
import { nav } from '../../navigation/nav';
import { BalanceCard } from './balance-card';
import { ResultSheet } from './result-sheet';

const SHORTCUTS = [
  { screen: 'Ledger', icon: 'list', label: 'finance.ledger.title' },
  { screen: 'Commissions', icon: 'percent', label: 'commissions.title' },
  { screen: 'Reports', icon: 'bar-chart-2', label: 'reports.title' },
] as const;

/** Visits that are missing from the revenue or from the commission. */
function FinanceWarnings({ finance }: { finance: Finance }): ReactElement {
  const { t } = useTranslation();
  const { from, to, open, unratedVisits } = finance;
  return (
    <>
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
      {unratedVisits > 0 && (
        <Banner
          tone="warning"
          title={t('commissions.unrated.title', { count: unratedVisits })}
          message={t('finance.unrated')}
          action={{
            label: t('commissions.rate.set'),
            onPress: () => nav.go('Commissions', { from, to }),
          }}
        />
      )}
    </>
  );
}

export function FinanceOverview({
  finance,
}: {
  finance: Finance;
}): ReactElement {
  const { t } = useTranslation();
  const { from, to, resultCents, owedCents, unpaidSince } = finance;
  const [isResultOpen, setResultOpen] = useState(false);
  return (
    <Stack>
      <BalanceCard finance={finance} />
      <RowGroup>
        <AmountRow
          title={t('finance.result')}
          details={[t(resultCents < 0 ? 'finance.loss' : 'finance.profit')]}
          cents={resultCents}
          color={resultCents < 0 ? 'danger' : 'money'}
          strong
          onPress={() => setResultOpen(true)}
        />
        <AmountRow
          title={t('finance.owed')}
          details={[unpaidSince && t('finance.owedEarlier')]}
          cents={owedCents}
          color={owedCents > 0 || unpaidSince ? 'warning' : 'heading'}
          strong
          onPress={() => nav.go('Commissions', { from, to })}
        />
      </RowGroup>
      <Grid columns={SHORTCUTS.length}>
        {SHORTCUTS.map(({ screen, icon, label }) => (
          <Card
            key={screen}
            padding="sm"
            onPress={() => nav.go(screen, { from, to })}
          >
            <Stack gap="xs" align="center">
              <IconCircle name={icon} size={32} />
              <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
                {t(label)}
              </Text>
            </Stack>
          </Card>
        ))}
      </Grid>
      <FinanceWarnings finance={finance} />
      {isResultOpen && (
        <ResultSheet finance={finance} onClose={() => setResultOpen(false)} />
      )}
    </Stack>
  );
}
