import type { TeamMember } from '@aprumo/domain/api/team';
import { formatDayMonth } from '@aprumo/domain/format/days';
import { formatPercent } from '@aprumo/domain/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/avatar';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Row, Stack } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { ProgressBar } from '../../../components/progress-bar';
import { Text } from '../../../components/text';
import { nav } from '../../navigation/nav';

/** An active barber, with today's load. */
export function MemberCard({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const { visits, occupancyPct } = member.today;
  const isDayOff = occupancyPct === null && visits === 0;
  return (
    <Card gap="sm" onPress={() => nav.go('Barber', { barberId: member.id })}>
      <Row>
        <Avatar name={member.displayName} photo={member.photo} />
        <Stack gap="xxs" grow>
          <Row gap="sm">
            <Text variant="card" numberOfLines={1}>
              {member.displayName}
            </Text>
            {member.isOwner && <Badge label={t('team.you')} />}
          </Row>
          <Text color="secondary">
            {isDayOff
              ? t('team.load.away')
              : t('team.load.visits', { count: visits })}
          </Text>
        </Stack>
        <Icon name="chevron-right" color="faint" />
      </Row>
      {occupancyPct !== null && (
        <Row>
          <Stack grow>
            <ProgressBar
              label={t('team.load.occupancy')}
              value={occupancyPct / 100}
            />
          </Stack>
          <Text variant="caption" align="right" tabular style={styles.percent}>
            {t('team.load.busy', { percent: formatPercent(occupancyPct) })}
          </Text>
        </Row>
      )}
    </Card>
  );
}

/** Someone who is invited, or no longer on the team. */
export function MemberRow({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const { invite, displayName, photo } = member;
  const open = (): void => nav.go('Barber', { barberId: member.id });
  if (!invite) {
    return (
      <ListRow
        left={
          <Avatar name={displayName} photo={photo} size={36} tone="neutral" />
        }
        title={displayName}
        subtitle={t(`team.state.${member.state}`)}
        onPress={open}
      />
    );
  }
  const expired = invite.state === 'expired';
  return (
    <ListRow
      icon={expired ? 'clock' : 'send'}
      tone={expired ? 'warning' : 'accent'}
      title={displayName}
      subtitle={t(expired ? 'invites.expiredOn' : 'invites.until', {
        day: formatDayMonth(invite.expiresOn),
      })}
      onPress={open}
    />
  );
}

// Fits the 100% label, so that every card's bar has the same length.
const styles = StyleSheet.create({ percent: { minWidth: 88 } });
