import type { Commission } from '@aprumo/domain/api/commissions';
import { formatMoney, formatPercent } from '@aprumo/domain/format/numbers';
import type { DayRange } from '@aprumo/domain/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/avatar';
import { Button, type ButtonProps } from '../../../components/button';
import { Card } from '../../../components/card';
import { IconRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { space } from '../../../theme/tokens';
import { CommissionSum } from '../../money/commission-parts';
import { countVisits, dotted } from '../../money/wording';
import { nav } from '../../navigation/nav';

interface PayButtonProps extends Pick<ButtonProps, 'small' | 'grow'> {
  commission: Commission;
  onPay: () => void;
}

export function PayButton({
  commission,
  onPay,
  ...look
}: PayButtonProps): ReactElement {
  const { t } = useTranslation();
  const {
    owedCents,
    deductedCents,
    unpaidCents,
    barberName: name,
  } = commission;
  const action =
    owedCents === 0 && deductedCents > 0
      ? t('payouts.settle')
      : t('payouts.pay', { amount: formatMoney(owedCents) });
  return (
    <Button
      label={action}
      aria-label={t('payouts.payTo', { action, name })}
      disabled={unpaidCents === 0}
      onPress={onPay}
      {...look}
    />
  );
}

/** A barber's period in short, with the way to their statement and to paying them. */
export function BarberCard({
  commission,
  period,
  onPay,
}: PayButtonProps & { period: DayRange }): ReactElement {
  const { t } = useTranslation();
  const {
    barberId,
    barberName,
    commissionPct,
    unratedVisits,
    isOwner,
    active,
  } = commission;
  return (
    <Card gap="none" padding="none">
      <ListRow
        left={<Avatar name={barberName} photo={commission.photo} />}
        title={barberName}
        subtitle={dotted(
          !active && t('commissions.inactive'),
          countVisits(commission.visits),
          commissionPct !== null && formatPercent(commissionPct),
        )}
        onPress={() => nav.go('Statement', { barberId, ...period })}
      />
      {(!isOwner || commission.earnedCents + commission.carriedCents > 0) && (
        <Stack style={styles.sums}>
          <CommissionSum commission={commission} />
          {unratedVisits > 0 && (
            <IconRow icon="alert-triangle" color="warning">
              {t('commissions.unrated.title', { count: unratedVisits })}
            </IconRow>
          )}
          {active && commissionPct === null && (
            <Button
              label={t('commissions.setRate')}
              variant="soft"
              small
              onPress={() => nav.go('Barber', { barberId })}
            />
          )}
          {commission.unpaidCents > 0 && (
            <PayButton commission={commission} onPay={onPay} small />
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sums: { padding: space.lg, paddingTop: space.xs },
});
