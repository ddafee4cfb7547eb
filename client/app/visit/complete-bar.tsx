import { formatMoney } from '@aprumo/domain/format/numbers';
import { paymentMethods } from '@aprumo/domain/visit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { Chip } from '../../components/chip';
import { Row } from '../../components/layout';
import { space } from '../../theme/tokens';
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
      <Row gap="xs" wrap role="radiogroup" aria-label={t('visit.bill.method')}>
        {paymentMethods.map((method) => (
          <Chip
            key={method}
            label={t(`visit.payment.${method}`)}
            selected={method === bill.method}
            onPress={() =>
              bill.setMethod(method === bill.method ? null : method)
            }
            style={styles.method}
          />
        ))}
      </Row>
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

const styles = StyleSheet.create({
  method: { flexGrow: 1, minWidth: 56, paddingHorizontal: space.sm },
});
