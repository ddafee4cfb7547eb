import type {
  CommissionLine,
  Deduction,
  Statement,
} from '@aprumo/domain/api/commissions';
import type { Payout } from '@aprumo/domain/api/payouts';
import { formatMoney, formatPercent } from '@aprumo/domain/format/numbers';
import { hasRoundedLine } from '@aprumo/domain/money/commission';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/banner';
import { Card } from '../../components/card';
import { Stack } from '../../components/layout';
import { ListRow, RowGroup } from '../../components/list-row';
import { Section } from '../../components/section';
import { Segmented } from '../../components/segmented';
import { Empty } from '../../components/states';
import { Text } from '../../components/text';
import { usePagedQuery } from '../../hooks/use-api-query';
import { useMoneyRead } from '../../hooks/use-money-read';
import { useWorkplace } from '../../hooks/use-workplace';
import { space } from '../../theme/tokens';
import {
  DeductionRow,
  LineCard,
  NoPayouts,
  PayoutCard,
} from './commission-rows';
import { CommissionSum, EarlierUnpaidBanner } from './commission-sum';
import { MoneyList } from './money-list';
import type { PeriodChoice } from './money-screen';
import { PixKeyRow } from './pix-key-row';
import { formatVisitCount } from './wording';

interface StatementListProps extends PeriodChoice {
  statement: Statement;
  /** These three are passed for the owner only. */
  onEditRate?: () => void;
  onBackfillRate?: () => void;
  deductionAction?: (deduction: Deduction) => ReactNode;
}

const TABS = ['visits', 'payouts'] as const;

function StatementHead({
  statement,
  onEditRate,
  onBackfillRate,
  deductionAction,
  ...choice
}: StatementListProps): ReactElement {
  const { t } = useTranslation();
  const { role, barberId } = useWorkplace();
  const { unratedVisits, deductions, commissionPct } = statement;
  return (
    <>
      <Card>
        <CommissionSum commission={statement} />
      </Card>
      <EarlierUnpaidBanner since={statement.unpaidSince} {...choice} />
      {unratedVisits > 0 && (
        <Banner
          // An owner who is also a barber usually takes no commission.
          tone={statement.isOwner ? 'neutral' : 'warning'}
          title={t('commissions.unrated.title', { count: unratedVisits })}
          message={t(`commissions.unrated.${role}`)}
          action={
            onBackfillRate && {
              label: t('commissions.unrated.action'),
              onPress: onBackfillRate,
            }
          }
        />
      )}
      {statement.active && (
        <RowGroup>
          <ListRow
            icon="percent"
            title={t('commissions.rate.current')}
            right={
              <Text variant="label" tabular>
                {commissionPct === null
                  ? t('commissions.rate.unset')
                  : formatPercent(commissionPct)}
              </Text>
            }
            onPress={onEditRate}
          />
          {barberId === statement.barberId && (
            <PixKeyRow pixKey={statement.pixKey} />
          )}
        </RowGroup>
      )}
      {deductions.length > 0 && (
        <View style={styles.section}>
          <Section
            title={t('commissions.deductions.title')}
            hint={t('commissions.deductions.hint')}
          >
            <RowGroup>
              {deductions.map((deduction) => (
                <DeductionRow
                  key={deduction.id}
                  deduction={deduction}
                  cents={deduction.openCents}
                  right={deductionAction?.(deduction)}
                />
              ))}
            </RowGroup>
          </Section>
        </View>
      )}
    </>
  );
}

/** A barber's statement and payouts. The owner and the barber see this same list. */
export function StatementList(props: StatementListProps): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const { barberId, visits: count, revenueCents } = props.statement;
  const [tab, setTab] = useState<(typeof TABS)[number]>('visits');
  const read = useMoneyRead();
  const lists = {
    visits: usePagedQuery(
      'GET /shops/:shopId/commissions/:barberId/visits',
      { params: { shopId, barberId }, query: props.period },
      read,
    ),
    payouts: usePagedQuery(
      'GET /shops/:shopId/payouts',
      { params: { shopId }, query: { barberId } },
      read,
    ),
  };
  return (
    <MoneyList<CommissionLine | Payout>
      query={lists[tab]}
      header={
        <>
          <StatementHead {...props} />
          <Segmented
            options={TABS.map((value) => ({
              value,
              label: t(`commissions.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'visits' && count > 0 && (
            <Stack gap="xxs">
              <Text variant="label">
                {t('commissions.base', {
                  visits: formatVisitCount(count),
                  amount: formatMoney(revenueCents),
                })}
              </Text>
              {hasRoundedLine(lists.visits.data ?? []) && (
                <Text variant="caption" weight="regular">
                  {t('commissions.roundedOnce')}
                </Text>
              )}
            </Stack>
          )}
        </>
      }
      empty={
        tab === 'visits' ? (
          <Empty
            icon="scissors"
            title={t('commissions.noVisits')}
            message={t('commissions.noVisitsMessage')}
          />
        ) : (
          <NoPayouts />
        )
      }
      renderItem={(item) =>
        'paidOn' in item ? (
          <PayoutCard payout={item} />
        ) : (
          <LineCard line={item} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: space.md } });
