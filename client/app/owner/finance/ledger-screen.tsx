import type { LedgerFilter } from '@aprumo/domain/api/finance';
import type { Reply } from '@aprumo/domain/api/types';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Card } from '../../../components/card';
import { Chip } from '../../../components/chip';
import { ValueRow } from '../../../components/detail-rows';
import { Divider, Row } from '../../../components/layout';
import { Segmented } from '../../../components/segmented';
import { Empty } from '../../../components/states';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { usePeriod } from '../../../hooks/use-period';
import { useWorkplace } from '../../../hooks/use-workplace';
import { MoneyScreen } from '../../money/money-screen';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { ExportButton } from './export-button';
import { LedgerList } from './ledger-list';

type Side = 'all' | 'revenue' | 'expenses';

const sideOf: Record<LedgerFilter['show'], Side> = {
  all: 'all',
  revenue: 'revenue',
  open: 'revenue',
  expenses: 'expenses',
  costs: 'expenses',
};

/** The name of whatever narrows the ledger further than its side. */
function narrowing({
  show,
  method,
  category,
}: LedgerFilter): string | undefined {
  if (show === 'open') return t('finance.ledger.open');
  if (show === 'costs') return t('finance.workings.costsHint');
  return method ? t(`finance.methods.${method}`) : category;
}

const setFilter = (filter: Partial<LedgerFilter>): void =>
  nav.setParams<'Ledger'>({ category: undefined, ...filter });

interface TotalsProps {
  filter: LedgerFilter;
  totals: Reply<'GET /shops/:shopId/ledger/totals'>;
}

function Totals({
  filter,
  totals: { entries, inCents, outCents },
}: TotalsProps): ReactElement {
  const side = sideOf[filter.show];
  const name = narrowing(filter);
  const sum = side === 'all' ? 'balance' : side;
  return (
    <>
      {name && (
        <Row>
          <Chip
            label={name}
            icon="x"
            aria-label={t('finance.ledger.clearFilter', { filter: name })}
            onPress={() => setFilter({ show: side, method: undefined })}
          />
        </Row>
      )}
      {entries > 0 && (
        <Card gap="sm">
          {side === 'all' && (
            <>
              <ValueRow
                label={t('finance.revenue')}
                value={formatMoney(inCents)}
                color="money"
              />
              <ValueRow
                label={t('finance.expenses')}
                value={formatMoney(-outCents)}
              />
              <Divider />
            </>
          )}
          <ValueRow
            label={t(
              filter.show === 'open'
                ? 'finance.ledger.openTotal'
                : `finance.${sum}`,
            )}
            value={formatMoney(inCents - outCents)}
            strong
          />
        </Card>
      )}
    </>
  );
}

export function LedgerScreen({ route }: ScreenProps<'Ledger'>): ReactElement {
  const params = { shopId: useWorkplace().shopId };
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const { show = 'all', method, category } = route.params ?? {};
  const query = { ...period, show, method, category };
  const totals = useApiQuery(
    'GET /shops/:shopId/ledger/totals',
    { params, query },
    useMoneyRead(),
  );
  return (
    <MoneyScreen
      title={t('finance.ledger.title')}
      actions={<ExportButton period={period} of="ledger" />}
      period={period}
      setPeriod={setPeriod}
      scroll={false}
    >
      <LedgerList
        query={query}
        header={
          <>
            <Segmented<Side>
              options={[
                { value: 'all', label: t('finance.ledger.all') },
                { value: 'revenue', label: t('finance.revenue') },
                { value: 'expenses', label: t('finance.expenses') },
              ]}
              value={sideOf[show]}
              onChange={(side) => setFilter({ show: side })}
            />
            {totals.data && <Totals filter={query} totals={totals.data} />}
          </>
        }
        empty={
          show === 'open' ? (
            <Empty
              icon="check"
              tone="success"
              title={t('finance.ledger.allClosed')}
              message={t('finance.ledger.allClosedMessage')}
            />
          ) : (
            <Empty
              icon="list"
              title={t('finance.ledger.empty')}
              message={t('finance.ledger.emptyMessage')}
            />
          )
        }
      />
    </MoneyScreen>
  );
}
