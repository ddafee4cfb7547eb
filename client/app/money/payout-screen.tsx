import type { Receipt } from '@aprumo/domain/api/payouts';
import { formatDate } from '@aprumo/domain/format/days';
import { formatMoney } from '@aprumo/domain/format/numbers';
import {
  getCoveredPeriod,
  hasRoundedLine,
} from '@aprumo/domain/money/commission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { Card } from '../../components/card';
import { ValueRow } from '../../components/detail-rows';
import { IconCircle } from '../../components/icon';
import { Divider, Stack } from '../../components/layout';
import { RowGroup } from '../../components/list-row';
import { PagedList } from '../../components/paged-list';
import { PrintActions } from '../../components/print-actions';
import { QueryView } from '../../components/query-view';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { toast } from '../../components/toast';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useMoneyRead } from '../../hooks/use-money-read';
import { useWorkplace } from '../../hooks/use-workplace';
import type { ScreenProps } from '../navigation/routes';
import { DeductionRow, LineCard } from './commission-rows';
import { RemoveButton } from './form-sheet';
import { MoneyScreen } from './money-screen';
import { receiptFileName, buildReceiptPage } from './receipt-page';
import { formatVisitCount, dotted, shortPeriod } from './wording';

function UndoButton({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { shopId } = useWorkplace();
  const undo = useApiMutation('POST /shops/:shopId/payouts/:payoutId/undo', {
    onSuccess: () => toast.success(t('payouts.undo.done')),
  });
  if (!receipt.undoable) {
    return <Text variant="caption">{t('payouts.undo.onlyLatest')}</Text>;
  }
  return (
    <RemoveButton
      label={t('payouts.undo.action')}
      icon="rotate-ccw"
      variant="plain"
      write={undo}
      input={{ params: { shopId, payoutId: receipt.id } }}
      question={{
        title: t('payouts.undo.title'),
        message: t('payouts.undo.message', {
          amount: formatMoney(receipt.amountCents),
        }),
        confirmLabel: t('payouts.undo.confirm'),
      }}
    />
  );
}

function ReceiptHead({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { role, today } = useWorkplace();
  const { amountCents, commissionCents, paymentMethod, undoneOn, absorbed } =
    receipt;
  const period = getCoveredPeriod(receipt);
  return (
    <Stack gap="xl">
      <Stack>
        {undoneOn && (
          <Banner
            tone="warning"
            message={t('payouts.undoneOn', { date: formatDate(undoneOn) })}
          />
        )}
        <Card gap="sm">
          <Stack gap="xs" align="center">
            <IconCircle
              name={undoneOn ? 'rotate-ccw' : 'check'}
              tone={undoneOn ? 'neutral' : 'success'}
            />
            <Text
              variant="hero"
              color={undoneOn ? 'secondary' : 'money'}
              struck={undoneOn !== null}
              tabular
            >
              {formatMoney(amountCents)}
            </Text>
            <Text align="center">{receipt.barberName}</Text>
          </Stack>
          <Divider />
          <ValueRow
            label={t('payouts.receipt.date')}
            value={dotted(
              formatDate(receipt.paidOn),
              paymentMethod && t(`visit.payment.${paymentMethod}`),
            )}
          />
          <ValueRow
            label={t('payouts.receipt.period')}
            value={shortPeriod(period, today)}
          />
          <ValueRow
            label={t('payouts.receipt.commission')}
            value={formatMoney(commissionCents)}
          />
          {absorbed.length > 0 && (
            <ValueRow
              label={t('commissions.deducted')}
              value={formatMoney(amountCents - commissionCents)}
            />
          )}
        </Card>
        {role === 'owner' && !undoneOn && <UndoButton receipt={receipt} />}
      </Stack>
      {absorbed.length > 0 && (
        <Section title={t('commissions.deducted')}>
          <RowGroup>
            {absorbed.map(({ deduction, amountCents: cents }) => (
              <DeductionRow
                key={deduction.id}
                deduction={deduction}
                cents={cents}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section
        title={formatVisitCount(receipt.visits.length)}
        hint={
          hasRoundedLine(receipt.visits)
            ? t('commissions.roundedOnce')
            : undefined
        }
      />
    </Stack>
  );
}

/** A payout's receipt, for the owner and for the barber who was paid. */
export function PayoutScreen({
  route: { params },
}: ScreenProps<'Payout' | 'BarberPayout'>): ReactElement {
  const { t } = useTranslation();
  const { shopId, today } = useWorkplace();
  const query = useApiQuery(
    'GET /shops/:shopId/payouts/:payoutId',
    { params: { shopId, payoutId: params.payoutId } },
    // A receipt can hold thousands of visits.
    { ...useMoneyRead(), saved: false },
  );
  const { data } = query;
  return (
    <MoneyScreen
      title={t('payouts.receipt.title')}
      scroll={false}
      footer={
        data && (
          <PrintActions
            page={() => buildReceiptPage(data, today)}
            fileName={receiptFileName(data)}
          />
        )
      }
    >
      <QueryView query={query} fill>
        {(receipt) => (
          <PagedList
            gap="sm"
            header={<ReceiptHead receipt={receipt} />}
            items={receipt.visits}
            renderItem={(line) => <LineCard line={line} />}
            onRefresh={() => query.refetch()}
          />
        )}
      </QueryView>
    </MoneyScreen>
  );
}
