import type { Commission } from '@aprumo/domain/api/commissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { Section } from '../../../components/section';
import { Empty } from '../../../components/states';
import { Text } from '../../../components/text';
import { useApiQuery, usePagedQuery } from '../../../hooks/use-api-query';
import { useMoneyRead } from '../../../hooks/use-money-read';
import { usePeriod } from '../../../hooks/use-period';
import { useWorkplace } from '../../../hooks/use-workplace';
import { EarlierUnpaid, PayoutCard } from '../../money/commission-parts';
import { MoneyList } from '../../money/money-list';
import { MoneyScreen } from '../../money/money-screen';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { ExportButton } from '../finance/export-button';
import { BarberCard } from './barber-card';
import { PaySheet } from './pay-sheet';

/** An owner who cuts is seldom the one to be paid. */
const ownerLast = (team: Commission[]): Commission[] =>
  [...team].sort((a, b) => Number(a.isOwner) - Number(b.isOwner));

export function CommissionsScreen({
  route,
}: ScreenProps<'Commissions'>): ReactElement {
  const { t } = useTranslation();
  const params = { shopId: useWorkplace().shopId };
  const [period, setPeriod] = usePeriod(route.params, 'month');
  const [paying, setPaying] = useState<Commission | null>(null);
  const read = useMoneyRead();
  const team = useApiQuery(
    'GET /shops/:shopId/commissions',
    { params, query: period },
    read,
  );
  const payouts = usePagedQuery(
    'GET /shops/:shopId/payouts',
    { params, query: {} },
    read,
  );
  const choice = { period, setPeriod };
  return (
    <MoneyScreen
      title={t('commissions.title')}
      actions={<ExportButton period={period} of="commissions" />}
      scroll={false}
      {...choice}
    >
      <QueryView query={team} fill>
        {({ items, unpaidSince }) => (
          <MoneyList
            query={payouts}
            header={
              <Stack gap="xl">
                <Stack>
                  <EarlierUnpaid since={unpaidSince} {...choice} />
                  {ownerLast(items).map((commission) => (
                    <BarberCard
                      key={commission.barberId}
                      commission={commission}
                      period={period}
                      onPay={() => setPaying(commission)}
                    />
                  ))}
                  {items.length === 0 && (
                    <Empty
                      icon="users"
                      title={t('commissions.noTeam')}
                      message={t('commissions.noTeamMessage')}
                      action={{
                        label: t('commissions.openTeam'),
                        onPress: () => nav.go('Team'),
                      }}
                    />
                  )}
                </Stack>
                <Section title={t('commissions.tabs.payouts')} />
              </Stack>
            }
            empty={<Text color="secondary">{t('payouts.emptyMessage')}</Text>}
            renderItem={(payout) => <PayoutCard payout={payout} named />}
          />
        )}
      </QueryView>
      {paying && (
        <PaySheet
          offered={paying}
          period={period}
          onClose={() => setPaying(null)}
        />
      )}
    </MoneyScreen>
  );
}
