import { DELETED_BARBER } from '@aprumo/domain/account';
import type { TeamBarber } from '@aprumo/domain/api/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { Empty } from '../../../components/states';
import { useTeam } from '../../../hooks/use-team';
import { useWorkplace } from '../../../hooks/use-workplace';
import { nav } from '../../navigation/nav';
import type { ScreenProps } from '../../navigation/routes';
import { PersonCard } from '../person-card';
import { BarberSettings } from './barber-settings';
import { CommissionSection } from './commission-section';
import { FlaggedBanner } from './flagged-banner';
import { InviteSheet } from './invite-sheet';
import { OpenInvite } from './open-invite';
import { TimeOffSection } from './time-off-section';
import { useBarberActivation } from './use-barber-activation';

const stateTones = {
  active: 'success',
  invited: 'warning',
  expired: 'warning',
  inactive: 'neutral',
  left: 'neutral',
} as const;

function InviteAgain({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const [inviting, setInviting] = useState(false);
  return (
    <>
      <Banner
        message={t('team.barber.leftHint')}
        action={{
          label: t('team.barber.inviteAgain'),
          onPress: () => setInviting(true),
        }}
      />
      {inviting && (
        <InviteSheet name={name} onClose={() => setInviting(false)} />
      )}
    </>
  );
}

function BarberPage({ barber }: { barber: TeamBarber }): ReactElement {
  const { t } = useTranslation();
  const { premium } = useWorkplace();
  const activation = useBarberActivation(barber);
  const { invite, active, displayName } = barber;
  const state = invite?.state === 'expired' ? 'expired' : barber.state;
  return (
    <>
      <PersonCard
        name={displayName}
        photo={barber.photo}
        phone={barber.isOwner ? null : barber.phone}
      >
        <Badge label={t(`team.state.${state}`)} tone={stateTones[state]} />
      </PersonCard>
      {invite ? <OpenInvite invite={invite} /> : <FlaggedBanner />}
      {state === 'left' ? (
        displayName !== DELETED_BARBER && <InviteAgain name={displayName} />
      ) : (
        <BarberSettings barber={barber} />
      )}
      {active && <TimeOffSection barber={barber} />}
      {(premium || state !== 'left') && <CommissionSection barber={barber} />}
      {(active || state === 'inactive') && (
        <Button
          label={activation.label}
          icon={active ? 'user-x' : 'user-check'}
          variant={active ? 'soft' : 'solid'}
          tone={active ? 'danger' : 'accent'}
          busy={activation.busy}
          onPress={activation.toggle}
        />
      )}
    </>
  );
}

export function BarberScreen({
  route: { params },
}: ScreenProps<'Barber'>): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  return (
    <Screen title={t('team.barber.title')} onRefresh={team.refetch}>
      <QueryView query={team}>
        {({ items }) => {
          const barber = items.find(({ id }) => id === params.barberId);
          return barber ? (
            <BarberPage barber={barber} />
          ) : (
            <Empty
              icon="user-x"
              title={t('team.barber.gone')}
              action={{
                label: t('team.barber.seeTeam'),
                onPress: () => nav.go('Team'),
              }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
