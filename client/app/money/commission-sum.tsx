import type { Commission } from '@aprumo/domain/api/commissions';
import type { Day } from '@aprumo/domain/days';
import { formatDate } from '@aprumo/domain/format/days';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { stretchedBack } from '@aprumo/domain/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { ValueRow } from '../../components/detail-rows';
import { Divider, Stack } from '../../components/layout';
import { Text } from '../../components/text';
import { useWorkplace } from '../../hooks/use-workplace';
import type { PeriodChoice } from './money-screen';

/** The terms that add up to `owedCents`. Adjustments of zero are omitted. */
export function CommissionSum({
  commission,
}: {
  commission: Commission;
}): ReactElement {
  const { t } = useTranslation();
  const { role } = useWorkplace();
  const adjustments = [
    { label: t('commissions.rounding'), cents: commission.roundingCents },
    { label: t('commissions.paid'), cents: -commission.paidCents },
    { label: t('commissions.deducted'), cents: -commission.deductedCents },
  ].filter(({ cents }) => cents !== 0);
  return (
    <Stack gap="sm">
      <ValueRow
        label={t('commissions.earned')}
        value={formatMoney(commission.earnedCents)}
      />
      {adjustments.map(({ label, cents }) => (
        <ValueRow key={label} label={label} value={formatMoney(cents)} />
      ))}
      <Divider />
      <ValueRow
        label={t(`commissions.owed.${role}`)}
        value={formatMoney(commission.owedCents)}
        color="money"
        strong
      />
      <CarriedNote cents={commission.carriedCents} />
    </Stack>
  );
}

export function CarriedNote({ cents }: { cents: number }): ReactElement | null {
  const { t } = useTranslation();
  if (cents === 0) return null;
  return (
    <Text variant="caption" color="warning">
      {t('commissions.carried', { amount: formatMoney(cents) })}
    </Text>
  );
}

/** Offers to extend `period` back to `since`, the earliest day with unpaid commission. */
export function EarlierUnpaidBanner({
  since,
  period,
  setPeriod,
}: PeriodChoice & { since: Day | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!since) return null;
  return (
    <Banner
      tone="warning"
      icon="clock"
      message={t('commissions.earlier.message', { date: formatDate(since) })}
      action={{
        label: t('commissions.earlier.action'),
        onPress: () => setPeriod(stretchedBack(period, since)),
      }}
    />
  );
}
