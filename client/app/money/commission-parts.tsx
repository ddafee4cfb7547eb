import type {
  Commission,
  CommissionLine,
  Deduction,
} from '@aprumo/domain/api/commissions';
import type { Payout } from '@aprumo/domain/api/payouts';
import type { Day } from '@aprumo/domain/days';
import { formatDate, formatShortDate } from '@aprumo/domain/format/days';
import { formatMoney, formatPercent } from '@aprumo/domain/format/numbers';
import { formatList } from '@aprumo/domain/format/text';
import { stretchedBack } from '@aprumo/domain/periods';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { ValueRow } from '../../components/detail-rows';
import { Divider, Stack } from '../../components/layout';
import { Text } from '../../components/text';
import { useWorkplace } from '../../hooks/use-workplace';
import { nav } from '../navigation/nav';
import { AmountCard, AmountRow } from './amount-row';
import type { PeriodChoice } from './money-screen';
import { dotted, reasonFor, shortPeriod } from './wording';

/** How a period's commission comes down to what is owed. */
export function CommissionSum({
  commission,
}: {
  commission: Commission;
}): ReactElement {
  const { t } = useTranslation();
  const { role } = useWorkplace();
  const { roundingCents, carriedCents } = commission;
  return (
    <Stack gap="sm">
      <ValueRow
        label={t('commissions.earned')}
        value={formatMoney(commission.earnedCents)}
      />
      {roundingCents !== 0 && (
        <ValueRow
          label={t('commissions.rounding')}
          value={formatMoney(roundingCents)}
        />
      )}
      <ValueRow
        label={t('commissions.paid')}
        value={formatMoney(-commission.paidCents)}
      />
      <ValueRow
        label={t('commissions.deducted')}
        value={formatMoney(-commission.deductedCents)}
      />
      <Divider />
      <ValueRow
        label={t(`commissions.owed.${role}`)}
        value={formatMoney(commission.owedCents)}
        color="money"
        strong
      />
      <CarriedNote cents={carriedCents} />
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

/** Offers to stretch the period back to the first day that is still unpaid. */
export function EarlierUnpaid({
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

/** One visit, with its price and rate. */
export function LineCard({ line }: { line: CommissionLine }): ReactElement {
  const { t } = useTranslation();
  const amount = formatMoney(line.priceCents);
  return (
    <AmountCard
      title={line.customerName}
      details={[
        dotted(
          formatShortDate(line.date),
          line.time,
          formatList(line.serviceNames),
        ),
        line.commissionPct === null
          ? amount
          : t('commissions.lineSum', {
              amount,
              percent: formatPercent(line.commissionPct),
            }),
      ]}
      cents={line.commissionCents}
      color={line.state === 'unpaid' ? 'money' : 'body'}
      caption={t(`commissions.lineStates.${line.state}`)}
    />
  );
}

interface DeductionRowProps {
  deduction: Deduction;
  /** The part of it that is meant. */
  cents: number;
  right?: ReactNode;
}

export function DeductionRow({
  deduction,
  cents,
  right,
}: DeductionRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, date, amountCents } = deduction;
  return (
    <AmountRow
      title={t(`commissions.deductions.${kind}`)}
      details={[formatDate(date), reasonFor(deduction)]}
      cents={-cents}
      caption={
        cents < amountCents &&
        t('commissions.deductions.partOf', { amount: formatMoney(amountCents) })
      }
      right={right}
    />
  );
}

/** With `named`, it is titled by its barber instead of by its day. */
export function PayoutCard({
  payout,
  named,
}: {
  payout: Payout;
  named?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { role, today } = useWorkplace();
  const {
    id: payoutId,
    periodStart: from,
    periodEnd: to,
    paymentMethod,
  } = payout;
  const undone = payout.undoneOn !== null;
  const paidOn = t('payouts.paidOn', { date: formatDate(payout.paidOn) });
  return (
    <AmountCard
      title={named ? payout.barberName : paidOn}
      details={[
        named ? paidOn : null,
        `${t('payouts.receipt.period')}: ${shortPeriod({ from, to }, today)}`,
      ]}
      cents={payout.amountCents}
      struck={undone}
      color={undone ? 'secondary' : 'heading'}
      caption={
        undone
          ? t('payouts.undone')
          : paymentMethod && t(`visit.payment.${paymentMethod}`)
      }
      onPress={() =>
        nav.go(role === 'owner' ? 'Payout' : 'BarberPayout', { payoutId })
      }
    />
  );
}
