import type { Me } from '@aprumo/domain/api/auth';
import { formatPhone } from '@aprumo/domain/format/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/avatar';
import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/text';
import { ProfileSheet } from './profile-sheet';

export function ProfileCard({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const name = me.name ?? t('account.roles.customer');
  return (
    <Card>
      <Row>
        <Avatar name={name} size={64} />
        <Stack gap="xxs" grow>
          <Text variant="section" numberOfLines={2}>
            {name}
          </Text>
          {me.phone ? (
            <Text color="secondary">{formatPhone(me.phone)}</Text>
          ) : null}
          {me.email ? (
            <Text color="secondary" numberOfLines={1}>
              {me.email}
            </Text>
          ) : null}
        </Stack>
        <IconButton
          icon="edit-2"
          tone="accent"
          label={t('account.profile.edit')}
          onPress={() => setEditing(true)}
        />
      </Row>
      {editing && <ProfileSheet me={me} onClose={() => setEditing(false)} />}
    </Card>
  );
}
