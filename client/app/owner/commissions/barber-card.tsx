import type { Commission } from '@aprumo/domain/api/commissions';
import { formatPercent } from '@aprumo/domain/format/numbers';
import type { DayRange } from '@aprumo/domain/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/avatar';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { IconRow } from '../../../components/detail-rows';
import { Stack } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { space } from '../../../theme/tokens';
import { CommissionSum } from '../../money/commission-sum';
import { dotted, formatVisitCount } from '../../money/wording';
import { nav } from '../../navigation/nav';
import type { CommissionAction } from './action-sheet';
import { PaymentButtons, hasPaymentActions } from './payment-buttons';

interface CardBodyProps {
  commission: Commission;
  onAction: (action: CommissionAction) => void;
}

function CardBody({
  commission,
  onAction,
}: CardBodyProps): ReactElement | null {
  const { t } = useTranslation();
  const { active, commissionPct, isOwner, unratedVisits } = commission;
  const hasAmounts = commission.earnedCents + commission.carriedCents > 0;
  // An owner who is also a barber usually takes no commission.
  if (isOwner && !hasAmounts) return null;

  const needsRate = active && commissionPct === null;
  const hasUnrated = unratedVisits > 0;
  return (
    <Stack style={styles.body}>
      {(hasAmounts || !(needsRate || hasUnrated)) && (
        <>
          <CommissionSum commission={commission} />
          {hasPaymentActions(commission) && (
            <PaymentButtons commission={commission} onAction={onAction} small />
          )}
        </>
      )}
      {hasUnrated && (
        <IconRow icon="alert-triangle" color="warning">
          {t('commissions.unrated.title', { count: unratedVisits })}
        </IconRow>
      )}
      {needsRate && (
        <Button
          label={t('commissions.rate.set')}
          variant="soft"
          small
          onPress={() => onAction('setRate')}
        />
      )}
      {!needsRate && hasUnrated && (
        <Button
          label={t('commissions.unrated.action')}
          variant="soft"
          small
          onPress={() => onAction('backfillRate')}
        />
      )}
    </Stack>
  );
}

/** A barber's totals and actions. The header opens the statement for `period`. */
export function BarberCard({
  commission,
  period,
  onAction,
}: CardBodyProps & { period: DayRange }): ReactElement {
  const { t } = useTranslation();
  const { barberId, barberName, commissionPct, active } = commission;
  return (
    <Card gap="none" padding="none">
      <ListRow
        left={<Avatar name={barberName} photo={commission.photo} />}
        title={barberName}
        subtitle={dotted(
          !active && t('commissions.inactive'),
          formatVisitCount(commission.visits),
          commissionPct !== null && formatPercent(commissionPct),
        )}
        onPress={() => nav.go('Statement', { barberId, ...period })}
      />
      <CardBody commission={commission} onAction={onAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: space.xs },
});
