import { formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { MethodChips } from '../../components/method-chips';
import type { Bill } from './use-bill';
import type { StatusMoves } from './use-visit-status';

/** The payment method and Concluir, both under the thumb. */
export function CompleteBar({
  bill,
  status,
}: {
  bill: Bill;
  status: StatusMoves;
}): ReactElement {
  const { t } = useTranslation();
  const { completion } = bill;
  return (
    <>
      <MethodChips value={bill.method} onChange={bill.setMethod} />
      <Button
        label={t('visit.bill.complete', {
          total: formatMoney(bill.totalCents),
        })}
        icon="check"
        busy={status.write.isPending}
        disabled={!completion}
        onPress={() => completion && status.complete(completion)}
      />
    </>
  );
}
