import type { TeamBarber } from '@aprumo/domain/api/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/choice-rows';
import { RowGroup } from '../../../components/list-row';
import { useBarberActivation } from './use-barber-activation';

export function OwnChairSwitch({ own }: { own?: TeamBarber }): ReactElement {
  const { t } = useTranslation();
  const { busy, toggle } = useBarberActivation(own);
  return (
    <RowGroup>
      <SwitchRow
        icon="scissors"
        title={t('team.ownChair.title')}
        value={own?.active ?? false}
        disabled={busy}
        onChange={toggle}
      />
    </RowGroup>
  );
}
