import type { Commission } from '@aprumo/domain/api/commissions';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { sumOf } from '@aprumo/domain/money/sum';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import { ListRow, RowGroup } from '../../../components/list-row';
import { PagedList } from '../../../components/paged-list';
import { QueryView } from '../../../components/query-view';
import { Empty } from '../../../components/states';
import { useApiQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { usePeriod } from '../../../hooks/use-period';
import { useWorkplace } from '../../../hooks/use-workplace';
import { EarlierUnpaidBanner } from '../../money/commission-sum';
import { MoneyScreen } from '../../money/money-screen';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { ExportButton } from '../finance/export-button';
import { CommissionActionSheet, type CommissionAction } from './action-sheet';
import { BarberCard } from './barber-card';

interface OpenSheet {
  action: CommissionAction;
  commission: Commission;
}

const sortOwnerLast = (commissions: Commission[]): Commission[] =>
  [...commissions].sort((a, b) => Number(a.isOwner) - Number(b.isOwner));

function TeamSummary({
  commissions,
}: {
  commissions: Commission[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Stack padding="lg">
        <ValueRow
          label={t('commissions.totalOwed')}
          value={formatMoney(sumOf(commissions, 'owedCents'))}
          strong
        />
      </Stack>
      <ListRow title={t('payouts.history')} onPress={() => nav.go('Payouts')} />
    </RowGroup>
  );
}

export function CommissionsScreen({
  route,
}: ScreenProps<'Commissions'>): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const query = useApiQuery(
    'GET /shops/:shopId/commissions',
    { params, query: period },
    useMoneyRead(),
  );
  return (
    <MoneyScreen
      title={t('commissions.title')}
      actions={<ExportButton period={period} of="commissions" />}
      scroll={false}
      period={period}
      setPeriod={setPeriod}
    >
      <QueryView query={query} fill>
        {({ items, unpaidSince }) => (
          <PagedList
            items={sortOwnerLast(items)}
            keyOf={({ barberId }) => barberId}
            onRefresh={() => query.refetch()}
            header={
              <>
                <TeamSummary commissions={items} />
                <EarlierUnpaidBanner
                  since={unpaidSince}
                  period={period}
                  setPeriod={setPeriod}
                />
              </>
            }
            renderItem={(commission) => (
              <BarberCard
                commission={commission}
                period={period}
                onAction={(action) => setOpenSheet({ action, commission })}
              />
            )}
            empty={
              <Empty
                icon="users"
                title={t('commissions.noTeam')}
                message={t('commissions.noTeamMessage')}
                action={{
                  label: t('commissions.openTeam'),
                  onPress: () => nav.go('Team'),
                }}
              />
            }
          />
        )}
      </QueryView>
      {openSheet && (
        <CommissionActionSheet
          {...openSheet}
          period={period}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </MoneyScreen>
  );
}
