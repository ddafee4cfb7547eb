import type { TeamBarber } from '@aprumo/domain/api/team';
import { formatDecimal, formatPercent } from '@aprumo/domain/format/numbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components/list-row';
import { PremiumLock } from '../../../components/premium-lock';
import { TextField } from '../../../components/text-field';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import { BarberSheet, type EditingBarber } from './barber-sheet';

function CommissionSheet(props: EditingBarber): ReactElement {
  const { t } = useTranslation();
  const rate = props.barber.commissionPct;
  return (
    <BarberSheet
      {...props}
      title={t('team.commission.title')}
      initial={{ commissionPct: rate === null ? '' : formatDecimal(rate) }}
    >
      {(draft, change, fieldError) => (
        <TextField
          label={t('team.commission.label')}
          hint={t('team.commission.hint')}
          suffix="%"
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
          value={draft.commissionPct}
          error={fieldError('commissionPct')}
          onChangeText={(commissionPct) => change({ commissionPct })}
        />
      )}
    </BarberSheet>
  );
}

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
        <CommissionSheet barber={barber} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
