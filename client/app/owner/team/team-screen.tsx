import type { TeamMember } from '@aprumo/domain/api/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/icon-button';
import { Stack } from '../../../components/layout';
import { RowGroup } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { TabScreen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { Empty } from '../../../components/states';
import { useTeam } from '../../../hooks/use-team';
import { NoticeBell } from '../../notices/notice-bell';
import { FlaggedBanner } from './flagged-banner';
import { InviteSheet } from './invite-sheet';
import { MemberCard, MemberRow } from './member-card';
import { OwnChairSwitch } from './own-chair-switch';

function Members({
  team,
  onInvite,
}: {
  team: TeamMember[];
  onInvite: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const active = team.filter((member) => member.active);
  const others = team.filter(({ isOwner }) => !isOwner);
  const groups = {
    invites: others.filter(({ invite }) => invite),
    former: others.filter((member) => !member.active && !member.invite),
  };
  return (
    <>
      <Stack>
        <FlaggedBanner />
        {active.map((member) => (
          <MemberCard key={member.id} member={member} />
        ))}
        <OwnChairSwitch own={active.find(({ isOwner }) => isOwner)} />
      </Stack>
      {others.length === 0 && (
        <Empty
          icon="users"
          title={t('team.empty.title')}
          message={t('team.empty.message')}
          action={{ label: t('team.empty.action'), onPress: onInvite }}
        />
      )}
      {(['invites', 'former'] as const).map(
        (group) =>
          groups[group].length > 0 && (
            <Section key={group} title={t(`team.${group}`)}>
              <RowGroup>
                {groups[group].map((member) => (
                  <MemberRow key={member.id} member={member} />
                ))}
              </RowGroup>
            </Section>
          ),
      )}
    </>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const [inviting, setInviting] = useState(false);
  const invite = (): void => setInviting(true);
  const count = team.data?.items.filter(({ active }) => active).length;
  return (
    <TabScreen
      title={t('team.title')}
      subtitle={count === undefined ? undefined : t('team.working', { count })}
      onRefresh={team.refetch}
      actions={
        <>
          <NoticeBell />
          <IconButton
            icon="user-plus"
            variant="solid"
            label={t('invites.new')}
            onPress={invite}
          />
        </>
      }
    >
      <QueryView query={team}>
        {({ items }) => <Members team={items} onInvite={invite} />}
      </QueryView>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </TabScreen>
  );
}
