import type { Commission, Statement } from '@aprumo/domain/api/commissions';
import { formatMoney } from '@aprumo/domain/format/numbers';
import { formatPeriodTitle } from '@aprumo/domain/format/periods';
import type { DayRange } from '@aprumo/domain/periods';
import type { PaymentMethod } from '@aprumo/domain/visit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { ValueRow } from '../../../components/detail-rows';
import { Divider, Stack } from '../../../components/layout';
import { MethodField } from '../../../components/method-chips';
import { QueryView } from '../../../components/query-view';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { toast } from '../../../components/toast';
import { WriteError } from '../../../components/write-error';
import { useApiMutation } from '../../../hooks/use-api-mutation';
import { useWorkplace } from '../../../hooks/use-workplace';
import { useService } from '../../../services/services';
import { CarriedNote } from '../../money/commission-sum';
import { useStatement } from '../../money/use-statement';
import { formatVisitCount, dotted } from '../../money/wording';
import { nav } from '../../navigation/nav';
import { PixCode } from './pix-code';

interface PaySheetProps {
  /** What the screen showed when the owner chose to pay. */
  offered: Commission;
  period: DayRange;
  onClose: () => void;
}

/** Confirms a payout against a refetched statement. */
export function PaySheet({
  offered,
  period,
  onClose,
}: PaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { shopId, today } = useWorkplace();
  const haptics = useService('haptics');
  const [{ barberId, barberName, owedCents: offeredCents }] = useState(offered);
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod | null>(
    null,
  );
  const query = useStatement(barberId, period);
  const pay = useApiMutation('POST /shops/:shopId/payouts', {
    onSuccess({ id }) {
      haptics.success();
      toast.success(t('payouts.done'));
      onClose();
      nav.go('Payout', { payoutId: id });
    },
  });

  // A visit can be completed while the owner is away in their bank's app.
  const freshStatement = query.isFetching ? undefined : query.data;
  function getWarning({
    owedCents,
    unpaidCents,
  }: Statement): string | undefined {
    if (unpaidCents === 0) return t('payouts.errors.nothing_to_pay');
    if (owedCents === offeredCents) return undefined;
    const changeMessage = t('payouts.changed', {
      before: formatMoney(offeredCents),
      now: formatMoney(owedCents),
    });
    return paymentMethod === 'pix'
      ? `${changeMessage} ${t('payouts.changedAfterPix')}`
      : changeMessage;
  }
  const isFullyDeducted = (query.data ?? offered).owedCents === 0;
  const message = freshStatement && getWarning(freshStatement);

  return (
    <Sheet
      title={t('payouts.title')}
      subtitle={barberName}
      onClose={onClose}
      footer={
        <>
          {message && <Banner tone="warning" message={message} />}
          {pay.error?.code !== 'amount_changed' && <WriteError write={pay} />}
          <Button
            label={t(isFullyDeducted ? 'payouts.settle' : 'payouts.confirm')}
            icon="check"
            busy={pay.isPending}
            disabled={!freshStatement?.unpaidCents}
            onPress={() =>
              freshStatement &&
              pay.mutate({
                params: { shopId },
                body: {
                  ...period,
                  barberId,
                  paymentMethod,
                  expectedCents: freshStatement.owedCents,
                },
              })
            }
          />
        </>
      }
    >
      <QueryView query={query}>
        {(statement) => (
          <>
            <Stack gap="sm">
              <Text variant="caption">
                {dotted(
                  formatPeriodTitle(period, today),
                  formatVisitCount(statement.unpaidVisits),
                )}
              </Text>
              <ValueRow
                label={t('payouts.unpaid')}
                value={formatMoney(statement.unpaidCents)}
              />
              {statement.deductedCents > 0 && (
                <ValueRow
                  label={t('commissions.deducted')}
                  value={formatMoney(-statement.deductedCents)}
                />
              )}
              <Divider />
              <ValueRow
                label={t('commissions.owed.owner')}
                value={formatMoney(statement.owedCents)}
                color="money"
                strong
              />
              <CarriedNote cents={statement.carriedCents} />
            </Stack>
            {statement.owedCents > 0 && (
              <>
                <MethodField
                  value={paymentMethod}
                  onChange={setPaymentMethod}
                />
                <PixCode
                  statement={statement}
                  isStale={query.isFetching || query.isError}
                  onCopied={() => setPaymentMethod('pix')}
                />
              </>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
