import type { TeamBarber } from '@aprumo/domain/api/team';
import { formatPercent } from '@aprumo/domain/format/numbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components/list-row';
import { PremiumLock } from '../../../components/premium-lock';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import { RateSheet } from '../commissions/rate-sheet';

/** A barber's commission rate and statement, or the Premium lock. */
export function CommissionSection({
  barber,
}: {
  barber: TeamBarber;
}): ReactElement {
  const { t } = useTranslation();
  const { premium } = useWorkplace();
  const [editing, setEditing] = useState(false);
  const { commissionPct } = barber;
  if (!premium) {
    return (
      <PremiumLock
        compact
        message={t('team.commission.locked')}
        onUpgrade={() => nav.go('Plan')}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {barber.state !== 'left' && (
          <ListRow
            icon="percent"
            title={t('team.commission.title')}
            subtitle={
              commissionPct === null
                ? t('team.commission.unset')
                : t('team.commission.rate', {
                    percent: formatPercent(commissionPct),
                  })
            }
            onPress={() => setEditing(true)}
          />
        )}
        {!barber.invite && (
          <ListRow
            icon="file-text"
            title={t('team.commission.statement')}
            onPress={() => nav.go('Statement', { barberId: barber.id })}
          />
        )}
      </RowGroup>
      {editing && (
        <RateSheet
          barberId={barber.id}
          barberName={barber.displayName}
          currentRate={commissionPct}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
