import type { CommissionLine, Deduction } from '@aprumo/domain/api/commissions';
import type { Payout } from '@aprumo/domain/api/payouts';
import { formatDate, formatShortDate } from '@aprumo/domain/format/days';
import { formatMoney, formatPercent } from '@aprumo/domain/format/numbers';
import { formatList } from '@aprumo/domain/format/text';
import { getCoveredPeriod } from '@aprumo/domain/money/commission';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components/states';
import { useWorkplace } from '../../hooks/use-workplace';
import { nav } from '../navigation/nav';
import { AmountCard, AmountRow } from './amount-row';
import { dotted, reasonFor, shortPeriod } from './wording';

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
  const { id: payoutId, paymentMethod } = payout;
  const undone = payout.undoneOn !== null;
  const paidOn = t('payouts.paidOn', { date: formatDate(payout.paidOn) });
  return (
    <AmountCard
      title={named ? payout.barberName : paidOn}
      details={[
        named ? paidOn : null,
        `${t('payouts.receipt.period')}: ${shortPeriod(getCoveredPeriod(payout), today)}`,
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

export function NoPayouts(): ReactElement {
  const { t } = useTranslation();
  return (
    <Empty
      icon="file-text"
      title={t('payouts.empty')}
      message={t('payouts.emptyMessage')}
    />
  );
}
