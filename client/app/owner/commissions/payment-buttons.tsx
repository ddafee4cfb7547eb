import type { Commission } from '@aprumo/domain/api/commissions';
import { formatMoney } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import type { CommissionAction } from './action-sheet';

interface PaymentButtonsProps {
  commission: Commission;
  small?: boolean;
  onAction: (action: CommissionAction) => void;
}

export const hasPaymentActions = ({
  active,
  unpaidCents,
}: Commission): boolean => active || unpaidCents > 0;

/** The advance button for an active barber, and the payout button while commission is unpaid. */
export function PaymentButtons({
  commission: { active, barberName: name, owedCents, unpaidCents },
  small,
  onAction,
}: PaymentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isPayable = unpaidCents > 0;
  const payLabel =
    owedCents === 0
      ? t('payouts.settle')
      : t('payouts.pay', { amount: formatMoney(owedCents) });
  return (
    <Row gap="sm" align="stretch">
      {active && (
        <Button
          label={t(`commissions.advance.${isPayable ? 'action' : 'title'}`)}
          aria-label={t('commissions.advance.giveTo', { name })}
          icon="plus"
          variant="outline"
          small={small}
          grow={!isPayable}
          onPress={() => onAction('advance')}
        />
      )}
      {isPayable && (
        <Button
          label={payLabel}
          aria-label={t('payouts.payTo', { action: payLabel, name })}
          small={small}
          grow
          onPress={() => onAction('pay')}
        />
      )}
    </Row>
  );
}
